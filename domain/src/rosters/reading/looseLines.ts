import { isNumber, isWords, shareOf } from './cellKinds';
import { filledCells, LONGEST_CELL, type ListRow } from './listRow';

const PHONE = /((?<![\d+])(?:\+90 ?|\(?0 ?)?\(?[2-5]\d\d\)?[ -]?\d{3}[ -]?\d\d[ -]?\d\d(?!\d))/;
// A class such as 7/A, or digits with whatever joins them into a date or a decimal.
const FIGURE = /((?<![\p{L}\d])\d\d?\/\p{L}(?!\p{L})|(?<![\p{L}\d])(?:^-)?\d+(?:[.,/:]\d+)*)/u;
const BREAK = /[;|]|,(?!\d)|(?<!\d),| [-–—] |\b(?:no|ad[ıi]?(?: soyad[ıi]?)?|veli|tel|telefon) ?:/i;
const TRIMMINGS = /^[\s.,:)=*•·–—-]+(?!\d)|[\s,:(=*•·–—-]+$/g;
const REMARK = /\(\D*\)/g;
const GENDER = /(?:^| )(?:k[ıi]z|erkek|female|male|[ek])(?: (?:yatılı|gündüzlü|pansiyonlu))?$/i;

/** Cuts "12. Ali Kurgu 0500 000 00 01" wherever it turns from one kind of thing to another. */
function cellsOfLine(line: string): string[] {
  if (line.length >= LONGEST_CELL - 1) return [line];
  return line
    .split(PHONE)
    .flatMap((part, index) =>
      index % 2 === 1
        ? [part]
        : part
            .replace(REMARK, '')
            .split(BREAK)
            .flatMap((piece) => piece.split(FIGURE))
            .map((piece) => piece.replace(TRIMMINGS, '')),
    )
    .filter(Boolean);
}

function cutUp(row: ListRow): ListRow {
  if (row.cells.some(isNumber)) return row;
  const [first = '', ...others] = filledCells(row);
  const isLoose = others.length === 0 || /^\d+[ .)-]+\p{L}{2}/u.test(first);
  return isLoose ? { ...row, cells: filledCells(row).flatMap(cellsOfLine) } : row;
}

/** A phone's browser copies a table with each cell on a line of its own. */
function withLoneCellsJoined(rows: readonly ListRow[]): readonly ListRow[] {
  const cells = rows.map(filledCells);
  if (cells.some(({ length }) => length > 1) || !isNumber(cells[0]?.[0] ?? '')) return rows;
  const joined: ListRow[] = [];
  for (const row of rows) {
    const [cell = '', last] = [filledCells(row)[0], joined.at(-1)];
    if (last && (!isNumber(cell) || isNumber(last.cells.at(-1) ?? ''))) last.cells.push(cell);
    else joined.push({ row: row.row, cells: [cell] });
  }
  return joined;
}

/** "12 Ali Kurgu, 13 Ayşe Taslak" is two students. */
function eachStudentOf(row: ListRow): ListRow[] {
  const cells = filledCells(row);
  const alternates =
    cells.length % 2 === 0 &&
    cells.every((cell, at) =>
      at % 2 === 0 ? isNumber(cell) : isWords(cell) && cell.includes(' '),
    );
  if (!alternates || cells.length === 2) return [row];
  return cells.flatMap((_, at) =>
    at % 2 === 0 ? [{ ...row, cells: cells.slice(at, at + 2) }] : [],
  );
}

function withoutGender({ row, cells }: ListRow): ListRow {
  const at = cells.map((cell) => GENDER.test(cell)).lastIndexOf(true);
  return {
    row,
    cells: cells.map((cell, column) => (column === at ? cell.replace(GENDER, '') : cell)),
  };
}

/** Turns lines that were typed, or copied from a page, into a row of cells for each student. */
export function tabulate(lines: readonly ListRow[]): ListRow[] {
  const rows = withLoneCellsJoined(lines.map(cutUp)).flatMap(eachStudentOf);
  // Erkek is a surname too, so it is a gender only in a list that gives most students one.
  const named = rows.filter(({ cells }) => cells.some(isWords));
  const givesGender = shareOf(named, ({ cells }) => cells.some((cell) => GENDER.test(cell))) > 0.6;
  const isLoneName = named.length === 1 && named[0]?.cells.join().match(/\p{L}+/gu)?.length === 2;
  return givesGender && !isLoneName ? rows.map(withoutGender) : rows;
}
