import type { HomeworkItem } from '@divit/domain/records/kinds/homework';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/theme';
import { useHomeworkGrid } from './gridContext';
import { Pinned } from './Pinned';

type Props = {
  /** Pinned in the column of names. */
  lead: ReactNode;
  cell: (item: HomeworkItem) => ReactElement;
  /** For the lines above and below the students. */
  tinted?: boolean;
};

export function GridLine({ lead, cell, tinted }: Props) {
  const styles = useStyles();
  const { items, widths } = useHomeworkGrid();
  const ground = tinted ? styles.tinted : styles.plain;
  return (
    <View style={[styles.line, ground]}>
      <Pinned width={widths.names} style={[styles.lead, ground]}>
        {lead}
      </Pinned>
      {items.map(cell)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.border },
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: 4,
    borderRightWidth: 1,
    borderColor: palette.border,
  },
  plain: { backgroundColor: palette.card },
  tinted: { backgroundColor: palette.info.fill },
}));
