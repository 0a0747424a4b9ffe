import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { firstOpenSpot, type ScoreSpot } from '@divit/domain/scoring/entry';
import { progressOf, type PupilResult } from '@divit/domain/scoring/results';
import { Button, GlyphButton } from '../../components/Button';
import { Row, Column } from '../../components/Layout';
import { useStrings } from '../../lib/i18n/useStrings';
import { useIsWide } from '../../theme/theme';
import { openExamFindings, openScoreSheet } from './links';
import { scoringStrings } from './strings';

type Props = {
  assessment: Assessment;
  results: readonly PupilResult[];
  onOpen: (spot: ScoreSpot) => void;
};

/** Under her thumb while the pad is closed: go on scoring, or print once everyone is done. */
export function NextSteps({ assessment, results, onOpen }: Props) {
  const t = useStrings(scoringStrings);
  const spot = firstOpenSpot(results, assessment.criteriaSnapshot);
  const begun = progressOf(results).done > 0;
  const AnalysisButton = useIsWide() || !spot ? Button : GlyphButton;
  return (
    <Row wrap={!spot}>
      {spot ? (
        <Column grow>
          <Button label={t(begun ? 'resume' : 'start')} onPress={() => onOpen(spot)} />
        </Column>
      ) : (
        <Button grow label={t('classSheet')} onPress={() => openScoreSheet(assessment)} />
      )}
      {assessment.kind === 'exam' && begun && (
        <AnalysisButton
          grow={!spot}
          look="secondary"
          icon="bar-chart-2"
          label={t('analysis')}
          onPress={() => openExamFindings(assessment)}
        />
      )}
    </Row>
  );
}
