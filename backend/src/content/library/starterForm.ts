import type { Bilingual } from '@divit/domain/i18n/language';
import type { HeldSource } from '@divit/domain/papers/form';
import type { Sheet } from '@divit/domain/papers/paper';

export type StarterForm = {
  title: Bilingual;
  description: Bilingual;
  /** Separated by commas. */
  tags: Bilingual;
  sheets: (source: HeldSource) => Sheet[];
};
