import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useHomeworkGrid } from './gridContext';

type Props = { width: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Stays at the left edge while the columns pass beneath it. */
export function Pinned({ width, style, children }: Props) {
  const { scrolled } = useHomeworkGrid();
  const held = useAnimatedStyle(() => ({ transform: [{ translateX: scrolled.get() }] }));
  return <Animated.View style={[styles.above, { width }, style, held]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ above: { zIndex: 1 } });
