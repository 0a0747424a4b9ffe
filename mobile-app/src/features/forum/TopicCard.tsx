import { showMomentBriefly } from '@divit/domain/dates/moments';
import type { Topic } from '@divit/domain/forum/post';
import { cleanLine } from '@divit/domain/text/text';
import { router } from 'expo-router';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { HiddenBadge } from './postParts';
import { categoryStrings, forumStrings } from './strings';

// Enough to fill two lines on a tablet, without laying out a whole post in every row.
const EXCERPT_LENGTH = 280;

export function TopicCard({ topic }: { topic: Topic }) {
  const t = useStrings(forumStrings);
  const replyInk = topic.replyCount > 0 ? 'action' : 'muted';
  const atReply = topic.foundInReply ? `?reply=${topic.foundInReply.id}` : '';
  return (
    <Card onPress={() => router.push(`/topic/${topic.id}${atReply}`)}>
      <Row spread>
        <Row wrap grow>
          <Badge text={useStrings(categoryStrings)(topic.category)} />
          <HiddenBadge post={topic} />
        </Row>
        <Words type="caption" ink="muted">
          {showMomentBriefly(topic.createdAt, useToday(), useLanguage())}
        </Words>
      </Row>
      <Column gap={2}>
        <Words type="cardTitle" numberOfLines={3}>
          {topic.title}
        </Words>
        <Words type="small" ink="muted" numberOfLines={2}>
          {topic.foundInReply
            ? t('inReply', { text: topic.foundInReply.passage })
            : cleanLine(topic.body.slice(0, EXCERPT_LENGTH))}
        </Words>
      </Column>
      <Row gap={6}>
        <Glyph name="user" size={14} />
        <Words type="label" ink="muted" numberOfLines={1} grow>
          {topic.authorName}
        </Words>
        <Glyph name="message-square" ink={replyInk} size={14} />
        <Words type="label" ink={replyInk}>
          {t('replies', { count: topic.replyCount })}
        </Words>
      </Row>
    </Card>
  );
}
