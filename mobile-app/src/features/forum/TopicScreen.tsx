import { POST_LENGTH } from '@divit/domain/forum/post';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { GoneScreen } from '../../components/GoneScreen';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard, WhenRead } from '../../components/States';
import { useOwnProfile } from '../../hooks/useRecords';
import { isGone } from '../../lib/api/isGone';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { Composer } from './Composer';
import { OpeningPost, ReplyCard } from './PostCards';
import { categoryStrings, forumStrings } from './strings';
import { SuspensionNotice } from './SuspensionNotice';
import { useForumWrite } from './useForumWrite';
import { useLiveTopic } from './useLiveTopic';
import { usePostActions } from './usePostActions';
import { useReplyPlace } from './useReplyPlace';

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
  const linked = useLocalSearchParams<{ id: string; reply?: string }>();
  const { read, replies } = useLiveTopic(linked.id);
  const { listProps, unseen, goToReply } = useReplyPlace({ read, replies }, linked.reply);
  const { actionsOn, openMenu, dialog } = usePostActions();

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
        read.data?.hidden === false && <ReplyBox topicId={read.data.id} onPosted={goToReply} />
      }
    >
      <WhenRead read={read}>
        {(topic) => (
          <PagedList
            {...listProps}
            read={{ ...replies, refetch }}
            keyOf={({ id }) => id}
            row={(reply) => (
              <ReplyCard
                reply={reply}
                found={reply.id === linked.reply}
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
      {unseen > 0 && (
        <Button
          icon="arrow-down"
          label={t('newReplies', { count: unseen })}
          onPress={() => goToReply()}
          style={styles.floating}
        />
      )}
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', bottom: 12, alignSelf: 'center', borderRadius: 22 },
});
