import type { HomeworkItem } from '@divit/domain/records/kinds/homework';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../../lib/i18n/useStrings';
import { COLUMN_WIDTH, themedStyles, useGutter } from '../../theme/theme';
import { GRID_TEXT_SCALE, GridContext } from './gridContext';
import { GridHeadings, type HeadingActions } from './GridHeadings';
import { gridWidths } from './gridWidths';
import { Pinned } from './Pinned';
import { PupilMarks } from './PupilMarks';
import { RestDoneLine } from './RestDoneLine';
import { useMarking } from './useMarking';

type Props = HeadingActions & {
  items: readonly HomeworkItem[];
  roster: readonly Pupil[];
  /** Follows the last student. */
  footer: ReactNode;
  onScrollRows: ScrollViewProps['onScroll'];
};

// A row has many cells, so fewer than usual are drawn out of sight.
const DRAWN_AHEAD = 120;

const keyOfPupil = ({ id }: Pupil) => id;
const rowOfPupil = ({ item }: { item: Pupil }) => <PupilMarks pupil={item} />;

/** One list of rows inside one sideways scroller, so names, headings and marks cannot drift apart. */
export function HomeworkGrid({ items, roster, footer, onScrollRows, ...headingActions }: Props) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const screen = Math.min(width - left - right, COLUMN_WIDTH.grid);
  const textScale = Math.max(1, Math.min(fontScale, GRID_TEXT_SCALE));

  const marking = useMarking();
  const language = useLanguage();
  const scrolled = useSharedValue(0);
  const followScroll = useAnimatedScrollHandler((event) => scrolled.set(event.contentOffset.x));
  const grid = useMemo(
    () => ({
      items,
      marking,
      language,
      scrolled,
      widths: gridWidths(screen, items.length, textScale),
    }),
    [items, marking, language, scrolled, screen, textScale],
  );

  const scroller = useRef<Animated.ScrollView>(null);
  const columnsLaidOut = useRef(items.length);
  function showNewColumn() {
    if (items.length > columnsLaidOut.current) scroller.current?.scrollToEnd();
    columnsLaidOut.current = items.length;
  }

  return (
    <View style={[styles.grid, { marginHorizontal: -useGutter(), paddingBottom: bottom }]}>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={followScroll}
        onContentSizeChange={showNewColumn}
      >
        <View style={{ width: grid.widths.whole }}>
          <GridContext value={grid}>
            <GridHeadings {...headingActions} />
            <View style={styles.rows}>
              <FlashList
                data={roster}
                drawDistance={DRAWN_AHEAD}
                keyExtractor={keyOfPupil}
                renderItem={rowOfPupil}
                onScroll={onScrollRows}
                ListFooterComponent={
                  <Pinned width={screen} style={styles.footer}>
                    {footer}
                  </Pinned>
                }
              />
            </View>
            <RestDoneLine roster={roster} />
          </GridContext>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flex: 1, backgroundColor: palette.info.fill },
  rows: { flex: 1, backgroundColor: palette.page },
  footer: { gap: 8, padding: 12, borderTopWidth: 1, borderColor: palette.border },
}));
