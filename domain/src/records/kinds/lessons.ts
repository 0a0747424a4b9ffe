import { z } from 'zod';
import { idField, schoolYearField, wholeField } from '../../validation/fields';
import type { KindDefinition } from '../definition';

export const LAST_SCHOOL_DAY = 5;
export const LAST_PERIOD = 12;

/** One cell of the weekly timetable. */
const lessonFields = z.object({
  academicYear: schoolYearField,
  day: wholeField(1, LAST_SCHOOL_DAY),
  period: wholeField(1, LAST_PERIOD),
  classId: idField,
});
type Lesson = z.output<typeof lessonFields>;

export const lessonKind: KindDefinition<typeof lessonFields, Lesson> = {
  fields: lessonFields,
  cellKey: ['academicYear', 'day', 'period'],
  references: [{ field: 'classId', kind: 'classes' }],
  besideClasses: true,
};
