import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/palette';
import { RADIUS, themedStyles, usePalette } from '../theme/theme';
import { Tappable } from './Tappable';

type Props = {
  children: ReactNode;
  tone?: Tone;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => unknown;
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function useToneStyle(tone: Tone | undefined) {
  const palette = usePalette();
  return tone && { backgroundColor: palette[tone].fill, borderColor: palette[tone].border };
}

export function Card({ children, tone, onPress, label, style }: Props) {
  const look = [useStyles().card, useToneStyle(tone), style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable label={label} onPress={onPress} style={look}>
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: 8,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
