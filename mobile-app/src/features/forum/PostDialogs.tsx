import {
  pathOfPost,
  POST_LENGTH,
  replyFieldsSchema,
  topicFieldsSchema,
  type Post,
  type Reply,
  type Topic,
  type TopicFields,
} from '@divit/domain/forum/post';
import { REASON_LENGTH, reportReasonSchema, type PostReport } from '@divit/domain/forum/report';
import { changedFields } from '@divit/domain/records/sameValue';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextPrompt } from '../../components/forms/TextPrompt';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { forumStrings } from './strings';
import { TopicInputs } from './TopicInputs';
import { useForumWrite } from './useForumWrite';

type Props<Of = Post> = { post: Of; onClose: () => void };

function useRevision(post: Post) {
  const write = useForumWrite();
  return async (fields: Partial<TopicFields>) => {
    const patch = changedFields(post, fields);
    if (Object.keys(patch).length > 0) await write('PATCH', `/forum/${pathOfPost(post)}`, patch);
  };
}

function EditTopicDialog({ post, onClose }: Props<Topic>) {
  const t = useStrings(forumStrings);
  const form = useSchemaForm(topicFieldsSchema, post);
  return (
    <FormDialog title={t('editTopic')} form={form} onSave={useRevision(post)} onClose={onClose}>
      <TopicInputs control={form.control} />
    </FormDialog>
  );
}

function EditReplyDialog({ post, onClose }: Props<Reply>) {
  const revise = useRevision(post);
  const t = useStrings(forumStrings);
  return (
    <TextPrompt
      title={t('editReply')}
      label={t('topicBody')}
      rule={replyFieldsSchema.shape.body}
      initial={post.body}
      lines={6}
      limit={POST_LENGTH}
      onSave={(body) => revise({ body })}
      onClose={onClose}
    />
  );
}

export function EditPostDialog({ post, onClose }: Props) {
  if ('title' in post) return <EditTopicDialog post={post} onClose={onClose} />;
  return <EditReplyDialog post={post} onClose={onClose} />;
}

export function ReportDialog({ post, onClose }: Props) {
  const t = useStrings(forumStrings);
  const { toast } = useOverlays();
  const write = useForumWrite();

  async function send(reason: string) {
    const { status } = await write<PostReport>('POST', '/forum/reports', {
      targetPath: pathOfPost(post),
      reason,
    });
    toast({ text: t(status === 'open' ? 'reported' : 'alreadyReviewed') });
  }
  return (
    <TextPrompt
      title={t('reportTitle')}
      label={t('reason')}
      hint={t('reasonHint')}
      rule={reportReasonSchema.shape.reason}
      lines={3}
      limit={REASON_LENGTH}
      saveLabel={t('sendReport')}
      onSave={send}
      onClose={onClose}
    />
  );
}
