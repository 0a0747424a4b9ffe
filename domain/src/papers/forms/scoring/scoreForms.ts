import { showDay } from '../../../dates/dayNames';
import type { ScoredCriterion } from '../../../records/kinds/assessments';
import { FULL_SCORE } from '../../../records/kinds/criteriaSets';
import { criterionName } from '../../../scoring/criterionNames';
import { pointsOf, scoreMarkName, showScore, type PupilResult } from '../../../scoring/results';
import { idField } from '../../../validation/fields';
import { missingRecord } from '../../../validation/refusal';
import { defineForm, type PaperOwner } from '../../form';
import type { PaperColumn, Sheet } from '../../paper';
import { DOTTED_LINE, teacherSigner } from '../../parts';
import { readScoredWork, scoredWorkParams, type ScoredWork } from './scoredWork';
import { scorePaperStrings } from './strings';

/** Words what all the forms share once, and gives the maker of one student's form. */
function formMaker(owner: PaperOwner, { assessment, schoolClass, head }: ScoredWork) {
  const { language } = owner;
  const t = scorePaperStrings.in(language);
  const isExam = assessment.kind === 'exam';
  const heading = head(t(isExam ? 'examSheet' : 'scale'));
  const signatures = { signers: [teacherSigner(owner)] };
  const describe = (criterion: ScoredCriterion) =>
    [criterionName(assessment.kind, criterion, language), criterion.outcome]
      .filter(Boolean)
      .join(': ');
  const criteria = assessment.criteriaSnapshot.map((one) => ({ ...one, label: describe(one) }));
  const columns: PaperColumn[] = [
    { heading: t(isExam ? 'question' : 'criterion') },
    { heading: t('maxima'), width: 80, align: 'center' },
    { heading: t('score'), width: 80, align: 'center' },
  ];
  const classFacts = [
    { label: t('class'), value: schoolClass.name },
    { label: t('date'), value: showDay(assessment.date) },
    { label: t('task'), value: assessment.title },
  ];

  return ({ pupil, score, topic }: Partial<PupilResult>): Sheet => {
    const reason = score?.mark ? ` (${scoreMarkName(score.mark, language)})` : '';
    const totals = [t('total'), String(FULL_SCORE), showScore(score, language) + reason];
    const facts = [
      { label: t('student'), value: pupil?.fullName ?? DOTTED_LINE },
      { label: t('number'), value: String(pupil?.number ?? DOTTED_LINE) },
      ...classFacts,
      ...(topic ? [{ label: t('ownTopic'), value: topic }] : []),
    ];
    const rows = [
      ...criteria.map(({ id, label, maxScore }) =>
        [label, maxScore, pointsOf(score, id) ?? ''].map(String),
      ),
      totals.map((text) => ({ text, bold: true, shaded: true })),
    ];
    return {
      orientation: 'portrait',
      ...heading,
      blocks: [
        { type: 'facts', facts },
        { type: 'table', columns, rows },
        { type: 'box', label: t('remarks'), text: '', minLines: 3 },
      ],
      signatures,
    };
  };
}

/** One page for each student, or for the one named. A class with no students gets a nameless one. */
export const scoreForms = defineForm({
  params: scoredWorkParams.extend({ studentId: idField.optional() }),
  build(source, { studentId, ...params }) {
    const { language } = source;
    const work = readScoredWork(source, params);
    const wanted = work.results.filter(({ pupil }) => !studentId || pupil.id === studentId);
    if (studentId && wanted.length === 0) throw missingRecord();

    const formOf = formMaker(source, work);
    return {
      name: work.paperName(scorePaperStrings.in(language)('forms')),
      language,
      sheets: wanted.length > 0 ? wanted.map(formOf) : [formOf({})],
    };
  },
});
