import { sameValue } from '../../records/sameValue';
import { isNumber, shareOf } from './cellKinds';
import { headingsIn, rolesIn } from './headings';
import { filledCells, type ListRow } from './listRow';

function isMostlyHeadings(row: ListRow): boolean {
  if (row.cells.some(isNumber)) return false;
  const roles = rolesIn(row).filter((_, column) => row.cells[column]);
  return shareOf(roles, Boolean) >= 0.5;
}

function stacked(upper: ListRow, lower: ListRow): ListRow {
  // A merged cell has its text in its first column only.
  let group = '';
  const length = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({ length }, (_, column) => {
    const [above = '', below = ''] = [upper.cells[column], lower.cells[column]];
    if (above) group = below ? above : '';
    return below ? `${group} ${below}`.trim() : above;
  });
  return { row: upper.row, cells };
}

/** Makes one row of headings that take two, such as ANNE over Adı and Telefonu. */
function withHeadingsJoined(rows: readonly ListRow[]): ListRow[] {
  const joined: ListRow[] = [];
  for (const row of rows) {
    const upper = joined.at(-1);
    const both =
      upper?.row === row.row - 1 &&
      isMostlyHeadings(row) &&
      isMostlyHeadings(upper) &&
      !sameValue(upper.cells, row.cells) &&
      stacked(upper, row);
    if (both && headingsIn(both)) joined[joined.length - 1] = both;
    else joined.push(row);
  }
  return joined;
}

/** The columns at which a row of headings starts over, as it does where lists stand side by side. */
function restartsIn(row: ListRow): number[] {
  const roles = rolesIn(row);
  const columnsOf = (wanted: unknown) => roles.flatMap((role, at) => (role === wanted ? [at] : []));
  const starts = columnsOf(roles.find(Boolean));
  const numbers = Math.max(columnsOf('number').length, columnsOf('someNumber').length);
  const repeats = [numbers, columnsOf('student.name').length].every((n) => n >= starts.length);
  return repeats ? starts.slice(1) : [];
}

/** Rearranges a sheet that was laid out for the eye into one list under single rows of headings. */
export function unfold(written: readonly ListRow[]): ListRow[] {
  const rows = withHeadingsJoined(written);
  const heading = rows.find(headingsIn);
  const starts = heading ? [0, ...restartsIn(heading)] : [];
  if (!heading || starts.length === 1) return rows;

  const strips = starts.map((): ListRow[] => []);
  for (const row of rows) {
    const isOverAll = row.row < heading.row && filledCells(row).length === 1;
    if (isOverAll) strips[0]?.push(row);
    for (let strip = 0; !isOverAll && (starts[strip] ?? Infinity) < row.cells.length; strip++) {
      const cells = row.cells.slice(starts[strip], starts[strip + 1]);
      if (cells.some(Boolean)) strips[strip]?.push({ row: row.row, cells });
    }
  }
  return strips.flat();
}
