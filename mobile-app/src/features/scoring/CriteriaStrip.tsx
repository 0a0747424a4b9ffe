import type { Assessment } from '@divit/domain/records/kinds/assessments';
import type { Criterion } from '@divit/domain/records/kinds/criteriaSets';
import type { Score } from '@divit/domain/records/kinds/scores';
import { criterionCaption, criterionName } from '@divit/domain/scoring/criterionNames';
import { pointsOf } from '@divit/domain/scoring/results';
import { memo, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles, TOUCH } from '../../theme/theme';
import { criteriaStrings } from '../criteria/strings';
import { ScoreCell } from './ScoreCell';
import { scoringStrings } from './strings';

const GAP = 4;
const CELLS_KEPT_BEHIND = 3;

type Props = {
  assessment: Assessment;
  score: Score | undefined;
  at: number;
  onChoose: (at: number) => void;
};

type CellProps = Pick<Assessment, 'kind'> &
  Pick<Props, 'onChoose'> & {
    criterion: Criterion;
    index: number;
    points: number | undefined;
    active: boolean;
  };

const StripCell = memo(function StripCell(props: CellProps) {
  const { kind, criterion, index, points, active, onChoose } = props;
  const t = useStrings(scoringStrings);
  const styles = useStyles();
  const caption = criterionCaption(kind, criterion, index);
  const name = criterionName(kind, criterion, useLanguage());
  return (
    <Tappable
      role="radio"
      aria-checked={active}
      label={`${caption}: ${points ?? t('blank')}, ${name}`}
      onPress={() => onChoose(index)}
      style={[styles.cell, styles.fills, active && styles.active]}
    >
      <ScoreCell caption={caption} points={points} active={active} />
    </Tappable>
  );
});

/** One student's points. Tapping one goes to its criterion. */
export function CriteriaStrip({
  assessment: { kind, criteriaSnapshot },
  score,
  at,
  onChoose,
}: Props) {
  const label = useStrings(criteriaStrings)('criteria');
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    scroller.current?.scrollTo({
      x: Math.max(0, at - CELLS_KEPT_BEHIND) * (TOUCH + GAP),
      animated: false,
    });
  }, [at]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.fills}
    >
      <Row gap={GAP} role="radiogroup" aria-label={label} style={styles.fills}>
        {criteriaSnapshot.map((criterion, index) => (
          <StripCell
            key={criterion.id}
            kind={kind}
            criterion={criterion}
            index={index}
            points={pointsOf(score, criterion.id)}
            active={index === at}
            onChoose={onChoose}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  fills: { flexGrow: 1 },
  cell: {
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.inset,
    backgroundColor: palette.inset,
  },
  active: { borderColor: palette.action, backgroundColor: palette.actionTint },
}));
