import type { ForumCategory, Topic } from '@divit/domain/forum/post';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { GlyphButton } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { SearchField } from '../../components/fields/SearchField';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { useOwnProfile } from '../../hooks/useRecords';
import { usePagedQuery } from '../../hooks/useServerQuery';
import { useSettled } from '../../hooks/useSettled';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { MessagesButton } from '../messages/MessagesButton';
import { forumStrings } from './strings';
import { SuspensionNotice } from './SuspensionNotice';
import { TopicCard } from './TopicCard';
import { useCategoryChoices } from './TopicInputs';

export function ForumScreen() {
  const t = useStrings(forumStrings);
  const { suspended } = useOwnProfile();
  const choices = [
    { value: undefined, label: useStrings(commonStrings)('all') },
    ...useCategoryChoices(),
  ];
  const [category, setCategory] = useState<ForumCategory>();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim()) || undefined;
  // The tab stays mounted, so it is her coming back to it that reads a stale list afresh.
  const topics = usePagedQuery<Topic>('/forum/topics', {
    query: { category, q },
    keep: !q,
    enabled: useIsFocused(),
  });
  const newTopic = suspended
    ? undefined
    : { label: t('newTopic'), onPress: () => router.push('/topic/new') };

  return (
    <Screen
      tab
      scroll={false}
      title={t('title')}
      subtitle={t('subtitle')}
      offlineText={t('offline')}
      actions={
        <>
          <MessagesButton />
          {newTopic && <GlyphButton look="primary" icon="plus" {...newTopic} />}
        </>
      }
    >
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      <Pills
        scroll
        label={t('category')}
        choices={choices}
        value={category}
        onChange={setCategory}
      />
      <PagedList
        key={`${category}/${q}`}
        read={topics}
        keyOf={({ id }) => id}
        row={(topic) => <TopicCard topic={topic} />}
        header={suspended && <SuspensionNotice />}
        empty={
          <EmptyCard
            icon={q ? 'search' : 'message-circle'}
            title={t(q ? 'noMatches' : 'noTopics')}
            message={t(q ? 'noMatchesHint' : 'noTopicsHint')}
            action={newTopic}
          />
        }
      />
    </Screen>
  );
}
