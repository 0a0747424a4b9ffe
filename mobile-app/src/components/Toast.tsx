import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { useOverlays, type ToastNote } from '../providers/overlays';
import { BRAND } from '../theme/palette';
import { COLUMN_WIDTH, RADIUS, TOUCH } from '../theme/theme';
import { Button } from './Button';
import { useToneStyle } from './Card';
import { Glyph } from './Glyph';
import { Row } from './Layout';
import { TONE_GLYPHS } from './Notice';
import { FIXED_TEXT_SCALE, TextCap, Words } from './Words';

const BRIEF_MS = 3000;
const LINGERING_MS = 7000;

/** Announces and ends each toast once, however many dialogs open and draw it meanwhile. */
export function ToastTimer() {
  const overlays = useOverlays();
  const note = useSelector(() => overlays.note.get());
  useEffect(() => {
    if (!note) return;
    AccessibilityInfo.announceForAccessibility(note.text);
    const lingers = note.onUndo || note.tone === 'danger';
    const timer = setTimeout(() => overlays.note.set(null), lingers ? LINGERING_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [note, overlays]);
  return null;
}

/** Taps pass through it, so it never stands between her and the screen's head. */
export function Toast({ note }: { note: ToastNote }) {
  const t = useStrings(commonStrings);
  const overlays = useOverlays();
  const { text, tone = 'success', onUndo } = note;

  function undo() {
    overlays.note.set(null);
    onUndo?.();
  }

  return (
    <View style={[styles.place, { top: useSafeAreaInsets().top + 8 }]}>
      <TextCap value={FIXED_TEXT_SCALE}>
        <Row style={[styles.toast, useToneStyle(tone)]}>
          <Row grow accessible role="alert" style={styles.message}>
            <Glyph name={TONE_GLYPHS[tone]} ink={tone} />
            <Words type="strong" ink={tone} grow>
              {text}
            </Words>
          </Row>
          {onUndo && <Button look="secondary" label={t('undo')} onPress={undo} />}
        </Row>
      </TextCap>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH.dialog,
    padding: 4,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: BRAND.lift,
    pointerEvents: 'box-none',
  },
  message: { minHeight: TOUCH, paddingHorizontal: 8, pointerEvents: 'none' },
});
