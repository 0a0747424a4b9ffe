import { foldText } from '../../text/text';
import { classInCell, isPhoneLike, isRelation, isWords, numberIn, shareOf } from './cellKinds';
import { filledCells, type Entry, type ListRow } from './listRow';
import { tabulate } from './looseLines';
import { schoolNumberPlace } from './numberPlace';

// What e-Okul's lists and pages put beside a name.
const NOT_A_NAME =
  /^((parali |parasiz )?yatili|gunduzlu|pansiyonlu|tasimali|aktif|pasif|girmedi|var|yok|detay|duzenle)$|not bilgisi|@/;
const YEAR = /^20\d\d$/;

function partsOf(source: ListRow) {
  const { cells } = source;
  const words = cells.filter(
    (cell) => isWords(cell) && !NOT_A_NAME.test(foldText(cell)) && !classInCell(cell),
  );
  // Baba is a surname too, so it is a relation only after a whole name.
  const relation = words.slice(words[0]?.includes(' ') ? 1 : 2).find(isRelation) ?? '';
  const nameAt = cells.indexOf(words[0] ?? '\n');
  const numbers = cells.flatMap((cell, at) => {
    const value = numberIn(cell);
    return value === undefined ? [] : [{ place: at - nameAt, value }];
  });
  const names = words.filter((word) => word !== relation);
  return { source, names, nameAt, numbers, relation, phone: cells.find(isPhoneLike) ?? '' };
}

type Parts = ReturnType<typeof partsOf>;
const isOneWord = (text = '') => text !== '' && !text.includes(' ');

/** Whether the second column of words holds surnames, and not parents or remarks. */
function hasSurnameColumn(students: readonly Parts[]): boolean {
  const pairs = students.filter(({ names }) => names.length > 1);
  const firstNames = shareOf(
    pairs,
    ({ names: [first, second, third], phone }) =>
      isOneWord(first) && (!phone || third || isOneWord(second)),
  );
  const surnames = shareOf(pairs, ({ names: [first, second = '', third], phone, source }) => {
    const cells = filledCells(source);
    const follows = cells[cells.indexOf(second) - 1] === first;
    return follows && isOneWord(second) && (!phone || third);
  });
  // In a handful of rows, everyone may happen to have two first names.
  return (
    firstNames >= 0.3 ||
    (students.length <= 3 && pairs.length === students.length && surnames === 1)
  );
}

function numberOf({ names, numbers, source }: Parts, rule: ReturnType<typeof schoolNumberPlace>) {
  const [only] = numbers.length === 1 ? numbers.map(({ value }) => String(value)) : [];
  // With no name, one number alone is a student who lacks it. More are somebody's marks.
  if (names.length === 0) return filledCells(source).length <= 2 ? (only ?? '') : '';

  const inPlace = numbers.find(({ place }) => place === rule.place);
  // In a line that is one number short, the counter slides into the school number's place.
  const isShort = numbers.filter(({ place }) => place < 0).length < rule.numbersBefore;
  if (inPlace) return isShort ? null : String(inPlace.value);
  if (numbers.length === 0 || !rule.isOnlyNumber) return '';
  return only && !YEAR.test(only) && !isOneWord(names.join(' ')) ? only : null;
}

/** Reads a list that has no headings, going by what its cells hold. */
export function readByContents(rows: readonly ListRow[]) {
  const all = tabulate(rows).map(partsOf);
  const students = all.filter(({ names, numbers }) => names.length > 0 && numbers.length > 0);
  const rule = schoolNumberPlace(students.map(({ numbers }) => numbers));
  const nameCells = hasSurnameColumn(students) ? 2 : 1;
  const namesParents =
    students.some(({ phone }) => phone) ||
    shareOf(students, ({ names }) => /^\p{Lu}\S*( \p{Lu}\S*)+$/u.test(names[nameCells] ?? '')) >=
      0.5;

  const usualNameAt =
    students.map(({ nameAt }) => nameAt).sort((a, b) => a - b)[
      Math.ceil(students.length / 2) - 1
    ] ?? 0;

  const entries = all.map((parts): Entry => {
    const { source, names, relation, phone } = parts;
    return {
      source,
      number: numberOf(parts, rule),
      // Where her name's cell is empty, the next words in the row are her parent's.
      fullName:
        source.cells[usualNameAt] === '' && parts.nameAt > usualNameAt
          ? ''
          : names.slice(0, nameCells).join(' '),
      className: source.cells.map(classInCell).find(Boolean) ?? '',
      relation,
      contacts: [{ who: 'parent', name: (namesParents && names[nameCells]) || '', phone }],
    };
  });
  return { entries, mayBeCounter: rule.mayBeCounter };
}
