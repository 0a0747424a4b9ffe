import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & { gap?: number; grow?: boolean; ref?: Ref<View> };

export function Column({ gap = 12, grow, style, ...rest }: Props) {
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

type RowProps = Props & { wrap?: boolean; spread?: boolean; top?: boolean };

export function Row({ gap = 8, grow, wrap, spread, top, style, ...rest }: RowProps) {
  const options = [
    grow && styles.grow,
    wrap && styles.wrap,
    spread && styles.spread,
    top && styles.top,
  ];
  return <View {...rest} style={[styles.row, { rowGap: gap, columnGap: gap }, options, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
