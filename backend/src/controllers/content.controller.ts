import { randomUUID } from 'node:crypto';
import { contentSchemas, type ContentKind } from '@divit/domain/content/sharedContent';
import { z } from 'zod';
import {
  addContentItem,
  amendContentItem,
  readContent,
  removeContentItem,
} from '../services/content.service';
import { controller } from './controller';
import { checkedByService, optionalFields, optionalId } from './openBodies';

/** An administrator's controllers for one kind of shared content, in both languages. */
export function contentControllers(kind: ContentKind) {
  const schema = contentSchemas[kind];
  const answer: z.ZodType = schema;
  return {
    list: controller(
      { answer: z.array(answer) },
      async ({ backend }) => (await readContent(backend.db)).bilingual[kind],
    ),
    create: controller(
      { ...checkedByService(optionalId(schema)), answer, created: true },
      ({ backend, body }) => addContentItem(backend, kind, { id: randomUUID(), ...body }),
    ),
    update: controller(
      { ...checkedByService(optionalFields(schema)), answer },
      ({ backend, pathId, body }) => amendContentItem(backend, kind, pathId(), body),
    ),
    remove: controller({ answer }, ({ backend, pathId }) =>
      removeContentItem(backend, kind, pathId()),
    ),
  };
}
