import { showDay } from '../../../dates/dayNames';
import type { StringKey } from '../../../i18n/strings';
import { CROSS_CURRICULAR_FIELDS, outcomeLine } from '../../../outcomes/outcome';
import { differentiationFor, lessonSteps, teachingHabits } from '../../../plans/lessonActivities';
import { lessonStrings } from '../../../plans/lessonStrings';
import { coursePlanOf } from '../../../plans/ownPlan';
import { taughtIn, wordingsOf, type PlanWeek } from '../../../plans/schedule';
import { assessmentsByWeek } from '../../../plans/weekAssessments';
import { continuationNote, occasionsByWeek, planWeekName } from '../../../plans/weekWords';
import type { HeldSource, PaperOwner } from '../../form';
import type { Block, PaperRow, Sheet } from '../../paper';
import { gradeName, orDots, principalApproval, sheetHead, teacherSigner } from '../../parts';
import { lessonFormStrings as strings } from './lessonStrings';
import { courseTitle, type CourseYear } from './planSource';

type Section = [label: StringKey<typeof strings>, lines: string[]];

const LABEL_WIDTH = 118;
const REFLECTION_LINES = 2;

function weekFacts({ language }: PaperOwner, plan: CourseYear, week: PlanWeek): Block {
  const t = strings.in(language);
  const { number, through, dates } = week;
  const days = dates ? `${showDay(dates.from)} – ${showDay(dates.to)}` : '';
  const named = (field: 'unit' | 'topic') => orDots(wordingsOf(taughtIn(week), field).join('\n'));
  return {
    type: 'facts',
    facts: [
      { label: t('course'), value: `${plan.subject} / ${gradeName(plan.grade, language)}` },
      { label: t('week'), value: `${planWeekName(number, through, language)} / ${orDots(days)}` },
      { label: t('hours'), value: orDots(String(plan.weeklyHours ?? '')) },
      { label: t('unit'), value: named('unit') },
      { label: t('topic'), value: named('topic') },
    ],
  };
}

function aimSections({ language }: PaperOwner, week: PlanWeek): Section[] {
  const t = strings.in(language);
  const taught = taughtIn(week);
  const outcomes = [
    ...week.continuing.map((outcome) => t('continued', { outcome: outcomeLine(outcome) })),
    ...week.starting.map(outcomeLine),
  ];
  const crossCurricular = CROSS_CURRICULAR_FIELDS.flatMap((field) => {
    const text = wordingsOf(taught, field).join(', ');
    return text ? t(field, { text }) : [];
  });
  return [
    ['outcomes', taught.length > 0 ? outcomes : [continuationNote(week, language)]],
    ['processComponents', wordingsOf(taught, 'processComponents')],
    ['crossCurricular', crossCurricular],
  ];
}

/** Gives the sheet of any week of a plan. */
export function lessonSheets(source: HeldSource, plan: CourseYear): (week: PlanWeek) => Sheet {
  const { language, records } = source;
  const [t, say] = [strings.in(language), lessonStrings.in(language)];
  const { methods, materials } = teachingHabits(coursePlanOf(records, plan), language);
  const occasionsIn = occasionsByWeek(plan.weeks, plan.calendar, language);
  const assessmentsIn = assessmentsByWeek(plan, plan.calendar, language);

  return (week) => {
    const occasions = occasionsIn(week).join('; ');
    const activities = [
      say('methods', { methods }),
      ...lessonSteps(plan, week, language),
      ...(occasions ? [say('occasions', { occasions })] : []),
    ];
    const sections: Section[] = [
      ...aimSections(source, week),
      ['materials', [materials]],
      ['activities', [activities.join('\n\n')]],
      ['assessment', [say('checking'), ...assessmentsIn(week)]],
      ['differentiation', differentiationFor(week, language)],
    ];
    const rows = sections.map(([label, lines]): PaperRow => [
      { text: t(label), bold: true, shaded: true },
      orDots(lines.join('\n')),
    ]);
    return {
      orientation: 'portrait',
      ...sheetHead(source, plan.year, t('title', { course: courseTitle(source, plan) })),
      blocks: [
        weekFacts(source, plan, week),
        { type: 'table', columns: [{ width: LABEL_WIDTH }, {}], rows },
        { type: 'box', label: t('reflection'), text: '', minLines: REFLECTION_LINES },
      ],
      signatures: {
        signers: [teacherSigner(source, plan)],
        approval: principalApproval(source),
      },
    };
  };
}
