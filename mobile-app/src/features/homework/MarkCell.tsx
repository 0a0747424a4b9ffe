import { markName } from '@divit/domain/homework/markNames';
import { markOf } from '@divit/domain/homework/marks';
import type { HomeworkItem } from '@divit/domain/records/kinds/homework';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { View } from 'react-native';
import { useToneStyle } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { pupilLabel } from '../../components/PupilLine';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { RADIUS, themedStyles, TOUCH } from '../../theme/theme';
import { GRID_TEXT_SCALE, useHomeworkGrid } from './gridContext';
import { MARK_LOOKS } from './markLooks';

/** Follows its own mark, so that a tap redraws no other cell. */
export function MarkCell({ item, pupil }: { item: HomeworkItem; pupil: Pupil }) {
  const styles = useStyles();
  const { widths, marking, language } = useHomeworkGrid();
  const status = useRecords((records) => markOf(records, item.id, pupil.id));
  const name = markName(status, language);
  const { icon, tone } = MARK_LOOKS[status];
  const toned = useToneStyle(tone);
  const checked = status !== 'notChecked';

  return (
    <Tappable
      label={`${pupilLabel(pupil)}, ${item.title}: ${name}`}
      onPress={() => marking.cycle(item.id, pupil.id)}
      onLongPress={() => void marking.markMissing(item.id, pupil)}
      style={[styles.cell, { width: widths.column }]}
    >
      <View style={[styles.mark, widths.roomy && styles.inOneLine, checked && toned]}>
        <Glyph name={icon} ink={tone} size={checked ? 16 : 13} />
        {checked && (
          <Words
            type={widths.roomy ? 'label' : 'caption'}
            ink={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
          >
            {name}
          </Words>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { padding: 3, userSelect: 'none' },
  // Tall enough for the word at its largest, so that a tap never moves the rows below.
  mark: {
    flexGrow: 1,
    minHeight: TOUCH - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  inOneLine: { flexDirection: 'row', gap: 6 },
}));
