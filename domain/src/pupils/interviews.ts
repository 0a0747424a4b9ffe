import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import type { InputOf } from '../records/catalogue';
import type { Interview } from '../records/kinds/interviews';
import type { Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import type { Edit } from '../sync/protocol';
import { oldestFirst } from './byDate';

const modeStrings = defineStrings('interviewModes', {
  en: { inPerson: 'In person', phone: 'By phone', online: 'Online' },
  tr: { inPerson: 'Yüz yüze', phone: 'Telefon', online: 'Çevrim içi' },
});

export function interviewModeName(mode: Interview['mode'], language: Language): string {
  return modeStrings.in(language)(mode);
}

export type PupilInterview = Interview & { pupil: Pupil };

/** Oldest first, those of students who have left included. */
export function interviewsOfClass(records: RecordReader, classId: string): PupilInterview[] {
  return oldestFirst(
    records
      .under('students', classId)
      .flatMap((pupil) =>
        records.under('interviews', pupil.id).map((interview) => ({ ...interview, pupil })),
      ),
  );
}

/** A parent who is first named in an interview goes into the roster too, so she is never typed twice. */
export function addInterview(data: InputOf<'interviews'>, roster: readonly Pupil[]): Edit[] {
  const { studentId: id, parentName, parentRelation } = data;
  const made: Edit = { kind: 'interviews', op: 'create', data };
  // A phone with no name beside it may be the other parent's.
  const hasNoParent = roster.some(
    (pupil) => pupil.id === id && !(pupil.parentName || pupil.parentRelation || pupil.parentPhone),
  );
  if (!parentName || !hasNoParent) return [made];
  return [made, { kind: 'students', op: 'update', data: { id, parentName, parentRelation } }];
}
