import type { z } from 'zod';
import type { OfficialEntry } from '../../../content/officialCalendar';
import { schoolYearOf, type SchoolYear } from '../../../dates/schoolYear';
import { defineStrings } from '../../../i18n/strings';
import { coursePlanOf, ownOutcomesOf, plannedHours } from '../../../plans/ownPlan';
import { scheduleYear, type Schedule } from '../../../plans/schedule';
import { weeklyHoursField } from '../../../records/kinds/coursePlans';
import { capitals, foldText } from '../../../text/text';
import { courseSchema, schoolYearField, type Course } from '../../../validation/fields';
import { Refusal } from '../../../validation/refusal';
import type { HeldSource, PaperOwner, PaperSource } from '../../form';
import { gradeName, subjectTitle } from '../../parts';
import { stageOf } from '../../schoolStage';

const strings = defineStrings('planSource', {
  en: {
    noOutcomes:
      'There are no outcomes for {{subject}}, {{grade}}, yet. Open Annual plan and choose “Bring my own outcomes”, or ask an administrator to import them.',
  },
  tr: {
    noOutcomes:
      '{{grade}} {{subject}} için henüz kazanım yok. Yıllık plan ekranında “Kendi kazanımlarımı ekle”yi seçin ya da yöneticiden yüklemesini isteyin.',
  },
});

const PRIMARY_EDUCATION_WEEK = /^(ilkogretim haftasi|primary education week)$/;

export const planParams = courseSchema.extend({
  academicYear: schoolYearField.optional(),
  weeklyHours: weeklyHoursField.nullish(),
});

/** What the annual plan and the lesson plans are both made from, so that they cannot disagree. */
export type CourseYear = Course &
  Schedule & {
    year: SchoolYear;
    weeklyHours: number | null;
    calendar: OfficialEntry[];
  };

export function coursesToFetch({ records }: HeldSource, { subject, grade }: Course): Course[] {
  return ownOutcomesOf(records, { subject, grade }) ? [] : [{ subject, grade }];
}

/** A primary school holds no written exams, and a high school keeps no İlköğretim Haftası. */
function calendarOfGrade(calendar: readonly OfficialEntry[], grade: number): OfficialEntry[] {
  const stage = stageOf(grade);
  return calendar.filter(({ kind, title }) =>
    kind === 'exam'
      ? stage !== 'primary'
      : stage !== 'high' || !PRIMARY_EDUCATION_WEEK.test(foldText(title)),
  );
}

export function courseYearOf(source: PaperSource, params: z.output<typeof planParams>): CourseYear {
  const { records, content, today } = source;
  const { subject, grade } = params;
  const course = { subject, grade };
  const outcomes = ownOutcomesOf(records, course) ?? source.sharedOutcomes(course);
  if (outcomes.length === 0) {
    throw new Refusal(404, 'no_outcomes', (language) =>
      strings.in(language)('noOutcomes', { subject, grade: gradeName(grade, language) }),
    );
  }
  const year = params.academicYear ?? schoolYearOf(today);
  const { moves } = coursePlanOf(records, course);
  return {
    ...course,
    ...scheduleYear(outcomes, content.calendar, year, moves),
    year,
    calendar: calendarOfGrade(content.calendar, grade),
    weeklyHours: params.weeklyHours ?? plannedHours(records, course, year),
  };
}

/** 7. SINIF MATEMATİK DERSİ */
export function courseTitle({ language }: PaperOwner, { subject, grade }: Course): string {
  return `${capitals(gradeName(grade, language), language)} ${subjectTitle(subject, language)}`;
}
