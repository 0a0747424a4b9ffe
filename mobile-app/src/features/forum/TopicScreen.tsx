import { POST_LENGTH, type Reply, type Topic } from '@divit/domain/forum/post';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { GoneScreen } from '../../components/GoneScreen';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard, WhenRead } from '../../components/States';
import { useOwnProfile } from '../../hooks/useRecords';
import { usePagedQuery, useServerQuery } from '../../hooks/useServerQuery';
import { isGone } from '../../lib/api/isGone';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { Composer } from './Composer';
import { OpeningPost, ReplyCard } from './PostCards';
import { categoryStrings, forumStrings } from './strings';
import { SuspensionNotice } from './SuspensionNotice';
import { useForumWrite } from './useForumWrite';
import { usePostActions } from './usePostActions';

function ReplyBox({ topicId, onPosted }: { topicId: string; onPosted: (id: string) => void }) {
  const t = useStrings(forumStrings);
  const { toast } = useOverlays();
  const write = useForumWrite();

  async function post(id: string, body: string) {
    await write('POST', `/forum/topics/${topicId}/replies`, { id, body });
    toast({ text: t('replyPosted') });
    onPosted(id);
  }

  if (useOwnProfile().suspended) return <SuspensionNotice />;
  return (
    <Composer
      key={topicId}
      draftName={`reply/${topicId}`}
      label={t('writeReply')}
      sendLabel={t('sendReply')}
      limit={POST_LENGTH}
      onSend={post}
    />
  );
}

export function TopicScreen() {
  const [t, categoryName] = [useStrings(forumStrings), useStrings(categoryStrings)];
  const path = `/forum/topics/${encodeURIComponent(useLocalSearchParams<{ id: string }>().id)}`;
  const read = useServerQuery<Topic>(path, { keep: true, staleTime: 0 });
  const replies = usePagedQuery<Reply>(`${path}/replies`, { keep: true, staleTime: 0 });
  const { actionsOn, openMenu, dialog } = usePostActions();

  const list = useRef<FlashListRef<Reply>>(null);
  const [postedId, setPostedId] = useState('');
  const shownPostedId = replies.data?.find(({ id }) => id === postedId)?.id;
  useEffect(() => {
    if (shownPostedId) list.current?.scrollToEnd();
  }, [shownPostedId]);

  function refetch() {
    void read.refetch();
    return replies.refetch();
  }

  if (isGone(read)) return <GoneScreen />;
  return (
    <Screen
      scroll={false}
      title={t('topic')}
      subtitle={read.data && categoryName(read.data.category)}
      offlineText={t('offline')}
      footer={
        read.data?.hidden === false && <ReplyBox topicId={read.data.id} onPosted={setPostedId} />
      }
    >
      <WhenRead read={read}>
        {(topic) => (
          <PagedList
            ref={list}
            read={{ ...replies, refetch }}
            keyOf={({ id }) => id}
            row={(reply) => (
              <ReplyCard
                reply={reply}
                onMenu={actionsOn(reply).length > 0 ? () => openMenu(reply) : undefined}
              />
            )}
            header={
              <>
                <OpeningPost topic={topic} actions={actionsOn(topic)} />
                {topic.replyCount > 0 && (
                  <SectionHead title={t('replies', { count: topic.replyCount })} />
                )}
              </>
            }
            empty={
              topic.hidden ? undefined : (
                <EmptyCard
                  icon="message-square"
                  title={t('noReplies')}
                  message={t('noRepliesHint')}
                />
              )
            }
          />
        )}
      </WhenRead>
      {dialog}
    </Screen>
  );
}
