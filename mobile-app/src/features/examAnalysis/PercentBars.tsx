import { showPercent } from '@divit/domain/text/numbers';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { findingsStrings } from './strings';

export type PercentBar = { label: string; note?: string; percent: number | null; weak?: boolean };

export function PercentBars({ bars }: { bars: readonly PercentBar[] }) {
  const t = useStrings(findingsStrings);
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      {bars.map(({ label, note, percent, weak }, index) => (
        <Column key={index} gap={2}>
          <Row gap={4} spread wrap>
            <Words>{label}</Words>
            {!!note && (
              <Words type="small" ink="muted">
                {note}
              </Words>
            )}
            {weak && <Badge tone="danger" icon="alert-circle" text={t('weak')} />}
          </Row>
          <Row>
            <Column grow>
              <Meter label={label} share={(percent ?? 0) / 100} ink={weak ? 'danger' : 'action'} />
            </Column>
            <Words type="strong" ink={weak ? 'danger' : 'text'} style={styles.percent}>
              {showPercent(percent ?? 0, language)}
            </Words>
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  percent: { minWidth: 44, textAlign: 'right' },
});
