import type { Language } from '@divit/domain/i18n/language';
import { showBmi, type BodySize } from '@divit/domain/pupils/growth';
import { showNumber } from '@divit/domain/text/numbers';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { healthStrings } from './strings';

export function showSize({ heightCm, weightKg }: BodySize, language: Language): string {
  const values = { height: showNumber(heightCm, language), weight: showNumber(weightKg, language) };
  return healthStrings.in(language)('size', values);
}

export function BmiFigure({ size }: { size: BodySize | undefined }) {
  const language = useLanguage();
  return (
    <Column gap={0} style={styles.figure}>
      <Words type="cardTitle" center>
        {size ? showBmi(size, language) : '–'}
      </Words>
      <Words type="caption" ink="muted" center>
        {useStrings(healthStrings)('bmi')}
      </Words>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: 40 } });
