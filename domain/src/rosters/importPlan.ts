import { isSameClass, isSameGroup, type ClassDraft } from '../classes/classDraft';
import { classNameKey } from '../classes/className';
import { guessCourse } from '../classes/guessCourse';
import type { SchoolYear } from '../dates/schoolYear';
import type { SchoolClass } from '../records/kinds/classes';
import type { RecordReader } from '../records/recordSet';
import type { Course } from '../validation/fields';
import { compareRoster, type RosterComparison } from './compareRoster';
import type { ListedClass } from './rosterPreview';

export type ImportSettings = {
  /** The class that she opened the import from. With none, each list finds or makes its own. */
  into?: SchoolClass;
  academicYear: SchoolYear;
  taught: readonly Course[];
  /** The subject of every new class, in place of a guess for each. */
  subject?: string;
  /** The new classes that she has described herself, by their list's place in the file. */
  described: Readonly<Record<number, ClassDraft>>;
  replaceParents: boolean;
};

/** One list, and the class that it would go into. */
export type Placement = RosterComparison & {
  key: string;
  listIndex: number;
  list: ListedClass;
  /** Has an id when she has the class already. A new one may still lack its name, grade or subject. */
  target: Partial<SchoolClass>;
  /** Ticked until she says otherwise. */
  suggested: boolean;
};

function targetsOf(
  records: RecordReader,
  { name }: ListedClass,
  described: ClassDraft | undefined,
  { academicYear, taught, subject }: ImportSettings,
): Partial<SchoolClass>[] {
  const group = { name: name ?? '', academicYear };
  const held = records
    .all('classes')
    .filter((own) => (described ? isSameClass(described, own) : isSameGroup(group, own)));
  if (held.length > 0) return held;
  return [
    described ?? { ...group, ...guessCourse(group.name, taught), ...(subject && { subject }) },
  ];
}

export const namesOtherClass = ({ name }: ListedClass, into: Pick<SchoolClass, 'name'>): boolean =>
  name !== null && classNameKey(name) !== classNameKey(into.name);

export function placeLists(
  records: RecordReader,
  lists: readonly ListedClass[],
  settings: ImportSettings,
): Placement[] {
  const { into, described, replaceParents } = settings;
  return lists.flatMap((list, listIndex) => {
    const targets = into ? [into] : targetsOf(records, list, described[listIndex], settings);
    return targets.map((target, nth) => {
      const pupils = target.id ? records.under('students', target.id) : [];
      const isHers = into ? list.name !== null && !namesOtherClass(list, into) : !!target.id;
      return {
        ...compareRoster(pupils, list.students, replaceParents),
        key: `${listIndex}.${nth}`,
        listIndex,
        list,
        target,
        suggested: lists.length === 1 || isHers,
      };
    });
  });
}
