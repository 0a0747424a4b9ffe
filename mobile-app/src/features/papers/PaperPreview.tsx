import { previewWidthOf, renderHtml } from '@divit/domain/papers/html/renderHtml';
import type { Paper } from '@divit/domain/papers/paper';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { RADIUS, themedStyles } from '../../theme/theme';
import { paperStrings } from './strings';

/** The paper's pages as they will print. It fills the room that it is given, and scrolls itself. */
export function PaperPreview({ paper }: { paper: Paper }) {
  const { PaperView } = useServices();
  const t = useStrings(paperStrings);
  const html = useMemo(() => renderHtml(paper), [paper]);
  return (
    <View style={useStyles().desk}>
      <PaperView
        html={html}
        width={previewWidthOf(paper)}
        label={t('previewOf', { name: paper.name })}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  desk: {
    flex: 1,
    minHeight: 96,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.border,
  },
}));
