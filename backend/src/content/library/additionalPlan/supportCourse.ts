import { localize } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { planWeekName } from '@divit/domain/plans/weekWords';
import {
  anyLesson,
  approved,
  columnsOf,
  factsToFill,
  footnote,
  headed,
  inRole,
  monthTitle,
  narrow,
  rowLabel,
} from '../formParts';
import { starterForm } from '../starterForm';
import { courseFortnights } from './courseFortnights';

const strings = defineStrings('starter.supportCourse', {
  en: {
    title: 'Support Course (DYK) Plan',
    description: '32 weeks of revision and follow-up for a support course, from October to May.',
    tags: 'DYK|course|support',
    heading: 'Support and Training Course (DYK) Plan',
    facts: 'Day and Time|Hours a Week|Students',
    columns: 'MONTH|WEEK|HOURS|TOPIC|OUTCOMES',
    note: 'The course takes topics in the order of the subject’s annual plan, after they are taught in class. Work that falls in a holiday is completed the next week.',
    teacher: 'Course Teacher',
  },
  tr: {
    title: 'DYK Planı',
    description:
      'Destekleme ve yetiştirme kursu için ekimden mayısa 32 haftalık tekrar ve izleme planı.',
    tags: 'DYK|kurs|destekleme ve yetiştirme',
    heading: 'Destekleme ve Yetiştirme Kursu (DYK) Planı',
    facts: 'Kurs Günü ve Saati|Haftalık Ders Saati|Öğrenci Sayısı',
    columns: 'AY|HAFTA|SAAT|KONU|KAZANIMLAR',
    note: 'Kursta konular, dersin yıllık planındaki sırayla ve derste işlendikten sonra ele alınır. Tatillere rastlayan çalışmalar izleyen haftada tamamlanır.',
    teacher: 'Kurs Öğretmeni',
  },
});

export const supportCourse = starterForm(strings, (source, t) => ({
  orientation: 'landscape',
  ...headed(source, t('heading'), anyLesson(source)),
  blocks: [
    factsToFill(t('facts'), 3),
    footnote(t('note')),
    {
      type: 'table',
      columns: columnsOf(t('columns'), [narrow(72), narrow(80), narrow(46), 2, 5]),
      rows: localize(courseFortnights, source.language).map(({ month, topic, outcomes }, index) => [
        rowLabel(monthTitle(source, month)),
        planWeekName(2 * index + 1, 2 * index + 2, source.language),
        '',
        topic,
        outcomes,
      ]),
    },
  ],
  signatures: approved(source, [inRole(source, t('teacher'))]),
}));
