import type { Day } from '@divit/domain/dates/days';
import { showClockTime, showRecentDay } from '@divit/domain/dates/moments';
import { reachStrings } from '@divit/domain/messages/reach';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFault } from '../../components/fields/Field';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { BRAND } from '../../theme/palette';
import { themedStyles } from '../../theme/theme';
import { DeliveryMark } from './DeliveryMark';
import type { UnsentMessage } from './messageQueue';
import { useMessageQueue } from './MessagingHost';
import { messageStrings } from './strings';
import type { ThreadLine } from './threadLines';

function DayRule({ day }: { day: Day }) {
  const styles = useStyles();
  return (
    <Row gap={12} style={styles.day}>
      <View style={styles.rule} />
      <Words type="label" ink="muted" role="heading" aria-level={2}>
        {showRecentDay(day, useToday(), useLanguage())}
      </Words>
      <View style={styles.rule} />
    </Row>
  );
}

function Undelivered({ message }: { message: UnsentMessage }) {
  const [t, common] = [useStrings(messageStrings), useStrings(commonStrings)];
  const queue = useMessageQueue();
  const { confirm, toastError } = useOverlays();

  async function discard() {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      action: common('delete'),
    };
    if (await confirm({ ...question, danger: true }))
      await queue.drop(message.id).catch(toastError);
  }
  return (
    <Column gap={0} style={useStyles().undelivered}>
      <FieldFault text={useStrings(reachStrings)('notDelivered')} />
      <Row gap={0} wrap>
        <Button
          look="quiet"
          icon="refresh-cw"
          label={common('retry')}
          onPress={() => queue.add(message).catch(toastError)}
        />
        <Button look="quiet" icon="trash-2" label={common('delete')} onPress={discard} />
      </Row>
    </Column>
  );
}

export function Bubble({ message, isOwn, opensDay }: ThreadLine) {
  const styles = useStyles();
  const isNavy = isOwn && message.status === 'sent';
  return (
    <Column gap={4}>
      {opensDay !== null && <DayRule day={opensDay} />}
      <View
        accessible
        style={[styles.bubble, isOwn ? [styles.own, styles[message.status]] : styles.theirs]}
      >
        <Words selectable ink={isNavy ? 'onNavy' : 'text'}>
          {message.text}
        </Words>
        <Row gap={6} wrap style={styles.foot}>
          <Words type="caption" ink={isNavy ? 'onNavyMuted' : 'muted'}>
            {showClockTime(message.createdAt)}
          </Words>
          {isOwn && message.status !== 'notDelivered' && <DeliveryMark status={message.status} />}
        </Row>
      </View>
      {message.status === 'notDelivered' && <Undelivered message={message} />}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  day: { paddingVertical: 8 },
  rule: { flex: 1, height: 1, backgroundColor: palette.border },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: 16,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  sent: { borderColor: BRAND.navy, backgroundColor: BRAND.navy },
  pending: { borderColor: palette.info.border, backgroundColor: palette.info.fill },
  notDelivered: { borderColor: palette.danger.border, backgroundColor: palette.danger.fill },
  foot: { justifyContent: 'flex-end' },
  undelivered: { alignItems: 'flex-end' },
}));
