import type { Post, Reply, Topic } from '@divit/domain/forum/post';
import { StyleSheet } from 'react-native';
import type { MenuAction } from '../../components/ActionMenu';
import { Button, GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { Byline, WhyHidden } from './postParts';
import { forumStrings } from './strings';

/** Grouped under the post's name, since a list of posts repeats the same buttons. */
export function PostButtons({ post, actions }: { post: Post; actions: readonly MenuAction[] }) {
  return (
    <Row wrap role="group" aria-label={'title' in post ? post.title : post.authorName}>
      {actions.map(({ danger, ...action }) => (
        <Button key={action.label} grow look={danger ? 'danger' : 'secondary'} {...action} />
      ))}
    </Row>
  );
}

export function OpeningPost({ topic, actions }: { topic: Topic; actions: readonly MenuAction[] }) {
  return (
    <Card style={styles.opening}>
      <WhyHidden post={topic} />
      <Words type="section" role="heading" aria-level={2} selectable>
        {topic.title}
      </Words>
      <Byline post={topic} />
      <Words selectable>{topic.body}</Words>
      {actions.length > 0 && <PostButtons post={topic} actions={actions} />}
    </Card>
  );
}

type ReplyProps = {
  reply: Reply;
  /** A search led her to this one. */ found: boolean;
  onMenu?: () => void;
};

export function ReplyCard({ reply, found, onMenu }: ReplyProps) {
  const label = useStrings(forumStrings)('actionsFor', { name: reply.authorName });
  return (
    <Card tone={found ? 'info' : undefined}>
      <Byline post={reply}>
        {onMenu && (
          <GlyphButton icon="more-vertical" label={label} onPress={onMenu} style={styles.menu} />
        )}
      </Byline>
      <WhyHidden post={reply} />
      <Words selectable>{reply.body}</Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  opening: { gap: 12 },
  menu: { marginVertical: -4, marginRight: -8 },
});
