import { orderPaper, requestForOrder, type FormParams } from '@divit/domain/papers/catalogue';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, GlyphButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { RequestProgress } from '../requests/RequestProgress';
import { useSendRequest } from '../requests/useSendRequest';
import { planStrings } from './strings';

const ROOM_FOR_TWO_LABELS = 360;

type PlanForm = 'annualPlan' | 'lessonPlan';

export function PlanFooter<Name extends PlanForm>(order: { form: Name; params: FormParams<Name> }) {
  const t = useStrings(planStrings);
  const { send, busy, requestId } = useSendRequest();
  // "Sent" must not stay beside another week or year than the one that went.
  const [sent, setSent] = useState('');
  const shown = JSON.stringify(order);
  const { form, params } = order;
  const { width, fontScale } = useWindowDimensions();
  const preview = {
    look: 'secondary',
    label: t('preview'),
    onPress: () => openPaper(form, params),
  } as const;

  async function sendPlan() {
    if (await send(requestForOrder(orderPaper(form, params)))) setSent(shown);
  }
  return (
    <>
      {sent === shown && <RequestProgress requestId={requestId} />}
      <Row>
        {width / fontScale < ROOM_FOR_TWO_LABELS ? (
          <GlyphButton {...preview} icon="eye" />
        ) : (
          <Button {...preview} grow />
        )}
        <Button icon="send" label={t('send')} busy={busy} onPress={sendPlan} style={styles.main} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 3, flexShrink: 1 } });
