import type { DaySpan } from '@divit/domain/dates/days';
import { showScore, type PupilResult } from '@divit/domain/scoring/results';
import { StyleSheet } from 'react-native';
import { GlyphButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { pupilLabel } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { NO_SCORE } from './marks';
import { scoringStrings } from './strings';
import { useParticipationHint } from './useParticipationHint';

type Props = {
  result: PupilResult;
  participationTerm: DaySpan | null;
  /** Left out at the last student. */
  onSkip?: () => void;
  onClose: () => void;
};

/** Whom she is scoring, with the live total. */
export function PadHead({
  result: { pupil, score, topic },
  participationTerm,
  onSkip,
  onClose,
}: Props) {
  const t = useStrings(scoringStrings);
  const hint = useParticipationHint(pupil.id, participationTerm) || topic;
  const total = showScore(score, useLanguage()) || NO_SCORE;
  return (
    <Row gap={4} style={styles.head}>
      <GlyphButton icon="chevron-down" label={t('closePad')} onPress={onClose} />
      <Column gap={0} grow aria-live="polite">
        <Words type="cardTitle" role="heading" aria-level={2} numberOfLines={hint ? 1 : 2}>
          {pupilLabel(pupil)}
        </Words>
        {!!hint && (
          <Words type="small" ink="muted" numberOfLines={1}>
            {hint}
          </Words>
        )}
      </Column>
      <Column gap={0} accessible role="group" aria-label={`${t('total')}: ${total}`}>
        <Words type="title" ink="action" center>
          {total}
        </Words>
        <Words type="caption" ink="muted" center>
          {t('total')}
        </Words>
      </Column>
      <GlyphButton
        icon="skip-forward"
        label={t('nextStudent')}
        disabled={!onSkip}
        onPress={() => onSkip?.()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ head: { marginHorizontal: -12, marginTop: -6 } });
