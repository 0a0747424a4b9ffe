import { defineStrings } from '@divit/domain/i18n/strings';
import { timetable } from '@divit/domain/papers/forms/classroom/timetable';
import { approved, asSubjectTeacher } from '../formParts';
import { blankSource } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.blankTimetable', {
  en: {
    title: 'Weekly Timetable',
    description: 'A teacher’s blank timetable of days and lessons, with the principal’s approval.',
    tags: 'timetable|schedule|template',
  },
  tr: {
    title: 'Haftalık Ders Programı',
    description: 'Günlere ve ders saatlerine göre, müdür onaylı boş öğretmen programı.',
    tags: 'ders programı|çizelge|şablon',
  },
});

export const blankTimetable = starterForm(strings, (source) =>
  timetable.build(blankSource(source), { blank: true }).sheets.map((sheet) => ({
    ...sheet,
    signatures: approved(source, [asSubjectTeacher(source)]),
  })),
);
