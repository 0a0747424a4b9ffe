import { StyleSheet, Text, type TextProps } from 'react-native';
import { useInk, type Ink } from '../theme/ink';
import { TYPE_SCALE, type TypeStep } from '../theme/typeScale';

export const LARGEST_TEXT_SCALE = 2;

type Props = TextProps & { type?: TypeStep; ink?: Ink; center?: boolean; grow?: boolean };

/** All text in the app. */
export function Words({ type = 'body', ink = 'text', center, grow, style, ...rest }: Props) {
  const color = useInk(ink);
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...rest}
      style={[
        steps[type],
        styles.wraps,
        { color },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const steps = StyleSheet.create(TYPE_SCALE);
const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});
