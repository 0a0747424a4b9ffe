import type { Pupil } from '@divit/domain/records/kinds/students';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { NumberDisc } from '../../components/PupilLine';
import { SplitCard } from '../../components/SplitCard';
import { Words } from '../../components/Words';

type Props = {
  pupil: Pupil;
  /** Tells a screen reader what a tap does. */
  hint?: string;
  onPress: () => void;
  /** Figures at the end of the card. */
  trailing?: ReactNode;
  /** Further buttons, at the end of the card. */
  beside?: ReactNode;
  children: ReactNode;
};

/** A student's row, the same in every section. */
export function PupilCard({ pupil, hint, onPress, trailing, beside, children }: Props) {
  return (
    <SplitCard dense accessibilityHint={hint} onPress={onPress} beside={beside}>
      <NumberDisc number={pupil.number} />
      <Column gap={0} grow style={styles.lines}>
        <Words type="strong" ink={pupil.active ? 'text' : 'muted'} style={styles.name}>
          {pupil.fullName}
        </Words>
        {children}
      </Column>
      {trailing}
    </SplitCard>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'flex-start' },
  name: { alignSelf: 'stretch' },
});
