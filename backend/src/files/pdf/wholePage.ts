import { badFile } from '../fileRefusal';
import { lettersOn, type Letter, type PdfPage } from './letters';

const PICTURE_WAS_SKIPPED = /Image exceeded/;
const PART_WAS_SKIPPED =
  /ignoring (errors|sub-stream)|Invalid stream|Unterminated|(Unknown|Skipping) command/;

const inkIn = (texts: string[]) => texts.join('').normalize('NFKC').replace(/\s/g, '').length;

/**
 * All of a page's letters, or a refusal. PDF.js stops drawing at a fault and gives what it has, which
 * would lose students. So a page that it warned of is read once more, for its text alone, and compared.
 */
export async function allLettersOn(page: PdfPage, warnings: string[]): Promise<Letter[]> {
  const letters = await lettersOn(page);
  const wentWell = warnings.splice(0).every((warning) => PICTURE_WAS_SKIPPED.test(warning));
  if (wentWell && letters.length > 0) return letters;

  const { items } = await page.getTextContent();
  const written = inkIn(items.map((item) => ('str' in item ? item.str : '')));
  const textIsDamaged = warnings.splice(0).some((warning) => PART_WAS_SKIPPED.test(warning));
  if (textIsDamaged || inkIn(letters.map(({ text }) => text)) < written) {
    throw badFile('unreadable_file');
  }
  return letters;
}
