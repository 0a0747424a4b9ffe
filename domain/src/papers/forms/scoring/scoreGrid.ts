import type { Language } from '../../../i18n/language';
import { countFrom } from '../../../lists';
import type { Assessment } from '../../../records/kinds/assessments';
import { FULL_SCORE, type Criterion } from '../../../records/kinds/criteriaSets';
import { LONGEST_QUESTION_NUMBER } from '../../../scoring/criterionNames';
import { pointsOf, scoreMarkName, showScore, type PupilResult } from '../../../scoring/results';
import { capitals } from '../../../text/text';
import type { Block, PaperCell, PaperColumn, TableBlock } from '../../paper';
import { rosterCells, rosterColumns } from '../../parts';
import type { ScoredWork } from './scoredWork';
import { scorePaperStrings } from './strings';

/** More criteria than this go on in a further table. */
const COLUMNS_PER_TABLE = 20;
/** The points of a landscape page that criteria may share, without and with a topic column. */
const CRITERIA_ROOM = { plain: 520, withTopics: 400 };
const WIDEST_CRITERION = 130;
/** In a column narrower than this, words are turned on their side. */
const NARROWEST_UPRIGHT = 80;
const WIDEST_QUESTION = 26;
/** How much of a heading fits in each point of its column's width. */
const LETTERS_PER_POINT = 2.5;

type Headed = Criterion & { heading: string };

function inEvenRuns<Item>(items: Item[]): Item[][] {
  const runs = Math.ceil(items.length / COLUMNS_PER_TABLE);
  const size = Math.ceil(items.length / runs);
  return countFrom(0, runs - 1).map((run) => items.slice(run * size, (run + 1) * size));
}

/** Labels too long for their columns give way to codes, which a key explains. */
function columnPlan({ kind, criteriaSnapshot: criteria }: Assessment, withTopics: boolean) {
  const numbered =
    kind === 'exam' && criteria.every(({ label }) => label.length <= LONGEST_QUESTION_NUMBER);
  const room = CRITERIA_ROOM[withTopics ? 'withTopics' : 'plain'];
  const share = Math.floor(room / Math.min(criteria.length, COLUMNS_PER_TABLE));
  const width = Math.min(share, kind === 'exam' ? WIDEST_QUESTION : WIDEST_CRITERION);
  const coded = criteria.some(({ label }) => label.length > width * LETTERS_PER_POINT);
  return { width, coded, rotated: !coded && !numbered && width < NARROWEST_UPRIGHT };
}

/** Every student against every criterion, under a row of the maxima. */
export function scoreGrid({ assessment, results }: ScoredWork, language: Language): Block[] {
  const t = scorePaperStrings.in(language);
  const isExam = assessment.kind === 'exam';
  const withTopics = results.some(({ topic }) => topic);
  const { width, coded, rotated } = columnPlan(assessment, withTopics);

  const criteria = assessment.criteriaSnapshot.map((criterion, at) => {
    const code = t(isExam ? 'questionCode' : 'criterionCode', { number: at + 1 });
    return { ...criterion, heading: coded ? code : criterion.label };
  });
  const lead = [
    ...rosterColumns(language),
    ...(withTopics ? [{ heading: t('topic'), weight: 3 }] : []),
  ];
  const maximum = (text: string | number) => ({ text: String(text), bold: true, shaded: true });
  const totalOf = ({ score }: PupilResult): PaperCell => ({
    text:
      isExam && score?.mark
        ? capitals(scoreMarkName(score.mark, language), language)
        : showScore(score, language),
    bold: true,
  });

  const tableOf = (run: Headed[]): TableBlock => ({
    type: 'table',
    dense: true,
    columns: [
      ...lead,
      ...run.map(({ heading }): PaperColumn => ({ heading, width, rotated, align: 'center' })),
      { heading: t(isExam ? 'examScore' : 'totalScore'), width: 48, align: 'center' },
    ],
    rows: [
      [
        { ...maximum(t('maxima')), span: lead.length, align: 'right' },
        ...run.map(({ maxScore }) => maximum(maxScore)),
        maximum(FULL_SCORE),
      ],
      ...results.map((result, index) => [
        ...rosterCells(result.pupil, index),
        ...(withTopics ? [result.topic] : []),
        ...run.map(({ id }) => String(pointsOf(result.score, id) ?? '')),
        totalOf(result),
      ]),
    ],
  });
  const keyOf = (run: Headed[]): Block => ({
    type: 'text',
    size: 'small',
    text: run.map(({ heading, label }) => `${heading}: ${label}`).join('\n'),
  });

  return inEvenRuns(criteria).flatMap((run) => [...(coded ? [keyOf(run)] : []), tableOf(run)]);
}
