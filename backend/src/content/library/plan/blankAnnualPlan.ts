import { templateText } from '@divit/domain/content/templateText';
import { defineStrings } from '@divit/domain/i18n/strings';
import { annualPlan } from '@divit/domain/papers/forms/plans/annualPlan';
import { annualPlanStrings } from '@divit/domain/papers/forms/plans/annualStrings';
import type { TableBlock } from '@divit/domain/papers/paper';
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

const FROM_THE_CALENDAR = ['month', 'week', 'occasions'] as const;

/** Empty cells, so that she has no dots to delete before she types. */
function keepingOnly(headings: string[], table: TableBlock): TableBlock {
  const kept = table.columns.map(({ heading = '' }) => headings.includes(heading));
  const rows = table.rows.map((row) =>
    'band' in row ? row : row.map((cell, at) => (kept[at] ? cell : '')),
  );
  return { ...table, rows };
}

export const blankAnnualPlan = starterForm(strings, (source) => {
  const say = annualPlanStrings.in(source.language);
  const dated = FROM_THE_CALENDAR.map((column) => say(column));
  // Any hours will do: a plan with none has no column for them.
  const { sheets } = annualPlan.build(blankSource(source), {
    ...blankCourse(source),
    weeklyHours: 1,
  });
  return sheets.map((sheet) => ({
    ...sheet,
    ...headed(source, '', say('title', { course: anyLesson(source) })),
    blocks: [
      ...sheet.blocks
        .filter(({ type }) => type !== 'text')
        .map((block) =>
          block.type === 'table'
            ? keepingOnly(dated, block)
            : withoutFacts(block, [say('course'), say('weeklyHours')]),
        ),
      footnote(templateText(source, 'planNote', {})),
    ],
  }));
});
