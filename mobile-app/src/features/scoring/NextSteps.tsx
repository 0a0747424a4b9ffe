import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { firstOpenSpot, type ScoreSpot } from '@divit/domain/scoring/entry';
import { progressOf, type PupilResult } from '@divit/domain/scoring/results';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useStrings } from '../../lib/i18n/useStrings';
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
  return (
    <Row wrap>
      {assessment.kind === 'exam' && begun && (
        <Button
          grow
          look="secondary"
          icon="bar-chart-2"
          label={t('analysis')}
          onPress={() => openExamFindings(assessment)}
        />
      )}
      {spot ? (
        <Button grow label={t(begun ? 'resume' : 'start')} onPress={() => onOpen(spot)} />
      ) : (
        <Button grow label={t('classSheet')} onPress={() => openScoreSheet(assessment)} />
      )}
    </Row>
  );
}
