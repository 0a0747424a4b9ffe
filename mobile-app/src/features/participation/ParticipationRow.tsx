import type { Day } from '@divit/domain/dates/days';
import { participationTotals, showPlusMinus } from '@divit/domain/participation/totals';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { ClassTerm } from '../../components/ClassTermPills';
import { pupilLabel, PupilLine } from '../../components/PupilLine';
import { Tappable } from '../../components/Tappable';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { SignButtons } from './SignButtons';
import { participationStrings } from './strings';

type Props = { pupil: Pupil; today: Day; chosen: ClassTerm; onCorrect: () => void };

export function ParticipationRow({ pupil, today, chosen, onCorrect }: Props) {
  const t = useStrings(participationStrings);
  const inTerm = useRecords((records) =>
    showPlusMinus(participationTotals(records, pupil.id, chosen.span)),
  );
  const totals = `${chosen.nameOf(chosen.term)}: ${inTerm}`;
  return (
    <Card style={styles.row}>
      <Tappable
        label={t('correctNamed', { name: pupilLabel(pupil), totals })}
        onPress={onCorrect}
        style={styles.name}
      >
        <PupilLine pupil={pupil} hint={inTerm} />
      </Tappable>
      <SignButtons pupil={pupil} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  name: { flex: 1, justifyContent: 'center' },
});
