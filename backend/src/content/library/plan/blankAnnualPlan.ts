import { templateText } from '@divit/domain/content/templateText';
import { defineStrings } from '@divit/domain/i18n/strings';
import { annualPlan } from '@divit/domain/papers/forms/plans/annualPlan';
import { annualPlanStrings } from '@divit/domain/papers/forms/plans/annualStrings';
import { anyLesson, footnote, headed } from '../formParts';
import { blankCourse, blankSource, withoutFacts } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.blankAnnualPlan', {
  en: {
    title: 'Annual Plan Template',
    description:
      'This year’s weeks, holidays and commemorative days, with the outcomes left for you.',
    tags: 'annual plan|units|template',
  },
  tr: {
    title: 'Yıllık Plan Şablonu',
    description:
      'Bu yılın haftaları, tatilleri, belirli gün ve haftaları işlenmiş; kazanımları boş plan.',
    tags: 'yıllık plan|ünitelendirilmiş|şablon',
  },
});

export const blankAnnualPlan = starterForm(strings, (source) => {
  const say = annualPlanStrings.in(source.language);
  const { sheets } = annualPlan.build(blankSource(source), blankCourse(source));
  return sheets.map((sheet) => ({
    ...sheet,
    ...headed(source, '', say('title', { course: anyLesson(source) })),
    blocks: [
      ...sheet.blocks
        .filter(({ type }) => type !== 'text')
        .map((block) => withoutFacts(block, say('course'))),
      footnote(templateText(source, 'planNote', {})),
    ],
  }));
});
