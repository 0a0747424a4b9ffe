import type { PostReport, PostReview } from '@divit/domain/forum/report';
import { router } from 'expo-router';
import { Badge } from '../../components/Badge';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { RADIUS, themedStyles } from '../../theme/theme';
import { PostButtons } from '../forum/PostCards';
import { Byline, HiddenBadge } from '../forum/postParts';
import { moderationStrings } from './strings';
import { useModeration } from './useModeration';

function Reasons({ reports }: { reports: readonly PostReport[] }) {
  const t = useStrings(moderationStrings);
  return (
    <Column gap={4} style={useStyles().reasons}>
      <Row gap={6}>
        <Glyph name="flag" ink="danger" size={14} />
        <Words type="label" ink="danger">
          {t('reports', { count: reports.length })}
        </Words>
      </Row>
      {reports.map(({ id, reason }) => (
        <Words key={id} type="small" ink={reason ? 'text' : 'muted'}>
          {reason ? `“${reason}”` : t('reasonErased')}
        </Words>
      ))}
    </Column>
  );
}

export type Review = PostReview & { reports?: readonly PostReport[] };

export function ReviewCard({ post, authorSuspended, reports }: Review) {
  const t = useStrings(moderationStrings);
  const { userId } = useDesk();
  const { rulingOn, changeOfStanding } = useModeration();
  const { authorId, authorName, hidden } = post;

  const actions = [rulingOn(post, hidden ? 'restore' : 'dismiss')];
  if (reports) actions.push(rulingOn(post, hidden ? 'keepHidden' : 'hide'));
  if (authorId && authorId !== userId) {
    actions.push(changeOfStanding({ id: authorId, name: authorName }, authorSuspended));
  }

  return (
    <Card>
      <Row wrap>
        <Badge tone="neutral" text={t('title' in post ? 'topic' : 'reply')} />
        <HiddenBadge post={post} />
        {authorSuspended && <Badge tone="danger" icon="lock" text={t('authorSuspended')} />}
      </Row>
      <Byline post={post}>
        <GlyphButton
          icon="arrow-up-right"
          label={t('openTopic')}
          onPress={() => router.push(`/topic/${'title' in post ? post.id : post.topicId}`)}
        />
      </Byline>
      {'title' in post && <Words type="cardTitle">{post.title}</Words>}
      <Words selectable>{post.body}</Words>
      {reports && <Reasons reports={reports} />}
      <PostButtons post={post} actions={actions} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  reasons: {
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
}));
