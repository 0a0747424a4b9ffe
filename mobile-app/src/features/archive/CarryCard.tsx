import type { Carry } from '@divit/domain/classes/carryUp';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../lib/i18n/useStrings';
import { archiveStrings } from './strings';

type Props = {
  carry: Carry;
  ticked: boolean;
  onTick: (ticked: boolean) => void;
  onChange: () => void;
};

export function CarryCard({
  carry: { from, to, students, state },
  ticked,
  onTick,
  onChange,
}: Props) {
  const t = useStrings(archiveStrings);
  return (
    <Card>
      <Row gap={4}>
        <Column grow>
          <CheckRow
            label={`${from.name} → ${to.name}`}
            hint={t('summary', { subject: to.subject, count: students })}
            value={ticked}
            disabled={state === 'done'}
            onChange={onTick}
          />
        </Column>
        <GlyphButton icon="edit-2" label={t('change', { name: to.name })} onPress={onChange} />
      </Row>
      {state !== 'ready' && (
        <Notice tone={state === 'done' ? 'success' : 'neutral'} text={t(state)} />
      )}
    </Card>
  );
}
