import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { NumberDisc } from '../../components/PupilLine';
import { SplitCard } from '../../components/SplitCard';
import { Words } from '../../components/Words';
import { useIsCramped } from '../../hooks/useTextRoom';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';

type Props = {
  number: number;
  title: string;
  text?: string;
  badge?: string;
  beside: ReactNode;
  onEdit: () => void;
};

export function AgendaRow({ number, title, text, badge, beside, onEdit }: Props) {
  const t = useStrings(commonStrings);
  const cramped = useIsCramped();
  return (
    <SplitCard accessibilityHint={t('edit')} onPress={onEdit} beside={beside}>
      {!cramped && <NumberDisc number={number} />}
      <Column gap={2} grow>
        <Words type="strong">{cramped ? `${number}. ${title}` : title}</Words>
        {!!text && (
          <Words type="small" ink="muted" numberOfLines={2}>
            {text}
          </Words>
        )}
        {!!badge && (
          <Row>
            <Badge text={badge} />
          </Row>
        )}
      </Column>
    </SplitCard>
  );
}
