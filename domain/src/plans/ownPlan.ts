import { findCourse } from '../outcomes/courses';
import type { OutcomeFields } from '../outcomes/outcome';
import type { CoursePlan } from '../records/kinds/coursePlans';
import type { RecordReader } from '../records/recordSet';
import type { Course } from '../validation/fields';

const UNTOUCHED = { weeklyHours: null, methods: '', materials: '', moves: {} };

/** Her settings for a course, under the spelling of the subject that they were first saved with. */
export function coursePlanOf(records: RecordReader, { subject, grade }: Course): CoursePlan {
  const course = { subject, grade };
  return findCourse(records.all('course-plans'), course) ?? { ...course, ...UNTOUCHED };
}

/** The outcomes that she brought herself. They take the place of the server's. */
export function ownOutcomesOf(records: RecordReader, course: Course): OutcomeFields[] | undefined {
  return findCourse(records.all('own-outcomes'), course)?.outcomes;
}
