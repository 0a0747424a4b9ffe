import type { Language } from '@divit/domain/i18n/language';
import { Refusal, type Problem } from '@divit/domain/validation/refusal';
import { commonStrings } from './commonStrings';

/** Any error, in words for a teacher. */
export function problemOf(error: unknown, language: Language): Problem {
  if (error instanceof Refusal) return error.describe(language);
  return { code: 'unexpected', message: commonStrings.in(language)('unexpected') };
}
