import { StyleSheet, View } from 'react-native';
import { useFittingScale } from '../hooks/useTextRoom';
import type { Tone } from '../theme/palette';
import { RADIUS } from '../theme/theme';
import { useToneStyle } from './Card';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words, LARGEST_TEXT_SCALE } from './Words';

export const TONE_GLYPHS: Record<Tone, GlyphName> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  info: 'info',
  neutral: 'info',
};

type Props = {
  text: string;
  tone?: Tone;
  icon?: GlyphName;
  /** For a strip that does not scroll away, and so must stay low with large text. */
  slim?: boolean;
  onPress?: () => unknown;
};

/** A strip with one sentence. */
export function Notice({ text, tone = 'info', icon = TONE_GLYPHS[tone], slim, onPress }: Props) {
  const fitting = useFittingScale();
  const style = [styles.strip, useToneStyle(tone)];
  const content = (
    <>
      <Glyph name={icon} ink={tone} size={16} />
      <Words
        type="small"
        ink={tone}
        grow
        maxFontSizeMultiplier={slim ? fitting : LARGEST_TEXT_SCALE}
      >
        {text}
      </Words>
      {onPress && <Glyph name="chevron-right" ink={tone} size={16} />}
    </>
  );
  if (onPress)
    return (
      <Tappable onPress={onPress} style={style}>
        {content}
      </Tappable>
    );
  return (
    <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
