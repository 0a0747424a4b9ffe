import type { Pupil } from '@divit/domain/records/kinds/students';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { NumberDisc, pupilLabel } from '../../components/PupilLine';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';

type Props = {
  pupil: Pupil;
  /** What a screen reader says after her name, in place of the lines below it. */
  spoken: string;
  onPress: () => void;
  /** A second button, at the end of the card. */
  beside: ReactNode;
  children: ReactNode;
};

export function PupilCard({ pupil, spoken, onPress, beside, children }: Props) {
  return (
    <Card style={styles.card}>
      <Tappable
        label={pupilLabel(pupil)}
        accessibilityHint={spoken}
        onPress={onPress}
        style={styles.main}
      >
        <NumberDisc number={pupil.number} />
        <Column gap={0} grow style={styles.lines}>
          <Words type="strong" ink={pupil.active ? 'text' : 'muted'}>
            {pupil.fullName}
          </Words>
          {children}
        </Column>
      </Tappable>
      {beside}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 8 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 4,
  },
  lines: { alignItems: 'flex-start' },
});
