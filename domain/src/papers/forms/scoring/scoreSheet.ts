import { showDay } from '../../../dates/dayNames';
import { progressOf, scoreMarkLegend } from '../../../scoring/results';
import { showNumber } from '../../../text/numbers';
import { defineForm } from '../../form';
import { principalApproval, teacherSigner } from '../../parts';
import { readScoredWork, scoredWorkParams } from './scoredWork';
import { fitsPortrait, scoreGrid } from './scoreGrid';
import { scorePaperStrings } from './strings';

/** A landscape page holds more than this only in small type, so a full class stands upright. */
const MOST_DOWN_LANDSCAPE = 20;

/** The whole class on one sheet. */
export const scoreSheet = defineForm({
  params: scoredWorkParams,
  build(source, params) {
    const { language } = source;
    const t = scorePaperStrings.in(language);
    const work = readScoredWork(source, params);
    const { assessment, results, schoolClass } = work;
    const isExam = assessment.kind === 'exam';
    const ending = t(isExam ? 'examSheet' : 'scale');
    const upright = results.length > MOST_DOWN_LANDSCAPE && fitsPortrait(work);
    const orientation = upright ? 'portrait' : 'landscape';

    const { average } = progressOf(results);
    const hasLetters = !isExam && results.some(({ score }) => score?.mark);
    // One line, since a full class leaves the page no room for a box.
    const facts = [
      `${t('task')}: ${assessment.title}`,
      `${t('date')}: ${showDay(assessment.date)}`,
      ...(average === null ? [] : [`${t('average')}: ${showNumber(average, language)}`]),
      ...(hasLetters ? [scoreMarkLegend(language)] : []),
    ];

    return {
      name: work.paperName(ending),
      language,
      sheets: [
        {
          orientation,
          ...work.head(ending),
          blocks: [
            { type: 'text', size: 'small', bold: true, text: facts.join(' · ') },
            ...scoreGrid(work, orientation, language),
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
