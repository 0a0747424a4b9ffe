import { showMomentBriefly } from '@divit/domain/dates/moments';
import type { Conversation } from '@divit/domain/messages/conversation';
import { cleanLine } from '@divit/domain/text/text';
import { View } from 'react-native';
import { UnreadCount } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { Avatar } from '../forum/Avatar';
import { DeliveryMark } from './DeliveryMark';
import type { UnsentMessage } from './messageQueue';
import { messageStrings } from './strings';
import { showThread } from './useOpenThread';

type Props = {
  conversation: Conversation;
  /** Her last message here that the server does not have. */
  unsent: UnsentMessage | undefined;
};

export function ConversationCard({ conversation, unsent }: Props) {
  const t = useStrings(messageStrings);
  const { userId, reads } = useDesk();
  const { partner, unread, lastMessage, lastSenderId, lastAt } = conversation;
  const count = unread[userId] ?? 0;
  const text = cleanLine(unsent?.text ?? lastMessage);
  const preview = unsent || lastSenderId === userId ? t('fromYou', { text }) : text;

  return (
    <Card tone={count > 0 ? 'info' : undefined} onPress={() => showThread(reads, conversation)}>
      <Row gap={12}>
        {!useIsCramped() && <Avatar {...partner} />}
        <Column gap={0} grow>
          <Row>
            <Words type="strong" numberOfLines={1} grow>
              {partner.name}
            </Words>
            <Words type="caption" ink={count > 0 ? 'info' : 'muted'}>
              {showMomentBriefly(unsent?.createdAt ?? lastAt, useToday(), useLanguage())}
            </Words>
          </Row>
          <Row>
            <Words type="small" ink={count > 0 ? 'text' : 'muted'} numberOfLines={1} grow>
              {preview}
            </Words>
            {unsent && <DeliveryMark status={unsent.status} />}
            {count > 0 && (
              <View role="img" aria-label={t('unread', { count })}>
                <UnreadCount count={count} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
