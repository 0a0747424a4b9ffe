import type { ItemFinding } from '@divit/domain/inspection/findings';
import type { TickedItem } from '@divit/domain/inspection/readiness';
import type { InspectionTarget } from '@divit/domain/inspection/targets';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import { FindingLines } from './FindingLines';
import { inspectionStrings } from './strings';

type ActionProps = {
  action: string;
  item: string;
  icon: GlyphName;
  main?: boolean;
  onPress: () => void;
};

/** Every card has the same actions, so a screen reader hears which item each belongs to. */
function ItemAction({ action, item, icon, main, onPress }: ActionProps) {
  const styles = useStyles();
  const t = useStrings(inspectionStrings);
  const ink = main ? 'onActionTint' : 'muted';
  return (
    <Tappable label={t('about', { action, item })} onPress={onPress} style={styles.target}>
      <Row gap={6} style={[styles.action, main && styles.mainAction]}>
        <Glyph name={icon} ink={ink} size={13} />
        <Words type="label" ink={ink}>
          {action}
        </Words>
      </Row>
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
  const styles = useStyles();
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
      <Row wrap style={styles.actions}>
        <ItemAction
          action={t('notApplicable')}
          item={label}
          icon="minus-square"
          onPress={() => setAside(true)}
        />
        {targetScreen !== '' && (
          <ItemAction
            action={t('open')}
            item={label}
            main
            icon="arrow-right"
            onPress={() => onOpen(targetScreen)}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, paddingVertical: 4 },
  setAside: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  actions: { justifyContent: 'flex-end', rowGap: 0 },
  target: { justifyContent: 'center', flexShrink: 1 },
  action: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.neutral.border,
  },
  mainAction: { borderColor: palette.actionTint, backgroundColor: palette.actionTint },
}));
