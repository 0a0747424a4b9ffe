import type { DaySpan } from '@divit/domain/dates/days';
import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { sameValue } from '@divit/domain/records/sameValue';
import { criterionCaption } from '@divit/domain/scoring/criterionNames';
import { openingSpot, type ScoreSpot } from '@divit/domain/scoring/entry';
import { pointsOf, scoreMarkName, type PupilResult } from '@divit/domain/scoring/results';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { pupilLabel, PupilLine } from '../../components/PupilLine';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import { NO_SCORE, SCORE_MARK_LOOKS } from './marks';
import { ScoreCell } from './ScoreCell';
import { scoringStrings } from './strings';
import { useParticipationHint } from './useParticipationHint';

const CELLS_PER_LINE = 10;

type Props = PupilResult & {
  assessment: Assessment;
  participationTerm: DaySpan | null;
  active: boolean;
  onOpen: (spot: ScoreSpot) => void;
};

function PlainResultRow({
  pupil,
  score,
  topic,
  assessment,
  participationTerm,
  active,
  onOpen,
}: Props) {
  const t = useStrings(scoringStrings);
  const language = useLanguage();
  const styles = useStyles();
  const hint = useParticipationHint(pupil.id, participationTerm) || topic;
  const { kind, criteriaSnapshot: criteria } = assessment;
  const { total = null, mark = null } = score ?? {};
  const figure = total === null ? t('notScored') : t('totalIs', { total });
  const standing = mark ? scoreMarkName(mark, language) : figure;

  // The button lies behind the figures, so a screen reader hears one sentence and not twenty numbers.
  return (
    <View style={styles.pressedTint}>
      <Tappable
        label={[pupilLabel(pupil), standing, hint].filter(Boolean).join(', ')}
        onPress={() => onOpen(openingSpot({ pupil, score }, criteria))}
        style={[StyleSheet.absoluteFill, styles.card, active && styles.active]}
      />
      <View aria-hidden style={styles.content}>
        <PupilLine
          pupil={pupil}
          hint={hint}
          badge={mark && <Badge {...SCORE_MARK_LOOKS[mark]} text={standing} />}
        >
          {!mark && (
            <Words type="title" ink={total === null ? 'muted' : 'action'} style={styles.total}>
              {total ?? NO_SCORE}
            </Words>
          )}
        </PupilLine>
        {total !== null && (
          <Row gap={0} wrap style={styles.cells}>
            {criteria.map((criterion, index) => (
              <View
                key={criterion.id}
                style={[styles.cell, criteria.length < CELLS_PER_LINE && styles.spread]}
              >
                <ScoreCell
                  caption={criterionCaption(kind, criterion, index)}
                  points={pointsOf(score, criterion.id)}
                />
              </View>
            ))}
          </Row>
        )}
      </View>
    </View>
  );
}

/** A keystroke redraws only the row of the student whom it scores. */
export const ResultRow = memo(PlainResultRow, sameValue);

const useStyles = themedStyles((palette) => ({
  pressedTint: { borderRadius: RADIUS.card, backgroundColor: palette.info.border },
  card: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: { gap: 6, padding: 9, pointerEvents: 'none' },
  active: { borderColor: palette.action, backgroundColor: palette.info.fill },
  total: { flexShrink: 0, paddingHorizontal: 4 },
  cells: { paddingTop: 2, borderRadius: RADIUS.control, backgroundColor: palette.inset },
  cell: { width: `${100 / CELLS_PER_LINE}%` },
  spread: { flexGrow: 1 },
}));
