import { StyleSheet, View } from 'react-native';
import { useInk, type Ink } from '../theme/ink';
import { BRAND } from '../theme/palette';
import { RADIUS, usePalette } from '../theme/theme';

type Props = { label: string; /** From 0 to 1. */ share: number; ink?: Ink };

/** A bar that is filled to a share. In gold it suits the navy band. */
export function Meter({ label, share, ink = 'action' }: Props) {
  const palette = usePalette();
  const percent = Math.round(share * 100);
  const track = { backgroundColor: ink === 'gold' ? BRAND.tile : palette.border };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, track]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: useInk(ink) }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.round } });
