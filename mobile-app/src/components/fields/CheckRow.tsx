import { StyleSheet } from 'react-native';
import { Glyph } from '../Glyph';
import { Column } from '../Layout';
import { Tappable } from '../Tappable';
import { Words } from '../Words';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (checked: boolean) => void;
  /** One of several, not a tick of its own. */
  radio?: boolean;
  disabled?: boolean;
};

export function CheckRow({ label, hint, value, onChange, radio, disabled }: Props) {
  const [on, off] = radio
    ? (['check-circle', 'circle'] as const)
    : (['check-square', 'square'] as const);
  return (
    <Tappable
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={value}
      label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Glyph name={value ? on : off} ink={value ? 'action' : 'muted'} size={22} />
      <Column gap={0} grow>
        <Words>{label}</Words>
        {!!hint && (
          <Words type="small" ink="muted">
            {hint}
          </Words>
        )}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
});
