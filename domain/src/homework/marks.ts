import { cellKey } from '../records/catalogue';
import type { HomeworkItem, HomeworkMark, MarkStatus } from '../records/kinds/homework';
import { rosterOf } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';

const AFTER_A_TAP: Record<MarkStatus, MarkStatus> = {
  notChecked: 'done',
  done: 'partial',
  partial: 'missing',
  missing: 'notChecked',
};

export function markOf(records: RecordReader, homeworkId: string, studentId: string): MarkStatus {
  return records.get('marks', cellKey(homeworkId, studentId))?.status ?? 'notChecked';
}

export const statusAfterTap = (status: MarkStatus): MarkStatus => AFTER_A_TAP[status];

/** Done for everyone in the class who has not been checked on this assignment. */
export function restDone(records: RecordReader, item: HomeworkItem): HomeworkMark[] {
  return rosterOf(records, item.classId)
    .filter((pupil) => markOf(records, item.id, pupil.id) === 'notChecked')
    .map((pupil) => ({ homeworkId: item.id, studentId: pupil.id, status: 'done' }));
}

/** Takes back `restDone`, but leaves alone the cells that have changed since. */
export function restUndone(records: RecordReader, given: readonly HomeworkMark[]): HomeworkMark[] {
  return given
    .filter((mark) => markOf(records, mark.homeworkId, mark.studentId) === mark.status)
    .map((mark) => ({ ...mark, status: 'notChecked' }));
}
