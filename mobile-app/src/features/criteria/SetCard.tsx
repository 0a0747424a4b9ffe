import type { DefaultCriteriaSet } from '@divit/domain/content/defaultCriteria';
import { StyleSheet } from 'react-native';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { GlyphTile } from '../../components/MenuCard';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { useKindChoice } from './kinds';
import { criteriaStrings } from './strings';

type Props = { set: DefaultCriteriaSet; onOpen: () => void; onMenu: () => void };

export function SetCard({ set: { name, kind, criteria }, onOpen, onMenu }: Props) {
  const t = useStrings(criteriaStrings);
  const { icon, label } = useKindChoice()(kind);
  return (
    <Card style={styles.card}>
      <Tappable onPress={onOpen} style={styles.opener}>
        <GlyphTile icon={icon} />
        <Column gap={0} grow>
          <Words type="strong">{name}</Words>
          <Words type="small" ink="muted">
            {`${label} · ${t('criteriaCount', { count: criteria.length })}`}
          </Words>
        </Column>
      </Tappable>
      <GlyphButton icon="more-vertical" label={t('actionsFor', { name })} onPress={onMenu} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 0,
  },
});
