import { showNumber } from '@divit/domain/text/numbers';
import { View } from 'react-native';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { themedStyles } from '../../theme/theme';
import { healthStrings } from './strings';

const LATEST = 6;
// Growth is small beside the whole, so the columns start this far below the lowest value.
const FLOOR = 0.9;

/** The latest values as small columns, the newest on the right. */
export function Trend({
  name,
  values,
  height,
}: {
  name: string;
  values: readonly number[];
  height: number;
}) {
  const styles = useStyles();
  const t = useStrings(healthStrings);
  const language = useLanguage();
  const shown = values.slice(-LATEST);
  const [floor, top] = [Math.min(...shown) * FLOOR, Math.max(...shown)];
  const label = t('trend', {
    name,
    values: shown.map((value) => showNumber(value, language)).join('; '),
  });
  return (
    <View accessible role="img" aria-label={label} style={[styles.chart, { height }]}>
      {shown.map((value, at) => (
        <View
          key={at}
          style={[
            styles.column,
            at === shown.length - 1 && styles.newest,
            { width: height / 5, height: (height * (value - floor)) / (top - floor) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  column: { borderRadius: 2, backgroundColor: palette.info.border },
  newest: { backgroundColor: palette.action },
}));
