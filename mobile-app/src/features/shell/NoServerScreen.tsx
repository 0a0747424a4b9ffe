import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { deviceLanguage } from '../../lib/i18n/deviceLanguage';
import { LIGHT } from '../../theme/palette';
import { TYPE_SCALE } from '../../theme/typeScale';
import { shellStrings } from './strings';

/** Stands in for the whole app in a build with no usable server, so it has no fonts or providers. */
export function NoServerScreen() {
  const t = shellStrings.in(deviceLanguage());
  useEffect(() => hideSplash(), []);
  return (
    <View style={styles.page}>
      <StatusBar style="dark" />
      <Text role="heading" style={styles.title}>
        {t('noServerTitle')}
      </Text>
      <Text style={styles.advice}>{t('noServerAdvice')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: 12, padding: 32, backgroundColor: LIGHT.page },
  title: { fontSize: TYPE_SCALE.title.fontSize, fontWeight: 'bold', color: LIGHT.text },
  advice: { fontSize: TYPE_SCALE.input.fontSize, color: LIGHT.muted },
});
