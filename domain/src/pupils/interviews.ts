import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import type { Interview } from '../records/kinds/interviews';
import type { Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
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
