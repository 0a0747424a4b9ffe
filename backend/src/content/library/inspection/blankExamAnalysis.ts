import { defineStrings } from '@divit/domain/i18n/strings';
import { countFrom } from '@divit/domain/lists';
import { examAnalysis } from '@divit/domain/papers/forms/scoring/examAnalysis';
import type { Block } from '@divit/domain/papers/paper';
import {
  anyLesson,
  approved,
  asSubjectTeacher,
  factsToFill,
  headed,
  numberedRows,
  SHORT_DOTS,
  tableToFill,
} from '../formParts';
import { BLANK_ID, blankClass, blankSource, withoutFacts } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.blankExamAnalysis', {
  en: {
    title: 'Exam Analysis Sheet',
    description:
      'A blank analysis of a ten-question exam: outcomes, scores, success rates and measures.',
    tags: 'exam|analysis|assessment',
    heading: 'Exam Analysis and Evaluation Sheet',
  },
  tr: {
    title: 'Sınav Analiz Çizelgesi',
    description:
      'On soruluk bir sınav için kazanım, puan, başarı yüzdesi ve tedbir bölümleriyle boş çizelge.',
    tags: 'sınav|analiz|ölçme',
    heading: 'Sınav Analiz ve Değerlendirme Çizelgesi',
  },
});

const STUDENT_ROWS = 40;

function forThePen(block: Block): Block {
  if (block.type === 'bars') return factsToFill(block.bars.map(({ label }) => label).join('|'), 2);
  // The one empty table is the grid of students, of whom a blank class has none.
  if (block.type !== 'table' || block.rows.length > 0) return withoutFacts(block);
  const { rows } = tableToFill(block.columns, numberedRows(STUDENT_ROWS));
  return { ...block, rows };
}

export const blankExamAnalysis = starterForm(strings, (source, t) => {
  const [classId, assessmentId] = [BLANK_ID, BLANK_ID];
  const criteriaSnapshot = countFrom(1, 10).map((question) => ({
    label: String(question),
    maxScore: 10,
  }));
  const exam = {
    id: assessmentId,
    classId,
    kind: 'exam',
    title: SHORT_DOTS,
    date: source.today,
    criteriaSnapshot,
  };
  const held = blankSource(source, [
    blankClass(source),
    { kind: 'assessments', op: 'create', data: exam },
  ]);

  return examAnalysis.build(held, { classId, assessmentId, blank: true }).sheets.map((sheet) => ({
    ...sheet,
    ...headed(source, t('heading'), anyLesson(source)),
    blocks: sheet.blocks.map(forThePen),
    signatures: approved(source, [asSubjectTeacher(source)]),
  }));
});
