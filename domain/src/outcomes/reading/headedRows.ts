import type { Language } from '../../i18n/language';
import { distinct } from '../../lists';
import { foldText } from '../../text/text';
import { findHeadingRow, type HeadingRow, type OutcomeColumn } from './headings';
import type { OutcomeCells, WrittenRow } from './rows';
import { rangeInDate } from './spellings';
import { readingStrings as strings } from './strings';

type Cells = readonly string[];

const NEEDED: OutcomeColumn[] = ['subject', 'grade', 'text'];
// Only a range that starts in weeks 1–12 can be mistaken for a date, so a year has few of them.
const MOST_DATED_RANGES = 12;
const DECORATION = /^[\s`=_*:-]*$/;
const ASIDE =
  /^(#|(genel )?toplam|(sub|grand )?total|not(e|es|lar)?:|kaynak:|source:)|tatil|holiday/;

const filledIn = (cells: Cells) => cells.map((cell) => cell.trim()).filter(Boolean);

// Text copied from a web page has no-break spaces, at which a plan's cell could not wrap.
const withPlainSpaces = (cell = '') => cell.replace(/[\t\u00a0]/g, ' ');

function headingFaults(
  heading: HeadingRow,
  body: Cells[],
  given: OutcomeCells,
  language: Language,
) {
  const t = strings.in(language);
  const weeks = distinct(filledIn(body.map((cells) => cells[heading.places.week ?? -1] ?? '')));
  const areDates = weeks.length > MOST_DATED_RANGES && weeks.every(rangeInDate);
  return [
    ...NEEDED.filter((name) => !(name in heading.places || name in given)).map((name) =>
      t('missingColumn', { column: t(name) }),
    ),
    ...heading.doubled.map((column) => t('doubledColumn', { column })),
    ...(areDates ? [t('datedWeeks')] : []),
  ];
}

/** An empty or ruled row, the headings again on a new page, or a comment, total or holiday band. */
function holdsNoOutcome(cells: Cells, { cells: headings, places }: HeadingRow): boolean {
  const text = cells[places.text ?? -1] ?? '';
  if (!DECORATION.test(text)) return cells.every((cell, at) => cell === (headings[at] ?? ''));
  const filled = cells.filter((cell) => !DECORATION.test(cell));
  const [first] = filled;
  const words = filled.filter((cell) => /\p{L}/u.test(cell));
  return !first || first.startsWith('#') || (words.length === 1 && ASIDE.test(foldText(first)));
}

/**
 * The rows under a table's headings; undefined when it has none.
 * `given` stands in for a column that the table lacks.
 */
export function headedRows(
  rows: readonly Cells[],
  language: Language,
  given: OutcomeCells = {},
): WrittenRow[] | undefined {
  const heading = findHeadingRow(rows);
  if (!heading) return undefined;
  const body = rows.slice(heading.index + 1);
  const faults = headingFaults(heading, body, given, language);
  if (faults.length > 0) return [{ row: heading.index + 1, fault: faults.join(' ') }];

  const places = Object.entries(heading.places);
  return body.flatMap((cells, at): WrittenRow | [] => {
    const row = heading.index + at + 2;
    if (holdsNoOutcome(cells, heading)) return [];
    if (filledIn(cells.slice(heading.cells.length)).length > 0) {
      return { row, fault: strings.in(language)('spareCells') };
    }
    const named = places.map(([name, place]) => [name, withPlainSpaces(cells[place])]);
    return { row, cells: { ...given, ...Object.fromEntries(named) } };
  });
}
