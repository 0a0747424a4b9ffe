import { pathOfPost, type Post } from '@divit/domain/forum/post';
import { useState } from 'react';
import { ActionDialog, type MenuAction } from '../../components/ActionMenu';
import { useAction } from '../../hooks/useAction';
import { useOwnProfile } from '../../hooks/useRecords';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useOpenThread } from '../messages/useOpenThread';
import { useModeration } from '../moderation/useModeration';
import { EditPostDialog, ReportDialog } from './PostDialogs';
import { forumStrings } from './strings';
import { useForumWrite } from './useForumWrite';

/** What a teacher may do with each post. The screen mounts `dialog`, since rows keep no state. */
export function usePostActions() {
  const [t, common] = [useStrings(forumStrings), useStrings(commonStrings)];
  const { id: ownId, suspended, isAdmin } = useOwnProfile();
  const { confirm } = useOverlays();
  const write = useForumWrite();
  const openThread = useOpenThread();
  const { rulingOn } = useModeration();
  const [open, setOpen] = useState<{ dialog: 'menu' | 'edit' | 'report'; post: Post }>();
  const close = () => setOpen(undefined);

  const remove = useAction(async (post: Post) => {
    const asked = 'title' in post ? 'deleteTopic' : 'deleteReply';
    const question = { title: t(asked), message: t(`${asked}Message`), action: common('delete') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await write('DELETE', `/forum/${pathOfPost(post)}`);
    if ('title' in post) goBack();
  });

  function actionsOn(post: Post): MenuAction[] {
    const { authorId, hidden } = post;
    const isOwn = authorId === ownId;
    const mayAnswer = !isOwn && !suspended;
    const actions: (MenuAction | false)[] = [
      isOwn &&
        !suspended &&
        !hidden && {
          label: common('edit'),
          icon: 'edit-2',
          onPress: () => setOpen({ dialog: 'edit', post }),
        },
      isOwn && {
        label: common('delete'),
        icon: 'trash-2',
        danger: true,
        onPress: () => remove.run(post),
      },
      mayAnswer &&
        authorId !== null && {
          label: t('messageAuthor'),
          icon: 'mail',
          onPress: () => openThread(authorId),
        },
      mayAnswer &&
        !hidden && {
          label: t('report'),
          icon: 'flag',
          onPress: () => setOpen({ dialog: 'report', post }),
        },
      isAdmin && rulingOn(post, hidden ? 'restore' : 'hide'),
    ];
    return actions.filter((action) => action !== false);
  }

  const dialog =
    open &&
    {
      menu: (
        <ActionDialog title={open.post.authorName} actions={actionsOn(open.post)} onClose={close} />
      ),
      edit: <EditPostDialog post={open.post} onClose={close} />,
      report: <ReportDialog post={open.post} onClose={close} />,
    }[open.dialog];

  return { actionsOn, openMenu: (post: Post) => setOpen({ dialog: 'menu', post }), dialog };
}
