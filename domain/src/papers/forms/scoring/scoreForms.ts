import { z } from 'zod';
import { showDay } from '../../../dates/dayNames';
import type { Language } from '../../../i18n/language';
import type { Assessment } from '../../../records/kinds/assessments';
import { FULL_SCORE } from '../../../records/kinds/criteriaSets';
import type { Score } from '../../../records/kinds/scores';
import { criterionName } from '../../../scoring/criterionNames';
import { pointsOf, scoreMarkName, showScore, type PupilResult } from '../../../scoring/results';
import { idField } from '../../../validation/fields';
import { missingRecord } from '../../../validation/refusal';
import { defineForm, type PaperOwner } from '../../form';
import type { Block, PaperCell, PaperColumn, Sheet, TableBlock } from '../../paper';
import { DOTTED_LINE, teacherSigner, tickBox } from '../../parts';
import { ratingOf, ratingRanges, RATINGS } from './ratings';
import { readScoredWork, scoredWorkParams, type ScoredWork } from './scoredWork';
import { scorePaperStrings } from './strings';

const RATING_WIDTH = 62;

/** The criteria with one student's points. When `rated`, each also has its rating ticked. */
function tableMaker({ kind, criteriaSnapshot }: Assessment, rated: boolean, language: Language) {
  const t = scorePaperStrings.in(language);
  const ratings = rated ? RATINGS : [];
  const figure = (heading: string): PaperColumn => ({
    heading,
    width: rated ? 42 : 80,
    align: 'center',
  });
  const columns: PaperColumn[] = [
    { heading: t(kind === 'exam' ? 'question' : 'criterion') },
    ...ratings.map((rating, at) => ({ ...figure(`${at + 1}\n${t(rating)}`), width: RATING_WIDTH })),
    figure(t('maxima')),
    figure(t('score')),
  ];
  const criteria = criteriaSnapshot.map((criterion) => ({
    ...criterion,
    label: [criterionName(kind, criterion, language), criterion.outcome].filter(Boolean).join(': '),
    ranges: rated ? ratingRanges(criterion.maxScore) : [],
  }));

  return (score: Score | undefined): TableBlock => {
    const rows = criteria.map(({ id, label, maxScore, ranges }): PaperCell[] => {
      const points = pointsOf(score, id);
      const ticks = ranges.map((range, at): PaperCell => {
        const earned = points !== undefined && ratingOf(points, maxScore) === at + 1;
        return { text: range && tickBox(earned, range), bold: earned, align: 'left' };
      });
      return [label, ...ticks, String(maxScore), String(points ?? '')];
    });
    const reason = score?.mark ? ` (${scoreMarkName(score.mark, language)})` : '';
    const totals = [
      { text: t('total'), span: 1 + ratings.length },
      { text: String(FULL_SCORE) },
      { text: showScore(score, language) + reason },
    ];
    return {
      type: 'table',
      columns,
      rows: [...rows, totals.map((cell) => ({ ...cell, bold: true, shaded: true }))],
    };
  };
}

/** Words what all the forms share once, and gives the maker of one student's form. */
function formMaker(
  owner: PaperOwner,
  { assessment, schoolClass, head }: ScoredWork,
  rated: boolean,
) {
  const t = scorePaperStrings.in(owner.language);
  const heading = head(t(assessment.kind === 'exam' ? 'examSheet' : 'scale'));
  const signatures = { signers: [teacherSigner(owner)] };
  const tableOf = tableMaker(assessment, rated, owner.language);
  const classFacts = [
    { label: t('class'), value: schoolClass.name },
    { label: t('date'), value: showDay(assessment.date) },
    { label: t('task'), value: assessment.title },
  ];
  const rule: Block[] = rated ? [{ type: 'text', size: 'small', text: t('ratingRule') }] : [];
  const remarks: Block = { type: 'box', label: t('remarks'), text: '', minLines: 3 };

  return ({ pupil, score, topic }: Partial<PupilResult>): Sheet => {
    const facts = [
      { label: t('student'), value: pupil?.fullName ?? DOTTED_LINE },
      { label: t('number'), value: String(pupil?.number ?? DOTTED_LINE) },
      ...classFacts,
      ...(topic ? [{ label: t('ownTopic'), value: topic }] : []),
    ];
    return {
      orientation: 'portrait',
      ...heading,
      blocks: [{ type: 'facts', facts }, tableOf(score), ...rule, remarks],
      signatures,
    };
  };
}

/** One page for each student, or for the one named. A class with no students gets a nameless one. */
export const scoreForms = defineForm({
  params: scoredWorkParams.extend({
    studentId: idField.optional(),
    rated: z.boolean().default(false),
  }),
  build(source, { studentId, rated, ...params }) {
    const { language } = source;
    const work = readScoredWork(source, params);
    const wanted = work.results.filter(({ pupil }) => !studentId || pupil.id === studentId);
    if (studentId && wanted.length === 0) throw missingRecord();

    const formOf = formMaker(source, work, rated);
    return {
      name: work.paperName(scorePaperStrings.in(language)('forms')),
      language,
      sheets: wanted.length > 0 ? wanted.map(formOf) : [formOf({})],
    };
  },
});
