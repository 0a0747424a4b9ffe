import { z } from 'zod';
import { idField, schoolYearField } from '../../validation/fields';
import type { KindDefinition } from '../definition';

const inspectionTickFields = z.object({
  academicYear: schoolYearField,
  itemId: idField,
  done: z.boolean().default(false),
  notApplicable: z.boolean().default(false),
});
type InspectionTick = z.output<typeof inspectionTickFields>;

export const inspectionTickKind: KindDefinition<typeof inspectionTickFields, InspectionTick> = {
  fields: inspectionTickFields,
  cellKey: ['academicYear', 'itemId'],
  limit: 5000,
};
