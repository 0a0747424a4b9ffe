import type { Block } from './blocks';
import { readByContents } from './byContents';
import { readByHeadings } from './byHeadings';
import { isNumber, isWords } from './cellKinds';
import type { Entry } from './listRow';

const readable = (entries: readonly Entry[]) =>
  entries.filter(({ number, fullName }) => isNumber(number ?? '') && isWords(fullName)).length;

/** Goes by the headings, unless they do not fit the rows, as when a copy has lost its first tab. */
export function readBlock({ headings, rows }: Block): { entries: Entry[]; mayBeCounter?: boolean } {
  if (!headings) return readByContents(rows);
  const entries = readByHeadings(headings, rows);
  // Where the headings promise no school number, a counter or a mark must not be taken for one.
  const promisesNumbers = headings.roles.some((role) => role === 'number' || role === 'someNumber');
  const fits = entries.filter(({ number, fullName }) =>
    fullName === '' ? isNumber(number ?? '') : isWords(fullName) && !isWords(number ?? ''),
  );
  if (!promisesNumbers || fits.length * 2 > rows.length) return { entries };

  const guessed = readByContents(rows);
  return readable(guessed.entries) > fits.length ? guessed : { entries };
}

/** A list whose counter is back at 1 is another class's, even if no title says whose. */
export function startsOver({ headings, rows }: Block): boolean {
  return rows[0]?.cells[headings?.roles.indexOf('counter') ?? -1] === '1';
}
