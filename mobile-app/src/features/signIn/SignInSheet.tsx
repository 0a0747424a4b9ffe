import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { BRAND } from '../../theme/palette';
import { COLUMN_WIDTH, RADIUS, themedStyles } from '../../theme/theme';
import { Circles } from './Circles';
import { signInStrings } from './strings';

type Props = {
  intro?: string;
  children: ReactNode;
  /** Stays in view below what scrolls. */
  footer?: ReactNode;
};

/** A blue head over a rounded sheet. */
export function SignInSheet({ intro, children, footer }: Props) {
  const styles = useStyles();
  const t = useStrings(signInStrings);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <Circles />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.fill}
      >
        <Column gap={4} style={styles.column}>
          <Row spread>
            <BrandMark size={44} />
            <Button
              look="onNavy"
              label={useStrings(commonStrings)('cancel')}
              onPress={goBack}
              style={styles.cancel}
            />
          </Row>
          <Words type="title" ink="onNavy" role="heading" style={styles.title}>
            {t('signIn')}
          </Words>
          {!!intro && <Words ink="onNavy">{intro}</Words>}
        </Column>
        <View style={[styles.fill, styles.sheet, { paddingBottom: bottom }]}>
          <Column style={styles.column}>{children}</Column>
        </View>
      </ScrollView>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <Column style={[styles.column, styles.low]}>{footer}</Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: BRAND.blue },
  fill: { flexGrow: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH.dialog, alignSelf: 'center', padding: 24 },
  footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.card },
  low: { paddingVertical: 12 },
  cancel: { marginRight: -14 },
  title: { marginTop: 12 },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
}));
