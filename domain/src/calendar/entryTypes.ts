import { defineStrings } from '../i18n/strings';
import type { EntryKind } from './entries';

/** What a teacher tells apart: the kinds, and half days among the holidays. */
export type EntryType = EntryKind | 'halfDay';

export const entryTypeNames = defineStrings<EntryType>('entryTypes', {
  en: {
    term: 'Term',
    holiday: 'Holiday',
    halfDay: 'Half day',
    commemoration: 'Commemoration',
    exam: 'Exam',
    meeting: 'Meeting',
    personal: 'Personal',
  },
  tr: {
    term: 'Dönem',
    holiday: 'Tatil',
    halfDay: 'Yarım gün',
    commemoration: 'Belirli gün',
    exam: 'Sınav',
    meeting: 'Toplantı',
    personal: 'Kişisel',
  },
});

export function typeOfEntry({ kind, halfDay }: { kind: EntryKind; halfDay: boolean }): EntryType {
  return kind === 'holiday' && halfDay ? 'halfDay' : kind;
}
