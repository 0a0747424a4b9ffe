import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { COLUMN_WIDTH, RADIUS, themedStyles, useIsWide } from '../theme/theme';
import { GlyphButton } from './Button';
import { DialogWindow } from './DialogWindow';
import { Column, Row } from './Layout';
import { RevealingScroll } from './RevealingScroll';
import { FIXED_TEXT_SCALE, LARGEST_TEXT_SCALE, TextCap, Words } from './Words';

export type DialogProps = {
  title: string;
  onClose: () => unknown;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  /** Puts a menu or a picker at the bottom of a phone, where one thumb reaches it. */
  low?: boolean;
};

export function DialogFrame({
  title,
  onClose,
  children,
  footer,
  scroll = true,
  low,
  above,
}: DialogProps & { above?: ReactNode }) {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const body = [styles.body, !!footer && styles.aboveFooter];
  return (
    <DialogWindow title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, low && !isWide && styles.low]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, { marginTop: top + 16, marginBottom: bottom + 16 }]}>
          <Row style={styles.head}>
            <Words
              type="section"
              role="heading"
              aria-level={2}
              grow
              numberOfLines={4}
              style={styles.title}
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
            >
              {title}
            </Words>
            <GlyphButton icon="x" label={t('close')} onPress={onClose} />
          </Row>
          <TextCap value={LARGEST_TEXT_SCALE}>
            {scroll ? (
              <RevealingScroll style={styles.shrinks} contentContainerStyle={body}>
                {children}
              </RevealingScroll>
            ) : (
              <View style={[body, styles.shrinks]}>{children}</View>
            )}
          </TextCap>
          {!!footer && (
            <Column gap={8} style={styles.footer}>
              <TextCap value={FIXED_TEXT_SCALE}>{footer}</TextCap>
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      {above}
    </DialogWindow>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    backgroundColor: palette.scrim,
  },
  low: { justifyContent: 'flex-end' },
  dialog: {
    width: '100%',
    maxWidth: COLUMN_WIDTH.dialog,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    borderColor: palette.neutral.border,
    backgroundColor: palette.card,
  },
  head: { paddingLeft: 16, paddingRight: 6, paddingVertical: 8 },
  title: { marginVertical: 8 },
  shrinks: { flexGrow: 0, flexShrink: 1 },
  body: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
  aboveFooter: { paddingBottom: 4 },
  footer: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 16 },
}));
