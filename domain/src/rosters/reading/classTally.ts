import type { Language } from '../../i18n/language';
import { cleanLine, foldText } from '../../text/text';
import { MAX_PROBLEMS_PER_CLASS, type ListedStudent, type RosterProblem } from '../rosterPreview';
import { rosterStrings } from '../strings';
import { checkEntry, type Fault } from './checkEntry';
import type { Entry, ListRow } from './listRow';

const LONGEST_ECHO = 60;

function echoOf({ cells }: ListRow): string {
  const words = cells
    .join(' ')
    .split(/[\s;]|\p{N}+/u)
    .filter((word) => /\p{L}/u.test(word));
  return cleanLine(words.join(' ').slice(0, LONGEST_ECHO));
}

/** Gathers one class's students and problems, from however many pages they are spread over. */
export class ClassTally {
  readonly students = new Map<number, ListedStudent>();
  private readonly faults: { source: ListRow; fault: Fault }[] = [];
  /** The rows that were about a student, whether or not she could be read. */
  rowsSeen = 0;

  constructor(private readonly language: Language) {}

  note(source: ListRow, fault: Fault): void {
    this.faults.push({ source, fault });
  }

  add(entry: Entry): void {
    const { student, fault } = checkEntry(entry, this.language);
    if (student || fault) this.rowsSeen++;

    const holder = student && this.students.get(student.number);
    if (holder) {
      const isSame = foldText(holder.fullName) === foldText(student.fullName);
      return this.note(entry.source, isSame ? 'repeated' : 'number_taken');
    }
    if (student) this.students.set(student.number, student);
    if (fault) this.note(entry.source, fault);
  }

  problems(): RosterProblem[] {
    const t = rosterStrings.in(this.language);
    const count = this.faults.length - MAX_PROBLEMS_PER_CLASS;
    return this.faults.slice(0, MAX_PROBLEMS_PER_CLASS + 1).map(({ source, fault }, index) => {
      const code = index === MAX_PROBLEMS_PER_CLASS && count > 1 ? 'more_problems' : fault;
      return { row: source.row, code, message: t(code, { count }), text: echoOf(source) };
    });
  }
}
