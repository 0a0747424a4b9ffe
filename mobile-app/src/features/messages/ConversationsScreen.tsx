import type { Conversation } from '@divit/domain/messages/conversation';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { GlyphButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { useOwnProfile } from '../../hooks/useRecords';
import { usePagedQuery } from '../../hooks/useServerQuery';
import { useStrings } from '../../lib/i18n/useStrings';
import { SuspensionNotice } from '../forum/SuspensionNotice';
import { ConversationCard } from './ConversationCard';
import { BarrierNotice } from './MessageBox';
import { useUnsentMessages } from './MessagingHost';
import { messageStrings } from './strings';

export function ConversationsScreen() {
  const t = useStrings(messageStrings);
  const { suspended, acceptsMessages } = useOwnProfile();
  const conversations = usePagedQuery<Conversation>('/conversations', { keep: true, staleTime: 0 });
  const queued = useUnsentMessages();

  const data = useMemo(() => {
    const lastUnsent = new Map(queued.map((message) => [message.conversationId, message]));
    return conversations.data
      ?.map((conversation) => ({ conversation, unsent: lastUnsent.get(conversation.id) }))
      .filter(({ conversation, unsent }) => unsent || conversation.lastSeq > 0);
  }, [conversations.data, queued]);

  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={t('subtitle')}
      offlineText={t('offline')}
      actions={
        <GlyphButton icon="sliders" label={t('settings')} onPress={() => router.push('/blocked')} />
      }
    >
      {suspended && <SuspensionNotice />}
      {!acceptsMessages && <BarrierNotice barrier="yoursAreOff" />}
      <PagedList
        read={{ ...conversations, data }}
        keyOf={({ conversation }) => conversation.id}
        row={(row) => <ConversationCard {...row} />}
        empty={
          <EmptyCard
            icon="mail"
            title={t('noConversations')}
            message={t('noConversationsHint')}
            action={{
              label: t('goToForum'),
              icon: 'message-circle',
              onPress: () => router.dismissTo('/forum'),
            }}
          />
        }
      />
    </Screen>
  );
}
