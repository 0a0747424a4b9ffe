import {
  topicSchema,
  topicFieldsSchema,
  type Topic,
  type TopicFields,
} from '@divit/domain/forum/post';
import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/States';
import { useDraft, type DraftKeeper } from '../../hooks/useDraft';
import { useOwnProfile } from '../../hooks/useRecords';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { forumStrings } from './strings';
import { SuspensionNotice } from './SuspensionNotice';
import { TopicInputs } from './TopicInputs';
import { useForumWrite } from './useForumWrite';

const BLANK: TopicFields = { category: 'general', title: '', body: '' };
const draftSchema = topicSchema.pick({ category: true, title: true, body: true });

/** Leaving asks nothing, since the draft is waiting when she returns. */
function NewTopicForm({ draft, keep, current }: DraftKeeper<TopicFields>) {
  const t = useStrings(forumStrings);
  const { suspended } = useOwnProfile();
  const { confirm } = useOverlays();
  const navigation = useNavigation();
  const write = useForumWrite();
  const form = useSchemaForm(topicFieldsSchema, draft?.words ?? BLANK);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') keep(values.title || values.body ? { ...values } : null);
        },
      }),
    [subscribe, keep],
  );

  const submission = useSubmit(form, async (fields) => {
    const { id } = await write<Topic>('POST', '/forum/topics', { ...fields, id: current()?.id });
    keep(null);
    if (navigation.isFocused()) router.replace(`/topic/${id}`);
  });

  async function discard() {
    const title = t('discardDraft');
    if (!(await confirm({ title, message: t('discardDraftMessage'), action: title, danger: true })))
      return;
    form.reset(BLANK);
    keep(null);
  }

  return (
    <Screen
      title={t('newTopic')}
      subtitle={t('newTopicHint')}
      offlineText={t('offlineDraft')}
      actions={draft && <GlyphButton icon="trash-2" label={t('discardDraft')} onPress={discard} />}
      footer={suspended ? <SuspensionNotice /> : <SubmitBar {...submission} label={t('post')} />}
    >
      <TopicInputs control={form.control} />
      <Button
        look="quiet"
        icon="book-open"
        label={t('rules')}
        onPress={() => router.push('/forum-rules')}
      />
    </Screen>
  );
}

export function NewTopicScreen() {
  const t = useStrings(forumStrings);
  const keeper = useDraft('topic', draftSchema);
  if (keeper.draft !== undefined) return <NewTopicForm {...keeper} />;
  return (
    <Screen title={t('newTopic')} subtitle={t('newTopicHint')}>
      <Skeleton rows={2} />
    </Screen>
  );
}
