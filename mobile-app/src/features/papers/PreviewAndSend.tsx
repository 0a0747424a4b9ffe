import {
  orderPaper,
  requestForOrder,
  type FormName,
  type FormParams,
} from '@divit/domain/papers/catalogue';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, GlyphButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useStrings } from '../../lib/i18n/useStrings';
import { RequestProgress } from '../requests/RequestProgress';
import { useSendRequest } from '../requests/useSendRequest';
import { openPaper } from './openPaper';
import { EMAIL_LABELS, paperStrings } from './strings';

const ROOM_FOR_TWO_LABELS = 375;

type Props<Name extends FormName> = { form: Name; params: FormParams<Name>; disabled?: boolean };

/** The footer of a screen on which she puts a paper together. */
export function PreviewAndSend<Name extends FormName>({ form, params, disabled }: Props<Name>) {
  const t = useStrings(paperStrings);
  const { send, busy, requestId } = useSendRequest();
  const { width, fontScale } = useWindowDimensions();
  // "Sent" must not stay beside another paper than the one that went.
  const [sent, setSent] = useState('');
  const shown = JSON.stringify(params);
  const preview = {
    look: 'secondary',
    label: t('preview'),
    disabled,
    onPress: () => openPaper(form, params),
  } as const;

  async function sendShown() {
    if (await send(requestForOrder(orderPaper(form, params)))) setSent(shown);
  }

  return (
    <>
      {sent === shown && <RequestProgress requestId={requestId} />}
      <Row style={styles.buttons}>
        {width / fontScale < ROOM_FOR_TWO_LABELS ? (
          <GlyphButton {...preview} icon="eye" />
        ) : (
          <Button {...preview} grow />
        )}
        <Button
          icon="mail"
          label={t(EMAIL_LABELS[form] ?? 'email')}
          busy={busy}
          disabled={disabled}
          onPress={sendShown}
          style={styles.main}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  main: { flexGrow: 3, flexShrink: 1 },
});
