import { showDay } from '../../../dates/dayNames';
import { analyseExam } from '../../../exams/analysis';
import { placeInYear } from '../../../scoring/naming';
import { missingRecord } from '../../../validation/refusal';
import { defineForm } from '../../form';
import { principalApproval, teacherSigner } from '../../parts';
import { keyBlocks, measureBlocks, successBlocks, summaryBlocks } from './analysisBlocks';
import { readScoredWork, scoredWorkParams } from './scoredWork';
import { fitsPortrait, scoreGrid } from './scoreGrid';
import { analysisPaperStrings } from './strings';

export const examAnalysis = defineForm({
  params: scoredWorkParams,
  build(source, params) {
    const { language } = source;
    const t = analysisPaperStrings.in(language);
    const work = readScoredWork(source, params);
    const { assessment: exam, schoolClass, results } = work;
    if (exam.kind !== 'exam') throw missingRecord();

    const orientation = fitsPortrait(work) ? 'portrait' : 'landscape';
    const findings = analyseExam(exam.criteriaSnapshot, results, schoolClass);
    const { term, number } = placeInYear(source, exam);
    const facts = [
      { label: t('term'), value: String(term) },
      { label: t('examNumber'), value: String(number) },
      { label: t('examDate'), value: showDay(exam.date) },
    ];

    return {
      name: work.paperName(t('title')),
      language,
      sheets: [
        {
          orientation,
          ...work.head(t('title')),
          blocks: [
            { type: 'facts', perRow: 3, facts },
            ...keyBlocks(findings, language),
            { type: 'heading', text: t('scores') },
            ...scoreGrid(work, orientation, language),
            ...successBlocks(findings, language),
            ...summaryBlocks(findings, language),
            ...measureBlocks(params.blank ? '' : exam.measures, findings, language),
          ],
          signatures: {
            signers: [teacherSigner(source, schoolClass)],
            approval: principalApproval(source),
          },
        },
      ],
    };
  },
});
