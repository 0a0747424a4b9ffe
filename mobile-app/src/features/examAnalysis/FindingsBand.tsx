import type { ExamFindings } from '@divit/domain/exams/analysis';
import { showNumber, showPercent } from '@divit/domain/text/numbers';
import { InsetFigures, SummaryBand } from '../../components/Figures';
import { Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { findingsStrings } from './strings';

const OF_TOTALS = ['mean', 'median', 'highest', 'lowest'] as const;
const HEAD_COUNTS = ['sitters', 'absent', 'cheated', 'unscored'] as const;

/** The headline figures of an exam that at least one student has sat. */
export function FindingsBand({ findings }: { findings: ExamFindings }) {
  const t = useStrings(findingsStrings);
  const language = useLanguage();
  const passPercent = findings.passPercent ?? 0;
  const passRate = t('passRate', { passMark: findings.passMark });
  return (
    <>
      <SummaryBand
        figures={OF_TOTALS.map((name) => ({
          label: t(name),
          value: showNumber(findings[name] ?? 0, language),
        }))}
      >
        <Row>
          <Words type="strong" ink="onNavyMuted" grow>
            {passRate}
          </Words>
          <Words type="title" ink="gold">
            {showPercent(passPercent, language)}
          </Words>
        </Row>
        <Meter ink="gold" label={passRate} share={passPercent / 100} />
      </SummaryBand>
      <InsetFigures
        figures={HEAD_COUNTS.map((name) => ({ label: t(name), value: findings[name] }))}
      />
    </>
  );
}
