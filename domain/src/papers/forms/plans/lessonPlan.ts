import { z } from 'zod';
import { planWeekField } from '../../../outcomes/outcome';
import { comingWeek, weekNumbered } from '../../../plans/schedule';
import { planWeekName } from '../../../plans/weekWords';
import { badField } from '../../../validation/refusal';
import { defineForm } from '../../form';
import { gradeName } from '../../parts';
import { lessonSheets } from './lessonSheet';
import { lessonFormStrings as strings } from './lessonStrings';
import { coursesToFetch, courseYearOf, planParams } from './planSource';

/** A sheet for one week, or for each week of a term. With neither named, the coming week. */
export const lessonPlan = defineForm({
  params: planParams.extend({ week: planWeekField.optional(), term: z.literal([1, 2]).optional() }),
  courses: coursesToFetch,
  build(source, { week: number, term, ...params }) {
    if (number && term) throw badField('term', strings.phrase('weekOrTerm'));
    const { language, today } = source;
    const plan = courseYearOf(source, params);
    const single = number ? weekNumbered(plan, number) : comingWeek(plan, today);
    const weeks = plan.weeks.filter((week) => (term ? week.term === term : week === single));
    const [first] = weeks;
    if (!first) {
      const reason = strings.phrase('noSuchWeek', { year: plan.year, count: plan.weeks.length });
      throw badField(term ? 'term' : 'week', reason);
    }

    const t = strings.in(language);
    const course = { subject: plan.subject, grade: gradeName(plan.grade, language) };
    return {
      name: term
        ? t('termName', { ...course, term })
        : t('name', { ...course, week: planWeekName(first.number, first.through, language) }),
      language,
      sheets: weeks.map(lessonSheets(source, plan)),
    };
  },
});
