import type { Member } from '@divit/domain/forum/member';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { GoneScreen } from '../../components/GoneScreen';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { Awaiting, EmptyCard, ErrorCard } from '../../components/States';
import { useOwnProfile } from '../../hooks/useRecords';
import { isGone } from '../../lib/api/isGone';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOnline } from '../../providers/session';
import { Bubble } from './Bubble';
import { MessageBox } from './MessageBox';
import { messageStrings } from './strings';
import type { ThreadLine } from './threadLines';
import { useBlocking } from './useBlocking';
import { useThread, type Thread } from './useThread';

// Older pages arrive above without a jump; a new message is followed only if she is near the end.
const CHAT_SCROLLING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

function ThreadMenu(partner: Member) {
  const blockAction = useBlocking();
  const isBlocked = useOwnProfile().blocked.includes(partner.id);
  return <ActionMenu title={partner.name} actions={[blockAction(partner, isBlocked)]} />;
}

function Bubbles({ stored, lines }: Thread) {
  const t = useStrings(messageStrings);
  const online = useOnline();
  const list = useRef<FlashListRef<ThreadLine>>(null);

  const last = lines.at(-1)?.message;
  const justWrittenId = last?.status === 'pending' ? last.id : undefined;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd({ animated: false });
  }, [justWrittenId]);

  if (lines.length === 0) {
    if (!stored.data) return <Awaiting read={stored} />;
    return <EmptyCard icon="mail" title={t('noConversations')} message={t('emptyThreadHint')} />;
  }
  return (
    <>
      {online && !!stored.error && <ErrorCard error={stored.error} onRetry={stored.refetch} />}
      <LongList
        ref={list}
        items={lines}
        keyOf={({ message }) => message.id}
        row={(line) => <Bubble {...line} />}
        maintainVisibleContentPosition={CHAT_SCROLLING}
        onStartReached={stored.loadMore}
        onStartReachedThreshold={1}
      />
    </>
  );
}

export function ThreadScreen() {
  const t = useStrings(messageStrings);
  const thread = useThread(useLocalSearchParams<{ id: string }>().id);
  const conversation = thread.conversation.data;
  const partner = conversation?.partner;

  if (isGone(thread.conversation) || isGone(thread.stored)) return <GoneScreen />;
  return (
    <Screen
      scroll={false}
      title={partner?.name ?? t('title')}
      offlineText={t('offline')}
      actions={!!partner?.id && <ThreadMenu id={partner.id} name={partner.name} />}
      footer={partner && <MessageBox conversation={conversation} />}
    >
      {partner ? <Bubbles {...thread} /> : <Awaiting read={thread.conversation} />}
    </Screen>
  );
}
