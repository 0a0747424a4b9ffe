import { idField } from '@divit/domain/validation/fields';
import { z } from 'zod';

/** For a body that can only be judged once it is merged with what is stored. */
export const checkedByService = (documentedBody: z.ZodType) => ({
  body: z.record(z.string(), z.unknown()),
  documentedBody,
});

export const optionalId = ({ shape }: z.ZodObject) =>
  z.object({ ...shape, id: idField.optional() });

export const optionalFields = ({ shape: { id, ...shape } }: z.ZodObject) =>
  z.object(shape).partial();
