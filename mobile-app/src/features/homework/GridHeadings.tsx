import type { HomeworkItem } from '@divit/domain/records/kinds/homework';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { GRID_TEXT_SCALE, useHomeworkGrid } from './gridContext';
import { GridLine } from './GridLine';
import { homeworkStrings } from './strings';

export type HeadingActions = { onAdd: () => void; onEdit: (item: HomeworkItem) => void };

export function GridHeadings({ onAdd, onEdit }: HeadingActions) {
  const t = useStrings(homeworkStrings);
  const { column, roomy } = useHomeworkGrid().widths;
  return (
    <GridLine
      tinted
      lead={
        <Tappable label={t('add')} onPress={onAdd} style={styles.add}>
          <Glyph name="plus-circle" ink="action" />
          <Words type="label" ink="action" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
            {t('add')}
          </Words>
        </Tappable>
      }
      cell={(item) => (
        <Tappable
          key={item.id}
          label={t('editNamed', { title: item.title })}
          onPress={() => onEdit(item)}
          style={[styles.heading, { width: column }]}
        >
          <Words
            center
            type={roomy ? 'label' : 'caption'}
            numberOfLines={roomy ? 2 : 3}
            maxFontSizeMultiplier={GRID_TEXT_SCALE}
            style={styles.title}
          >
            {item.title}
          </Words>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  add: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  heading: { justifyContent: 'center', paddingHorizontal: 3 },
  title: { flexShrink: 0 },
});
