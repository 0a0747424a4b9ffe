import type { ItemFinding } from '@divit/domain/inspection/findings';
import type { TickedItem } from '@divit/domain/inspection/readiness';
import type { InspectionTarget } from '@divit/domain/inspection/targets';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { FindingLines } from './FindingLines';
import { inspectionStrings } from './strings';

type ActionProps = { action: string; item: string; icon?: GlyphName; onPress: () => void };

/** Every card has the same actions, so a screen reader hears which item each belongs to. */
function ItemAction({ action, item, icon, onPress }: ActionProps) {
  const t = useStrings(inspectionStrings);
  return (
    <Tappable label={t('about', { action, item })} onPress={onPress} style={styles.action}>
      <Words type="label" ink={icon ? 'action' : 'muted'}>
        {action}
      </Words>
      {icon && <Glyph name={icon} ink="action" size={15} />}
    </Tappable>
  );
}

export type TickState = Pick<TickedItem, 'done' | 'notApplicable'>;

type Props = {
  item: TickedItem;
  findings?: readonly ItemFinding[];
  onTick: (state: TickState) => void;
  onOpen: (target: InspectionTarget) => void;
};

export function InspectionItemCard({ item, findings, onTick, onOpen }: Props) {
  const t = useStrings(inspectionStrings);
  const { label, targetScreen } = item;
  const setAside = (notApplicable: boolean) => onTick({ done: false, notApplicable });

  if (item.notApplicable) {
    return (
      <Card tone="neutral" style={styles.setAside}>
        <Glyph name="minus-square" size={22} />
        <Column gap={0} grow>
          <Words ink="muted">{label}</Words>
          <Words type="caption" ink="muted">
            {t('notApplicable')}
          </Words>
        </Column>
        <ItemAction
          action={t('applies')}
          item={label}
          icon="rotate-ccw"
          onPress={() => setAside(false)}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <CheckRow
        label={label}
        hint={targetScreen ? undefined : t('outside')}
        value={item.done}
        onChange={(done) => onTick({ done, notApplicable: false })}
      />
      <FindingLines findings={findings} />
      <Row spread wrap style={styles.actions}>
        <ItemAction action={t('notApplicable')} item={label} onPress={() => setAside(true)} />
        {targetScreen !== '' && (
          <ItemAction
            action={t('open')}
            item={label}
            icon="chevron-right"
            onPress={() => onOpen(targetScreen)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4, paddingBottom: 0 },
  setAside: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  actions: { paddingLeft: 34 },
  action: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
});
