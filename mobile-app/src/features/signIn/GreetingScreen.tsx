import { useSelector } from '@legendapp/state/react';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { problemOf } from '../../lib/i18n/problemOf';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useSession } from '../../providers/session';
import { BRAND } from '../../theme/palette';
import { COLUMN_WIDTH, RADIUS } from '../../theme/theme';
import { Circles } from './Circles';
import { signInStrings } from './strings';
import { LANGUAGE_NAMES } from '../../config/languages';

const PROMISES = [
  { key: 'promiseClass', icon: 'check-square' },
  { key: 'promisePapers', icon: 'printer' },
  { key: 'promiseMail', icon: 'mail' },
] as const;

export function GreetingScreen() {
  const t = useStrings(signInStrings);
  const language = useLanguage();
  const session = useSession();
  const endedBy = useSelector(() => session.endedBy.get());
  const [begun, setBegun] = useState(false);
  // Being back here after beginning means she left the sign-in, by whichever button or gesture.
  const cancelled = useIsFocused() && begun;
  const otherLanguage = language === 'tr' ? 'en' : 'tr';

  function begin() {
    router.push('/sign-in');
    setBegun(true);
  }

  return (
    <SafeAreaView role="main" style={styles.page}>
      <Circles />
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <Button
          look="onNavy"
          icon="globe"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => session.chooseLanguage(otherLanguage)}
          style={styles.language}
        />
        <Column gap={8} style={styles.hero}>
          <BrandMark size={104} />
          <Words type="display" ink="onNavy" role="heading">
            Divit
          </Words>
          <Words type="input" ink="onNavyMuted" center>
            {t('tagline')}
          </Words>
        </Column>
        <Column style={styles.promises}>
          {PROMISES.map(({ key, icon }) => (
            <Row key={key} gap={12}>
              <Glyph name={icon} ink="gold" />
              <Words ink="onNavy">{t(key)}</Words>
            </Row>
          ))}
        </Column>
      </ScrollView>
      <Column gap={16} style={[styles.column, styles.footer]}>
        {cancelled && <Notice text={t('cancelled')} />}
        {!!endedBy && !begun && (
          <Notice slim tone="warning" text={problemOf(endedBy, language).message} />
        )}
        <Button look="gold" label={t('signIn')} onPress={begin} />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: BRAND.navy },
  column: { width: '100%', maxWidth: COLUMN_WIDTH.dialog, alignSelf: 'center', padding: 24 },
  content: { flexGrow: 1, gap: 16, paddingBottom: 0 },
  footer: { paddingTop: 16 },
  language: { alignSelf: 'flex-end', marginRight: -12 },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  promises: { padding: 16, borderRadius: RADIUS.card, backgroundColor: BRAND.tile },
});
