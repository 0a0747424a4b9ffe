import { classMentionIn } from '../../classes/className';
import { isNumber, isWords, shareOf } from './cellKinds';
import type { Headings, Role } from './headings';
import type { Entry, ListRow } from './listRow';

const GUARDIANS = ['parent', 'mother', 'father'] as const;
const NEARBY = [-1, 1, -2, 2];

/** Under a merged or centred heading, the values can stand a column or two to one side of its text. */
function valueColumns({ roles, cells: headings }: Headings, rows: readonly ListRow[]) {
  const filled = new Set<number>();
  for (const { cells } of rows) cells.forEach((cell, column) => cell && filled.add(column));

  const columns = new Map<Role, number[]>();
  const taken = new Set<number>();
  roles.forEach((role, at) => {
    if (!role) return;
    const isFree = (step: number) =>
      !headings[at + step] && !headings[at + Math.sign(step)] && !taken.has(at + step);
    const step = filled.has(at) ? 0 : NEARBY.find((by) => isFree(by) && filled.has(at + by));
    const column = at + (step ?? 0);
    taken.add(column);
    // A second column of one meaning, such as another phone, stands in where the first is empty.
    columns.set(role, [...(columns.get(role) ?? []), column].slice(0, 2));
  });
  return columns;
}

function numberColumn(columns: Map<Role, number[]>, rows: readonly ListRow[]): number | undefined {
  const headed = columns.get('number')?.[0] ?? columns.get('someNumber')?.at(-1);
  if (headed !== undefined) return headed;
  // Under a heading that means nothing to us, numbers just before the name are school numbers.
  const before = (columns.get('student.name')?.[0] ?? 0) - 1;
  const isSpare = ![...columns.values()].flat().includes(before);
  const holdsNumbers = shareOf(rows, ({ cells }) => isNumber(cells[before] ?? '')) > 0.5;
  return isSpare && holdsNumbers ? before : undefined;
}

export function readByHeadings(headings: Headings, rows: readonly ListRow[]): Entry[] {
  const columns = valueColumns(headings, rows);
  const numberAt = numberColumn(columns, rows) ?? -1;
  // A class that is merged down its students' rows is written in the first of them only.
  let [grade, section] = ['', ''];

  return rows.map((source) => {
    const cellsOf = (role: Role) => (columns.get(role) ?? []).map((at) => source.cells[at] ?? '');
    const cell = (role: Role) => cellsOf(role)[0] ?? '';
    const nameOf = (who: 'student' | (typeof GUARDIANS)[number]) =>
      `${cell(`${who}.name`)} ${cell(`${who}.surname`)}`.trim();

    grade = cell('class') || grade;
    section = cell('section') || section;
    const written = [grade, section].filter(Boolean).join('/');
    return {
      source,
      number: source.cells[numberAt] ?? '',
      fullName: cell('student.name') && nameOf('student'),
      className: classMentionIn(written)?.name ?? (isWords(written) ? written : ''),
      relation: cell('relation'),
      contacts: GUARDIANS.map((who) => ({
        who,
        name: nameOf(who),
        phone: cellsOf(`${who}.phone`).find((phone) => /\d/.test(phone)) ?? '',
      })),
    };
  });
}
