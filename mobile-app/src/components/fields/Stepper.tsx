import { StyleSheet } from 'react-native';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { GlyphButton } from '../Button';
import { Column, Row } from '../Layout';
import { Words } from '../Words';

type Props = {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** What to show in place of the number. */
  shown?: string;
};

export function Stepper({ label: name, hint, value, min, max, onChange, shown }: Props) {
  const t = useStrings(commonStrings);
  return (
    <Row gap={4}>
      <Column gap={0} grow>
        <Words type="strong">{name}</Words>
        {!!hint && (
          <Words type="small" ink="muted">
            {hint}
          </Words>
        )}
      </Column>
      <GlyphButton
        look="secondary"
        icon="minus"
        label={t('fewer', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Words type="cardTitle" center aria-live="polite" style={styles.value}>
        {shown ?? value}
      </Words>
      <GlyphButton
        look="secondary"
        icon="plus"
        label={t('more', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32, flexShrink: 0 } });
