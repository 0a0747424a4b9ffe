import type { OutcomeFields } from '@divit/domain/outcomes/outcome';
import { planWeekName } from '@divit/domain/plans/weekWords';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { planStrings } from './strings';

type Props = {
  outcome: OutcomeFields;
  /** The list's headings already name the unit. */
  underUnit?: boolean;
  badges?: ReactNode;
  onMove?: () => void;
  onEdit?: () => void;
};

export function WeekBadge({ first, last }: { first: number; last: number | null }) {
  return (
    <Badge
      tone="neutral"
      icon="calendar"
      text={planWeekName(first, last ?? first, useLanguage())}
    />
  );
}

export function OutcomeCard({ outcome, underUnit, badges, onMove, onEdit }: Props) {
  const t = useStrings(planStrings);
  const { code, text, unit, topic, processComponents } = outcome;
  const name = code || text;
  const context = [!underUnit && unit, topic].filter(Boolean).join(' · ');
  return (
    <Card style={styles.card}>
      <Row top gap={4}>
        <Column gap={4} grow>
          {!!code && (
            <Words type="label" ink="action">
              {code}
            </Words>
          )}
          <Words selectable>{text}</Words>
        </Column>
        {(onMove ?? onEdit) && (
          <Row gap={0} style={styles.corner}>
            {onMove && (
              <GlyphButton icon="move" label={t('moveNamed', { name })} onPress={onMove} />
            )}
            {onEdit && (
              <GlyphButton icon="edit-2" label={t('editNamed', { name })} onPress={onEdit} />
            )}
          </Row>
        )}
      </Row>
      {!!processComponents && (
        <Words type="small" ink="muted">
          {processComponents}
        </Words>
      )}
      {!!context && (
        <Words type="caption" ink="muted">
          {context}
        </Words>
      )}
      {!!badges && (
        <Row wrap gap={6}>
          {badges}
        </Row>
      )}
    </Card>
  );
}

/** An outcome outside any plan, with the weeks that it names itself. */
export function UnplacedOutcomeCard(props: Pick<Props, 'outcome' | 'onEdit'>) {
  const { week, weekEnd } = props.outcome;
  return <OutcomeCard {...props} badges={week && <WeekBadge first={week} last={weekEnd} />} />;
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  corner: { marginVertical: -8, marginRight: -8 },
});
