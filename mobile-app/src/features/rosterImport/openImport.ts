import { router } from 'expo-router';

/** Imports into one class or, given none, into as many as the list holds. */
export function openImport(classId?: string): void {
  router.push({ pathname: '/import-roster', params: classId ? { classId } : {} });
}
