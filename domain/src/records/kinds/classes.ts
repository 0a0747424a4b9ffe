import { z } from 'zod';
import { schoolYearOf } from '../../dates/schoolYear';
import { courseSchema, idField, nameField, schoolYearField } from '../../validation/fields';
import type { KindDefinition, Stamped } from '../definition';

export const classFields = z.object({
  id: idField,
  name: nameField(60),
  ...courseSchema.shape,
  academicYear: schoolYearField.optional(),
});
export type SchoolClass = Stamped<Required<z.output<typeof classFields>>>;

export const classKind: KindDefinition<typeof classFields, SchoolClass> = {
  fields: classFields,
  limit: 500,
  settle: (draft, { today }) => ({
    ...draft,
    academicYear: draft.academicYear ?? schoolYearOf(today),
  }),
};
