import { randomUUID } from 'node:crypto';
import { keySchemas } from '@divit/domain/records/applyEdit';
import { definitionOf, type RecordKind } from '@divit/domain/records/catalogue';
import type { AnyRow } from '@divit/domain/records/definition';
import { listFiltersOf, ownerStamp } from '@divit/domain/records/publishing';
import { idField } from '@divit/domain/validation/fields';
import { z } from 'zod';
import { listRecords, readRecord, writeRecord } from '../services/records.service';
import { controller, type Call } from './controller';
import { checkedByService, optionalFields, optionalId } from './openBodies';

/** The controllers of one kind of own record. */
export function recordControllers(kind: RecordKind) {
  const { fields, cellKey } = definitionOf(kind);
  const answer: z.ZodType<AnyRow> = z.looseObject({
    ...fields.shape,
    ...ownerStamp(kind, idField.nullable()),
    ...(!cellKey && { createdAt: z.iso.datetime().optional() }),
    ...(kind === 'scores' && { total: z.int().nullable() }),
  });
  const filters = listFiltersOf(kind);
  const query = z.object(Object.fromEntries(filters.map((field) => [field, idField.optional()])));

  const write = ({ backend, caller }: Pick<Call, 'backend' | 'caller'>, op: string, data: AnyRow) =>
    writeRecord(backend, caller.account.id, { kind, op, data });

  return {
    list: controller({ query, list: answer }, (call) =>
      listRecords(call.backend.db, call.caller.account, kind, call.query),
    ),
    read: controller({ answer }, ({ backend, caller, pathId }) =>
      readRecord(backend.db, caller.account, kind, pathId()),
    ),
    create: controller({ ...checkedByService(optionalId(fields)), answer, created: true }, (call) =>
      write(call, 'create', { id: randomUUID(), ...call.body }),
    ),
    update: controller({ ...checkedByService(optionalFields(fields)), answer }, (call) =>
      write(call, 'update', { ...call.body, id: call.pathId() }),
    ),
    remove: controller({ answer }, (call) => write(call, 'delete', { id: call.pathId() })),
    put: controller({ ...checkedByService(fields), answer }, (call) =>
      write(call, 'put', call.body),
    ),
    clear: controller({ ...checkedByService(keySchemas[kind]), answer }, (call) =>
      write(call, 'delete', call.body),
    ),
  };
}
