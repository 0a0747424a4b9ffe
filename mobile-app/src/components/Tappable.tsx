import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../theme/theme';

export type TappableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => unknown;
  /** What a screen reader says, when the text inside is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Whatever can be tapped: it has a role, fits a thumb and shows that it is pressed. */
export function Tappable({ label, style, disabled, onPress, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
