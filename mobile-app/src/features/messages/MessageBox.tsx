import type { Conversation } from '@divit/domain/messages/conversation';
import { MESSAGE_LENGTH } from '@divit/domain/messages/message';
import { ownBarrier, reachStrings, type Barrier } from '@divit/domain/messages/reach';
import { router } from 'expo-router';
import { Notice } from '../../components/Notice';
import { useOwnProfile } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { Composer } from '../forum/Composer';
import { SuspensionNotice } from '../forum/SuspensionNotice';
import { useMessageQueue } from './MessagingHost';
import { messageStrings } from './strings';

/** Says which of her own settings stops messages, and leads to where she can change it. */
export function BarrierNotice({ barrier }: { barrier: Barrier }) {
  const text = useStrings(reachStrings)(barrier);
  return <Notice tone="neutral" icon="slash" text={text} onPress={() => router.push('/blocked')} />;
}

/** The box to write in, or the reason that she cannot write here. */
export function MessageBox({ conversation }: { conversation: Conversation }) {
  const t = useStrings(messageStrings);
  const profile = useOwnProfile();
  const queue = useMessageQueue();
  const { id: conversationId, partner } = conversation;

  if (!partner.id) return <Notice tone="neutral" icon="user-x" text={t('formerMember')} />;
  if (profile.suspended) return <SuspensionNotice />;
  const barrier = ownBarrier(profile, partner.id);
  if (barrier) return <BarrierNotice barrier={barrier} />;
  return (
    <Composer
      key={conversationId}
      draftName={`message/${conversationId}`}
      label={t('write')}
      sendLabel={t('send')}
      limit={MESSAGE_LENGTH}
      onSend={(id, text) => queue.add({ id, conversationId, text })}
    />
  );
}
