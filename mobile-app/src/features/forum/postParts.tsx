import { showMoment } from '@divit/domain/dates/moments';
import type { Post } from '@divit/domain/forum/post';
import { REPORTS_TO_HIDE } from '@divit/domain/forum/report';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { Avatar } from './Avatar';
import { forumStrings } from './strings';

/** Who wrote a post and when. Its children go at the end of the line. */
export function Byline({ post, children }: { post: Post; children?: ReactNode }) {
  const t = useStrings(forumStrings);
  const moment = showMoment(post.createdAt, useToday(), useLanguage());
  return (
    <Row gap={10}>
      <Avatar id={post.authorId} name={post.authorName} />
      <Column gap={0} grow>
        <Words type="strong" numberOfLines={2}>
          {post.authorName}
        </Words>
        <Words type="caption" ink="muted">
          {post.editedAt ? `${moment} · ${t('edited')}` : moment}
        </Words>
      </Column>
      {children}
    </Row>
  );
}

export function HiddenBadge({ post }: { post: Post }) {
  const t = useStrings(forumStrings);
  return post.hidden && <Badge tone="warning" icon="eye-off" text={t('hidden')} />;
}

export function WhyHidden({ post: { hiddenReason } }: { post: Post }) {
  const t = useStrings(forumStrings);
  if (!hiddenReason) return null;
  const why = hiddenReason === 'reports' ? 'hiddenByReports' : 'hiddenByModerator';
  return <Notice tone="warning" icon="eye-off" text={t(why, { count: REPORTS_TO_HIDE })} />;
}
