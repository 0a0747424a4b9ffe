import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Glyph } from '../../components/Glyph';
import { RADIUS, TOUCH, usePalette } from '../../theme/theme';
import { dragBy, stepAside, type Drag } from './dragging';

const STEP_ASIDE = { duration: 140 };

type Props = {
  keys: readonly string[];
  onMove: (from: number, to: number) => void;
  row: (index: number) => ReactNode;
};

type RowProps = Props & {
  rowKey: string;
  index: number;
  drag: SharedValue<Drag | null>;
  heights: SharedValue<Record<string, number>>;
};

function DragRow({ keys, rowKey, index, drag, heights, onMove, row }: RowProps) {
  const { actionTint } = usePalette();

  // It starts at the first point of movement, before the scrolling screen can claim the touch.
  const pan = Gesture.Pan()
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      const inOrder = keys.map((key) => heights.get()[key] ?? 0);
      drag.set(dragBy(inOrder, index, translationY));
    })
    .onEnd((_, finished) => {
      const to = drag.get()?.to ?? index;
      if (finished && to !== index) scheduleOnRN(onMove, index, to);
      else drag.set(null);
    });

  const motion = useAnimatedStyle(() => {
    const now = drag.get();
    const held = now?.from === index;
    const aside = now && !held ? withTiming(stepAside(now, index), STEP_ASIDE) : 0;
    return {
      zIndex: held ? 1 : 0,
      backgroundColor: held ? actionTint : 'transparent',
      transform: [{ translateY: held ? now.offset : aside }],
    };
  });

  function noteHeight({ nativeEvent }: LayoutChangeEvent) {
    const { height } = nativeEvent.layout;
    // `modify` runs on the UI thread, so rows that are laid out together lose none of their notes.
    heights.modify((known) => {
      'worklet';
      return { ...known, [rowKey]: height };
    });
  }

  return (
    <Animated.View onLayout={noteHeight} style={[styles.row, motion]}>
      <GestureDetector gesture={pan}>
        <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
          <Glyph name="menu" />
        </View>
      </GestureDetector>
      {row(index)}
    </Animated.View>
  );
}

/** Rows that are reordered by their handles. Screen readers need another way, given in `row`. */
export function DragList(props: Props) {
  const drag = useSharedValue<Drag | null>(null);
  const heights = useSharedValue<Record<string, number>>({});

  // A dropped row is held where it is until the new order is drawn, or it would jump back first.
  const order = props.keys.join();
  useLayoutEffect(() => drag.set(null), [drag, order]);

  return (
    <View style={styles.list}>
      {props.keys.map((key, index) => (
        <DragRow {...props} key={key} rowKey={key} index={index} drag={drag} heights={heights} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The handles and menus reach into the gutters, which leaves the labels more room.
  list: { marginHorizontal: -16 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  handle: { width: TOUCH, height: TOUCH + 2, alignItems: 'center', justifyContent: 'center' },
});
