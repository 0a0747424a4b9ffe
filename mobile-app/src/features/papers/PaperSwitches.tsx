import type { PaperOrder } from '@divit/domain/papers/catalogue';
import { StyleSheet } from 'react-native';
import { Pills } from '../../components/Choices';
import { Row } from '../../components/Layout';
import { useStrings } from '../../lib/i18n/useStrings';
import { paperStrings } from './strings';

/** The yes-or-no parameters that she may change on the preview, where a form has them. */
const SWITCHES = [
  { param: 'blank', label: 'contents', off: 'filled' },
  { param: 'rated', label: 'scale', off: 'inPoints' },
] as const;

type Props = { order: PaperOrder; onChange: (order: PaperOrder) => void };

export function PaperSwitches({ order, onChange }: Props) {
  const t = useStrings(paperStrings);
  const offered = SWITCHES.filter(({ param }) => param in order.form.params.shape);
  if (offered.length === 0) return null;
  return (
    <Row wrap style={styles.apart}>
      {offered.map(({ param, label, off }) => (
        <Pills
          key={param}
          label={t(label)}
          value={order.params[param] === true}
          onChange={(on) => onChange({ ...order, params: { ...order.params, [param]: on } })}
          choices={[
            { value: false, label: t(off) },
            { value: true, label: t(param) },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
