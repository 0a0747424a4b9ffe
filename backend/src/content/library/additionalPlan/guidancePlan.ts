import { monthOf, showDay } from '@divit/domain/dates/dayNames';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { localize } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { groupInto } from '@divit/domain/lists';
import type { PaperRow } from '@divit/domain/papers/paper';
import { DOTTED_DATE } from '@divit/domain/papers/parts';
import { scheduleYear, type PlanWeek } from '@divit/domain/plans/schedule';
import {
  approved,
  asFormTeacher,
  columnsOf,
  footnote,
  headed,
  monthTitle,
  narrow,
  SCHOOL_MONTHS,
  SHORT_DOTS,
  unnamedSigners,
} from '../formParts';
import { starterForm } from '../starterForm';
import { guidanceWork } from './guidanceWork';

const strings = defineStrings('starter.guidancePlan', {
  en: {
    title: 'Class Guidance Plan',
    description:
      '36 outcomes for social, academic and career development, laid over this year’s weeks.',
    tags: 'guidance|annual plan|outcomes',
    columns: 'DATE|WORK TO BE DONE|ACTIVITY',
    note: 'Activities are adapted, with the guidance service, to the grade, the school’s guidance programme and the students’ needs.',
    spareWeek: 'The year’s work is reviewed, and unfinished activities are completed.',
    counsellor: 'School Counsellor',
  },
  tr: {
    title: 'Sınıf Rehberlik Planı',
    description:
      'Sosyal-duygusal, akademik ve kariyer gelişimi için bu yılın haftalarına dağıtılmış 36 kazanım.',
    tags: 'rehberlik|yıllık plan|kazanım',
    columns: 'TARİH|YAPILACAK ÇALIŞMALAR|ETKİNLİK',
    note: 'Etkinlikler sınıf düzeyine, okulun rehberlik programına ve öğrencilerin ihtiyaçlarına göre rehberlik servisiyle birlikte uyarlanır.',
    spareWeek: 'Yıl içindeki çalışmalar gözden geçirilir, eksik kalan etkinlikler tamamlanır.',
    counsellor: 'Okul Rehber Öğretmeni',
  },
});

export const guidancePlan = starterForm(strings, (source, t) => {
  const { weeks } = scheduleYear([], source.content.calendar, schoolYearOf(source.today));
  const work = localize(guidanceWork, source.language).map(({ outcome, activity }, index) => ({
    outcome: `${index + 1}. ${outcome}`,
    activity,
    week: Math.min(index + 1, weeks.length),
  }));
  // With no calendar for the year, the weeks are shared evenly among the months.
  const byMonth = groupInto(weeks, ({ number, dates }) =>
    dates
      ? monthOf(dates.from)
      : (SCHOOL_MONTHS[Math.floor(((number - 1) * SCHOOL_MONTHS.length) / weeks.length)] ?? 0),
  );

  function rowOf({ number, dates }: PlanWeek): PaperRow {
    const due = work.filter(({ week }) => week === number);
    return [
      dates ? `${showDay(dates.from)} – ${showDay(dates.to)}` : DOTTED_DATE,
      due.map(({ outcome }) => outcome).join('\n') || t('spareWeek'),
      due.map(({ activity }) => activity).join('\n'),
    ];
  }

  return {
    orientation: 'landscape',
    ...headed(source, t('title'), SHORT_DOTS),
    blocks: [
      footnote(t('note')),
      {
        type: 'table',
        columns: columnsOf(t('columns'), [narrow(140), 1, 1]),
        rows: [...byMonth].flatMap(([month, inMonth]) => [
          { band: monthTitle(source, month) },
          ...inMonth.map(rowOf),
        ]),
      },
    ],
    signatures: approved(source, [asFormTeacher(source), ...unnamedSigners(t('counsellor'))]),
  };
});
