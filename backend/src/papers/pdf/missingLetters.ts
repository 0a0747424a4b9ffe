import type { Language } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import type { Grid, GridCell } from '@divit/domain/papers/layout/grid';
import { drawable, MISSING_LETTER } from './fonts';

const strings = defineStrings('pdfMissingLetters', {
  en: {
    note: '{{mark}} stands for a character that this PDF cannot draw. Print from the app to have it in full.',
  },
  tr: {
    note: '{{mark}} ile gösterilen karakterler bu PDF’ye yazılamadı. Eksiksiz çıktı için uygulamadan yazdırın.',
  },
});

const lacksLetters = ({ lines, style }: GridCell) =>
  lines.some((line) => drawable(line, style) !== line);

/** What a page's footer must add if any letter on it could not be drawn. A phone has fonts for all. */
export function missingLetterNotes(page: readonly Grid[], language: Language): string[] {
  const lacking = page.some(({ head, rows }) =>
    [...head, ...rows].some(({ cells }) => cells.some(lacksLetters)),
  );
  return lacking ? [strings.in(language)('note', { mark: MISSING_LETTER })] : [];
}
