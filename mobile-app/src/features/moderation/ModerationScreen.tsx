import type { Member } from '@divit/domain/forum/member';
import { REPORTS_TO_HIDE, type PostReview, type QueuedReport } from '@divit/domain/forum/report';
import { groupInto } from '@divit/domain/lists';
import { useMemo, useState } from 'react';
import { SectionTabs } from '../../components/Choices';
import { LongList } from '../../components/LongList';
import { PagedList } from '../../components/PagedList';
import { EmptyCard, WhenRead } from '../../components/States';
import { usePagedQuery, useServerQuery } from '../../hooks/useServerQuery';
import { useStrings } from '../../lib/i18n/useStrings';
import { SharedContentScreen } from '../admin/SharedContentScreen';
import { MemberCard } from '../forum/MemberCard';
import { ReviewCard, type Review } from './ReviewCard';
import { moderationStrings } from './strings';
import { useModeration } from './useModeration';

const ALWAYS_AFRESH = { staleTime: 0 };
const REVIEW_ROWS = {
  keyOf: ({ post }: Review) => post.id,
  row: (review: Review) => <ReviewCard {...review} />,
};

const reviewsByPost = (queue: readonly QueuedReport[]): Review[] =>
  [...groupInto(queue, ({ post }) => post.id).values()].flatMap((reports) =>
    reports.slice(0, 1).map(({ post, authorSuspended }) => ({ post, authorSuspended, reports })),
  );

function OpenReports() {
  const t = useStrings(moderationStrings);
  const queue = usePagedQuery<QueuedReport>('/admin/reports', ALWAYS_AFRESH);
  const data = useMemo(() => queue.data && reviewsByPost(queue.data), [queue.data]);
  return (
    <PagedList
      {...REVIEW_ROWS}
      read={{ ...queue, data }}
      empty={<EmptyCard icon="check-circle" title={t('noReports')} message={t('noReportsHint')} />}
    />
  );
}

function HiddenPosts() {
  const t = useStrings(moderationStrings);
  return (
    <PagedList
      {...REVIEW_ROWS}
      read={usePagedQuery<PostReview>('/admin/hidden-posts', ALWAYS_AFRESH)}
      empty={<EmptyCard icon="eye" title={t('noHidden')} message={t('noHiddenHint')} />}
    />
  );
}

function SuspendedTeachers() {
  const t = useStrings(moderationStrings);
  const { changeOfStanding } = useModeration();
  return (
    <WhenRead read={useServerQuery<Member[]>('/admin/suspensions', ALWAYS_AFRESH)}>
      {(members) => (
        <LongList
          items={members}
          keyOf={({ id }) => id}
          row={(member) => <MemberCard member={member} action={changeOfStanding(member, true)} />}
          empty={<EmptyCard icon="users" title={t('noSuspended')} message={t('noSuspendedHint')} />}
        />
      )}
    </WhenRead>
  );
}

const SECTIONS = ['open', 'hidden', 'suspended'] as const;

export function ModerationScreen() {
  const t = useStrings(moderationStrings);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open');
  const choices = SECTIONS.map((value) => ({ value, label: t(value) }));
  return (
    <SharedContentScreen
      scroll={false}
      title={t('title')}
      subtitle={t('subtitle', { count: REPORTS_TO_HIDE })}
    >
      <SectionTabs label={t('title')} choices={choices} value={section} onChange={setSection} />
      {section === 'open' && <OpenReports />}
      {section === 'hidden' && <HiddenPosts />}
      {section === 'suspended' && <SuspendedTeachers />}
    </SharedContentScreen>
  );
}
