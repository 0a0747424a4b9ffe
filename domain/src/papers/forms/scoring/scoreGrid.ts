import type { Language } from '../../../i18n/language';
import { countFrom } from '../../../lists';
import type { Assessment } from '../../../records/kinds/assessments';
import { FULL_SCORE, type Criterion } from '../../../records/kinds/criteriaSets';
import { LONGEST_QUESTION_NUMBER } from '../../../scoring/criterionNames';
import { pointsOf, scoreMarkName, showScore, type PupilResult } from '../../../scoring/results';
import { capitals } from '../../../text/text';
import type { Block, PaperCell, PaperColumn, Sheet, TableBlock } from '../../paper';
import { rosterCells, rosterColumns } from '../../parts';
import type { ScoredWork } from './scoredWork';
import { scorePaperStrings } from './strings';

/** More criteria than this go on in a further table. */
const COLUMNS_PER_TABLE = 20;
/** The points of a page that criteria may share, of which a column of topics takes its own. */
const CRITERIA_ROOM = { landscape: 520, portrait: 264 };
const TOPICS_ROOM = 120;
const MOST_ACROSS_PORTRAIT = 12;
const TOTAL_WIDTH = { upright: 48, rotated: 28 };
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

const hasTopics = ({ results }: ScoredWork) => results.some(({ topic }) => topic);

export const fitsPortrait = (work: ScoredWork): boolean =>
  work.assessment.criteriaSnapshot.length <= MOST_ACROSS_PORTRAIT && !hasTopics(work);

/** Labels too long for their columns give way to codes, which a key explains. */
function columnPlan({ kind, criteriaSnapshot: criteria }: Assessment, room: number) {
  const numbered =
    kind === 'exam' && criteria.every(({ label }) => label.length <= LONGEST_QUESTION_NUMBER);
  const share = Math.floor(room / Math.min(criteria.length, COLUMNS_PER_TABLE));
  const width = Math.min(share, kind === 'exam' ? WIDEST_QUESTION : WIDEST_CRITERION);
  const coded = criteria.some(({ label }) => label.length > width * LETTERS_PER_POINT);
  return { width, coded, rotated: !coded && !numbered && width < NARROWEST_UPRIGHT };
}

/** Every student against every criterion, under a row of the maxima. */
export function scoreGrid(
  work: ScoredWork,
  orientation: Sheet['orientation'],
  language: Language,
): Block[] {
  const { assessment, results } = work;
  const t = scorePaperStrings.in(language);
  const isExam = assessment.kind === 'exam';
  const withTopics = hasTopics(work);
  const room = CRITERIA_ROOM[orientation] - (withTopics ? TOPICS_ROOM : 0);
  const { width, coded, rotated } = columnPlan(assessment, room);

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
    dense: !fitsPortrait(work),
    columns: [
      ...lead,
      ...run.map(({ heading }): PaperColumn => ({ heading, width, rotated, align: 'center' })),
      {
        heading: t(isExam ? 'examScore' : 'totalScore'),
        width: TOTAL_WIDTH[rotated ? 'rotated' : 'upright'],
        rotated,
        align: 'center',
      },
    ],
    underHeadings: [
      { ...maximum(t('maxima')), span: lead.length, align: 'right' },
      ...run.map(({ maxScore }) => maximum(maxScore)),
      maximum(FULL_SCORE),
    ],
    rows: results.map((result, index) => [
      ...rosterCells(result.pupil, index),
      ...(withTopics ? [result.topic] : []),
      ...run.map(({ id }) => String(pointsOf(result.score, id) ?? '')),
      totalOf(result),
    ]),
  });
  const keyOf = (run: Headed[]): Block => ({
    type: 'text',
    size: 'small',
    text: run.map(({ heading, label }) => `${heading}: ${label}`).join('\n'),
  });

  return inEvenRuns(criteria).flatMap((run) => [...(coded ? [keyOf(run)] : []), tableOf(run)]);
}
