import type { DefaultCriteriaSet } from '@divit/domain/content/defaultCriteria';
import { GlyphButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { GlyphTile } from '../../components/MenuCard';
import { SplitCard } from '../../components/SplitCard';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { useKindChoice } from './kinds';
import { criteriaStrings } from './strings';

type Props = { set: DefaultCriteriaSet; onOpen: () => void; onMenu: () => void };

export function SetCard({ set: { name, kind, criteria }, onOpen, onMenu }: Props) {
  const t = useStrings(criteriaStrings);
  const { icon, label } = useKindChoice()(kind);
  return (
    <SplitCard
      onPress={onOpen}
      beside={
        <GlyphButton icon="more-vertical" label={t('actionsFor', { name })} onPress={onMenu} />
      }
    >
      <GlyphTile icon={icon} />
      <Column gap={0} grow>
        <Words type="strong">{name}</Words>
        <Words type="small" ink="muted">
          {`${label} · ${t('criteriaCount', { count: criteria.length })}`}
        </Words>
      </Column>
    </SplitCard>
  );
}
