import type { Member } from '@divit/domain/forum/member';
import type { Post } from '@divit/domain/forum/post';
import type { MenuAction } from '../../components/ActionMenu';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useForumWrite } from '../forum/useForumWrite';
import { moderationStrings } from './strings';

const LEAVES_HIDDEN = { hide: true, keepHidden: true, restore: false, dismiss: false };

/** An admin's actions on posts and their authors. */
export function useModeration() {
  const t = useStrings(moderationStrings);
  const { confirm, toast, toastError } = useOverlays();
  const write = useForumWrite();

  const rule = useAction(async (post: Post, hidden: boolean) => {
    const path = `/admin/posts/${post.id}`;
    await write('PUT', path, { hidden });
    const undo = () => void write('PUT', path, { hidden: post.hidden }).catch(toastError);
    toast({
      text: t(hidden ? 'nowHidden' : 'nowVisible'),
      onUndo: hidden === post.hidden ? undefined : undo,
    });
  });

  const suspend = useAction(async ({ id, name }: Member) => {
    const question = { title: t('suspendTitle', { name }), message: t('suspendMessage') };
    if (!(await confirm({ ...question, action: t('suspend'), danger: true }))) return;
    await write('PUT', `/admin/suspensions/${id}`);
    toast({ text: t('nowSuspended', { name }) });
  });

  const lift = useAction(async ({ id, name }: Member) => {
    await write('DELETE', `/admin/suspensions/${id}`);
    toast({ text: t('nowLifted', { name }) });
  });

  return {
    rulingOn: (post: Post, ruling: keyof typeof LEAVES_HIDDEN): MenuAction => ({
      label: t(ruling),
      icon: LEAVES_HIDDEN[ruling] ? 'eye-off' : 'eye',
      onPress: () => rule.run(post, LEAVES_HIDDEN[ruling]),
    }),
    changeOfStanding: (member: Member, suspended: boolean): MenuAction =>
      suspended
        ? { label: t('lift'), icon: 'unlock', onPress: () => lift.run(member) }
        : { label: t('suspend'), icon: 'user-x', danger: true, onPress: () => suspend.run(member) },
  };
}
