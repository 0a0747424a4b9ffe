import { StyleSheet, View } from 'react-native';
import { BRAND, type Tone } from '../theme/palette';
import { RADIUS } from '../theme/theme';
import { useToneStyle } from './Card';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Layout';
import { Words } from './Words';

const LARGEST_COUNT = 99;

export function Badge({
  text,
  tone = 'info',
  icon,
}: {
  text: string;
  tone?: Tone;
  icon?: GlyphName;
}) {
  return (
    <Row gap={4} style={[styles.badge, useToneStyle(tone)]}>
      {icon && <Glyph name={icon} ink={tone} size={13} />}
      <Words type="label" ink={tone}>
        {text}
      </Words>
    </Row>
  );
}

/** The red count of what is unread. Nothing at zero. */
export function UnreadCount({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Words type="label" ink="onNavy" center numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: RADIUS.round,
    backgroundColor: BRAND.unread,
  },
});
