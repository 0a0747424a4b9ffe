import { classesInOrder } from '@divit/domain/classes/classYears';
import type { Course } from '@divit/domain/validation/fields';
import { useOwnProfile, useRecords } from '../../hooks/useRecords';

/** What her profile says that she teaches, and then what her classes do. */
export function useTaughtCourses(): Course[] {
  const { subjects } = useOwnProfile();
  return useRecords((records) => [...subjects, ...classesInOrder(records)]);
}
