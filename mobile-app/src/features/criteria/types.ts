import type { Bilingual } from '@divit/domain/i18n/language';

/** What the shared editor parts need of the form around them. */
export type TypedCriteria = {
  criteria: { id: string; label: string | Bilingual; maxScore: string }[];
};
