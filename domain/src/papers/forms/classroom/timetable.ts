import { z } from 'zod';
import { weekdayName } from '../../../dates/dayNames';
import { schoolYearOf } from '../../../dates/schoolYear';
import type { Language } from '../../../i18n/language';
import { defineStrings } from '../../../i18n/strings';
import { countFrom, distinct } from '../../../lists';
import { capitals } from '../../../text/text';
import {
  classAt,
  hoursByClass,
  lessonsOfWeek,
  periodsNeeded,
  TIMETABLE_DAYS,
  type TaughtLesson,
} from '../../../timetable/week';
import { schoolYearField } from '../../../validation/fields';
import { defineForm } from '../../form';
import type { Fact, TableBlock } from '../../paper';
import { orDots, principalApproval, sheetHead, teacherSigner } from '../../parts';

const DAY_HEIGHT = 42;
const MOST_ROOMY_PERIODS = 9;

const strings = defineStrings('timetableForm', {
  en: {
    name: '{{year}} Weekly Timetable',
    title: 'WEEKLY TIMETABLE',
    day: 'DAY',
    period: 'LESSON {{period}}',
    hours: 'HOURS',
    classes: 'Classes',
    classHours: '{{name}} {{subject}} ({{hours}} h)',
    total: 'Total Weekly Hours',
  },
  tr: {
    name: '{{year}} Haftalık Ders Programı',
    title: 'HAFTALIK DERS PROGRAMI',
    day: 'GÜN',
    period: '{{period}}. DERS',
    hours: 'SAAT',
    classes: 'Girdiği Sınıflar',
    classHours: '{{name}} {{subject}} ({{hours}} saat)',
    total: 'Toplam Ders Saati',
  },
});

function weekTable(lessons: TaughtLesson[], language: Language): TableBlock {
  const t = strings.in(language);
  const periods = countFrom(1, periodsNeeded(lessons));
  return {
    type: 'table',
    columns: [
      { heading: t('day'), width: 74 },
      ...periods.map((period) => ({ heading: t('period', { period }), align: 'center' as const })),
      { heading: t('hours'), width: 44, align: 'center' },
    ],
    rows: TIMETABLE_DAYS.map((day) => [
      { text: capitals(weekdayName(day, language), language), bold: true, shaded: true },
      ...periods.map((period) => {
        const taught = classAt(lessons, day, period);
        return taught ? `${taught.name}\n${taught.subject}` : '';
      }),
      String(lessons.filter((lesson) => lesson.day === day).length || ''),
    ]),
    dense: periods.length > MOST_ROOMY_PERIODS,
    minRowHeight: DAY_HEIGHT,
  };
}

function hourFacts(lessons: TaughtLesson[], language: Language): Fact[] {
  const t = strings.in(language);
  const classes = hoursByClass(lessons).map(({ schoolClass: { name, subject }, hours }) =>
    t('classHours', { name, subject, hours }),
  );
  return [
    { label: t('classes'), value: orDots(classes.join(', ')) },
    { label: t('total'), value: orDots(String(lessons.length || '')) },
  ];
}

export const timetable = defineForm({
  params: z.object({ academicYear: schoolYearField.optional(), blank: z.boolean().default(false) }),
  build(source, { academicYear: year = schoolYearOf(source.today), blank }) {
    const { records, language } = source;
    const t = strings.in(language);
    const lessons = lessonsOfWeek(records, year);
    const shown = blank ? [] : lessons;
    const classes = distinct(lessons.map(({ schoolClass }) => schoolClass));
    return {
      name: t('name', { year }),
      language,
      sheets: [
        {
          orientation: 'landscape',
          ...sheetHead(source, year, t('title')),
          blocks: [
            weekTable(shown, language),
            { type: 'facts', facts: hourFacts(shown, language) },
          ],
          signatures: {
            signers: [teacherSigner(source, ...classes)],
            approval: principalApproval(source),
          },
        },
      ],
    };
  },
});
