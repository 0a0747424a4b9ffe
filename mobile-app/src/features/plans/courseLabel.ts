import type { Language } from '@divit/domain/i18n/language';
import { gradeName } from '@divit/domain/papers/parts';
import type { Course } from '@divit/domain/validation/fields';

export function courseLabel({ subject, grade }: Course, language: Language): string {
  return `${subject} · ${gradeName(grade, language)}`;
}
