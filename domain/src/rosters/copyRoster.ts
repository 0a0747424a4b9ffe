import { classesInOrder } from '../classes/classYears';
import { rosterOf } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { listedStudentSchema, type ListedClass } from './rosterPreview';

/** Her classes of any year that have students to copy. */
export function classesToCopy(records: RecordReader, exceptId?: string) {
  return classesInOrder(records)
    .map((schoolClass) => ({ ...schoolClass, students: rosterOf(records, schoolClass.id).length }))
    .filter(({ id, students }) => id !== exceptId && students > 0);
}

/** A class as a list to import. Her notes were written for that class, and stay there. */
export function listOfClass(records: RecordReader, classId: string): ListedClass {
  const students = rosterOf(records, classId).map((pupil) => listedStudentSchema.parse(pupil));
  return { name: null, students, problems: [] };
}
