import { StyleSheet, View } from 'react-native';
import { BRAND } from '../../theme/palette';
import { RADIUS } from '../../theme/theme';

/** Large translucent circles, cropped by the edges of whatever holds them. */
export function Circles() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.crop]}>
      <View style={[styles.circle, styles.sky]} />
      <View style={[styles.circle, styles.teal]} />
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.round },
  sky: { width: 340, top: -130, right: -120, backgroundColor: BRAND.sky, opacity: 0.28 },
  teal: { width: 300, bottom: -150, left: -130, backgroundColor: BRAND.teal, opacity: 0.14 },
});
