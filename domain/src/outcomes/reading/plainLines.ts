import type { Language } from '../../i18n/language';
import { cleanLine, foldText } from '../../text/text';
import { headingIn } from './headings';
import type { OutcomeCells, WrittenRow } from './rows';
import { readingStrings as strings } from './strings';

const UNIT_LINE = /^(\d+ ?\.? ?(unite|tema)\b|(unite|tema|unit|theme) ?(\d|:))/;
const WEEKS = String.raw`\d+\.?(?: ?[-–] ?\d+\.?)?`;
const LEADING_WEEK = new RegExp(
  String.raw`^(?:${WEEKS} ?hafta(?:lar)?|(?:hafta|weeks?) ${WEEKS})(?=$|[\s:;])(?: ?\([^)]*\))?`,
  'i',
);
const BULLET = /^[\s:;•·▪*–-]*(?:\d+(?:[.)]\s|\t))?\s*/;
const LEADING_CODE =
  /^\p{Lu}{0,8}(?:\.\p{Lu}{1,8}){0,3}\.?\d+(?:\.\p{Lu}{0,3}\d+)+\.?(?=\s+\p{Lu})/u;
const COMPONENT_LINE = /^\p{Ll}\) /u;

/**
 * A list with no headings: an outcome on each line, after its week and its code where it has them.
 * "2. Ünite: …" or "3. Hafta" on a line of its own holds for the lines below, and "a) …" belongs
 * to the outcome above.
 */
export function plainRows(lines: readonly string[], language: Language, given: OutcomeCells) {
  const rows: WrittenRow[] = [];
  const standing = { ...given };

  lines.forEach((line, at) => {
    const [week = ''] = LEADING_WEEK.exec(line.trim()) ?? [];
    const item = line.trim().slice(week.length).replace(BULLET, '');
    const [code = ''] = LEADING_CODE.exec(item) ?? [];
    const text = item.slice(code.length).trim();
    const above = rows.at(-1);

    if (text.includes('\t')) {
      rows.push({ row: at + 1, fault: strings.in(language)('noHeadings') });
    } else if (UNIT_LINE.test(foldText(cleanLine(line)))) {
      Object.assign(standing, { unit: line, week: '' });
    } else if (cleanLine(text) === '' || headingIn(text)?.column === 'text') {
      standing.week = week || standing.week;
    } else if (COMPONENT_LINE.test(text) && above && 'cells' in above && above.cells.code) {
      above.cells.processComponents = `${above.cells.processComponents ?? ''}\n${text}`;
    } else {
      rows.push({
        row: at + 1,
        cells: { ...standing, week: week || standing.week, code, text: cleanLine(text) },
      });
    }
  });
  return rows;
}
