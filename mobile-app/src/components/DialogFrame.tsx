import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { BRAND } from '../theme/palette';
import { COLUMN_WIDTH, RADIUS, themedStyles } from '../theme/theme';
import { GlyphButton } from './Button';
import { DialogWindow } from './DialogWindow';
import { Column, Row } from './Layout';
import { Words } from './Words';

export type DialogProps = {
  title: string;
  onClose: () => unknown;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
};

export function DialogFrame({
  title,
  onClose,
  children,
  footer,
  scroll = true,
  above,
}: DialogProps & { above?: ReactNode }) {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { top, bottom } = useSafeAreaInsets();
  const body = [styles.body, !!footer && styles.aboveFooter];
  return (
    <DialogWindow title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, { marginTop: top + 16, marginBottom: bottom + 16 }]}>
          <Row style={styles.head}>
            <Words type="section" role="heading" aria-level={2} grow>
              {title}
            </Words>
            <GlyphButton icon="x" label={t('close')} onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.shrinks}
              contentContainerStyle={body}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[body, styles.shrinks]}>{children}</View>
          )}
          {!!footer && (
            <Column gap={8} style={styles.footer}>
              {footer}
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
    backgroundColor: BRAND.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: COLUMN_WIDTH.dialog,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  head: { paddingLeft: 16, paddingRight: 6, paddingVertical: 8 },
  shrinks: { flexGrow: 0, flexShrink: 1 },
  body: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
  aboveFooter: { paddingBottom: 4 },
  footer: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 16 },
}));
