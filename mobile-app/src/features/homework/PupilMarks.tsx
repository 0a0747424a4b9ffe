import type { Pupil } from '@divit/domain/records/kinds/students';
import { StyleSheet } from 'react-native';
import { NumberDisc } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { GRID_TEXT_SCALE, useHomeworkGrid } from './gridContext';
import { GridLine } from './GridLine';
import { MarkCell } from './MarkCell';

export function PupilMarks({ pupil }: { pupil: Pupil }) {
  const { hasDisc } = useHomeworkGrid().widths;
  return (
    <GridLine
      cell={(item) => <MarkCell key={item.id} item={item} pupil={pupil} />}
      lead={
        <>
          {hasDisc ? (
            <NumberDisc number={pupil.number} />
          ) : (
            <Words
              type="caption"
              ink="action"
              maxFontSizeMultiplier={GRID_TEXT_SCALE}
              style={styles.number}
            >
              {pupil.number}
            </Words>
          )}
          <Words
            grow
            type={hasDisc ? 'strong' : 'label'}

            maxFontSizeMultiplier={GRID_TEXT_SCALE}
          >
            {pupil.fullName}
          </Words>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ number: { minWidth: 22, maxWidth: 56, flexShrink: 0 } });
