import { courseQuerySchema } from '@divit/domain/outcomes/courses';
import type { Course } from '@divit/domain/validation/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

/** The course that the screen's address names, if it names a valid one. */
export function useLinkedCourse(): Course | undefined {
  const { subject, grade } = useLocalSearchParams();
  return useMemo(() => courseQuerySchema.safeParse({ subject, grade }).data, [subject, grade]);
}

export function openCourseScreen(
  pathname: '/own-outcomes' | '/lesson-plan' | '/admin/outcomes/course',
  { subject, grade }: Course,
): void {
  router.push({ pathname, params: { subject, grade: String(grade) } });
}
