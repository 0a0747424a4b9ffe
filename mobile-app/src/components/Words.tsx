import { createContext, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useInk, type Ink } from '../theme/ink';
import { TYPE_SCALE, type TypeStep } from '../theme/typeScale';

export const LARGEST_TEXT_SCALE = 2;
/** For heads, footers and toasts, which do not scroll and must leave room for what does. */
export const FIXED_TEXT_SCALE = 1.4;

/** How far the text inside it may follow the phone's text size. */
export const TextCap = createContext(LARGEST_TEXT_SCALE);

type Props = TextProps & { type?: TypeStep; ink?: Ink; center?: boolean; grow?: boolean };

/** All text in the app. */
export function Words({ type = 'body', ink = 'text', center, grow, style, ...rest }: Props) {
  const color = useInk(ink);
  return (
    <Text
      maxFontSizeMultiplier={use(TextCap)}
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
