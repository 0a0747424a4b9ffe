import type { ExamFindings, Success } from '../../../exams/analysis';
import { TURKISH_PASS_MARK } from '../../../exams/gradeBands';
import { bandName, examStrings, measuresFor, questionNames } from '../../../exams/wording';
import type { Language } from '../../../i18n/language';
import { showNumber, showPercent } from '../../../text/numbers';
import type { Bar, Block } from '../../paper';
import { orDots } from '../../parts';
import { analysisPaperStrings as strings } from './strings';

const percentOrBlank = (percent: number | null, language: Language) =>
  percent === null ? '' : showPercent(percent, language);

function barOf(label: string, percent: number | null, language: Language): Bar {
  return { label, share: (percent ?? 0) / 100, value: percentOrBlank(percent, language) };
}

/** With nobody scored, every figure is left for the pen. */
export function summaryBlocks(findings: ExamFindings, language: Language): Block[] {
  const t = strings.in(language);
  const { sitters, absent, cheated, unscored, passMark } = findings;
  const begun = sitters + absent + cheated > 0;
  const figures = [
    ...(['sitters', 'absent', 'mean', 'median', 'highest', 'lowest'] as const),
    ...(begun && cheated + unscored > 0 ? (['cheated', 'unscored'] as const) : []),
  ];
  const facts = [
    { label: t('classSize'), value: String(sitters + absent + cheated + unscored) },
    { label: t('passRate', { passMark }), value: percentOrBlank(findings.passPercent, language) },
    ...figures.map((figure) => {
      const value = begun ? findings[figure] : null;
      return { label: t(figure), value: value === null ? '' : showNumber(value, language) };
    }),
  ];
  const bars = findings.bands.map((band) => {
    const bar = barOf(bandName(band, language), band.percent, language);
    return { ...bar, value: bar.value && `${band.count} (${bar.value})` };
  });
  const reason = passMark === TURKISH_PASS_MARK ? ` ${t('turkishPassMark')}` : '';
  return [
    { type: 'heading', text: t('summary') },
    { type: 'facts', perRow: 2, facts },
    { type: 'text', size: 'small', text: t('passRule', { passMark }) + reason },
    { type: 'heading', text: t('bands') },
    { type: 'bars', bars },
  ];
}

export function keyBlocks({ byQuestion }: ExamFindings, language: Language): Block[] {
  const t = strings.in(language);
  return [
    { type: 'heading', text: t('key') },
    {
      type: 'table',
      dense: true,
      columns: [
        { heading: t('question'), width: 64, align: 'center' },
        { heading: t('outcomes') },
        { heading: t('points'), width: 48, align: 'center' },
        { heading: t('success'), width: 56, align: 'center' },
      ],
      rows: byQuestion.flatMap(({ questions, outcome, percent }) =>
        questions.map(({ label, maxScore }) => [
          label,
          orDots(outcome),
          String(maxScore),
          percentOrBlank(percent, language),
        ]),
      ),
    },
  ];
}

export function successBlocks({ byQuestion, byOutcome }: ExamFindings, language: Language) {
  const t = strings.in(language);
  const rule = examStrings.in(language);
  const chart = (heading: string, note: string, bars: Bar[]): Block[] =>
    bars.length === 0
      ? []
      : [
          { type: 'heading', text: heading },
          { type: 'bars', bars },
          { type: 'text', size: 'small', text: note },
        ];
  return [
    ...chart(
      t('byQuestion'),
      rule('questionRule'),
      byQuestion.map((one) => barOf(questionNames(one, language), one.percent, language)),
    ),
    ...chart(
      t('byOutcome'),
      rule('outcomeRule'),
      byOutcome.map(({ outcome, percent }) => barOf(outcome, percent, language)),
    ),
  ];
}

export function measureBlocks(
  written: string,
  findings: ExamFindings,
  language: Language,
): Block[] {
  const t = strings.in(language);
  if (findings.sitters === 0) {
    return [{ type: 'box', label: t('measures'), text: written, minLines: 6 }];
  }
  const rowOf = (weak: Success) => [
    weak.outcome || questionNames(weak, language),
    weak.questions.map(({ label }) => label).join(', '),
    percentOrBlank(weak.percent, language),
  ];
  return [
    { type: 'heading', text: t('measures') },
    findings.reteach.length === 0
      ? { type: 'text', text: t('nothingWeak') }
      : {
          type: 'table',
          columns: [
            { heading: t('reteach') },
            { heading: t('question'), width: 64, align: 'center' },
            { heading: t('success'), width: 56, align: 'center' },
          ],
          rows: findings.reteach.map(rowOf),
        },
    { type: 'list', numbered: true, items: measuresFor(written, findings, language) },
  ];
}
