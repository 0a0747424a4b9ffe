import { countMarks } from '@divit/domain/homework/tally';
import type { HomeworkItem } from '@divit/domain/records/kinds/homework';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import { GRID_TEXT_SCALE, useHomeworkGrid } from './gridContext';
import { GridLine } from './GridLine';
import { homeworkStrings } from './strings';

type Props = { roster: readonly Pupil[] };

function RestDoneButton({ item, roster }: Props & { item: HomeworkItem }) {
  const styles = useStyles();
  const t = useStrings(homeworkStrings);
  const { widths, marking } = useHomeworkGrid();
  const left = useRecords((records) => countMarks(records, [item], roster).notChecked);
  return (
    <Tappable
      label={t('restDoneFor', { title: item.title, left })}
      disabled={left === 0}
      onPress={() => marking.finishColumn(item)}
      style={[styles.cell, { width: widths.column }]}
    >
      <Row gap={4} grow style={[styles.button, left > 0 && styles.ready]}>
        <Glyph name="check-circle" ink={left > 0 ? 'onAction' : 'muted'} size={16} />
        {left > 0 && (
          <Words type="label" ink="onAction" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
            {left}
          </Words>
        )}
      </Row>
    </Tappable>
  );
}

/** Under her thumb, a button for each column with how many are still unchecked in it. */
export function RestDoneLine({ roster }: Props) {
  const t = useStrings(homeworkStrings);
  return (
    <GridLine
      tinted
      cell={(item) => <RestDoneButton key={item.id} item={item} roster={roster} />}
      lead={
        <Words type="label" ink="muted" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
          {t('restDone')}
        </Words>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { paddingHorizontal: 3, paddingVertical: 4 },
  button: { justifyContent: 'center', borderRadius: RADIUS.control },
  ready: { backgroundColor: palette.action },
}));
