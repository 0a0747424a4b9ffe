import { defineStrings } from '@divit/domain/i18n/strings';
import { lessonPlan } from '@divit/domain/papers/forms/plans/lessonPlan';
import { lessonFormStrings } from '@divit/domain/papers/forms/plans/lessonStrings';
import type { PaperRow } from '@divit/domain/papers/paper';
import { anyLesson, headed, tableToFill } from '../formParts';
import { blankCourse, blankSource, withoutFacts } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.blankLessonPlan', {
  en: {
    title: 'Lesson Plan Template',
    description:
      'A blank lesson plan with every section, from learning outcomes to the teacher’s reflection.',
    tags: 'lesson plan|daily plan|template',
  },
  tr: {
    title: 'Ders Planı Şablonu',
    description:
      'Öğrenme çıktılarından öğretmen yansıtmasına kadar bütün bölümleriyle boş ders planı.',
    tags: 'ders planı|günlük plan|şablon',
  },
});

export const blankLessonPlan = starterForm(strings, (source) => {
  const title = lessonFormStrings.in(source.language)('title', { course: anyLesson(source) });
  const labelOnly = (row: PaperRow) => ('band' in row ? row : row.slice(0, 1));
  const { sheets } = lessonPlan.build(blankSource(source), { ...blankCourse(source), week: 1 });
  return sheets.map((sheet) => ({
    ...sheet,
    ...headed(source, '', title),
    blocks: sheet.blocks.map((block) =>
      block.type === 'table'
        ? tableToFill(block.columns, block.rows.map(labelOnly), 50)
        : withoutFacts(block),
    ),
  }));
});
