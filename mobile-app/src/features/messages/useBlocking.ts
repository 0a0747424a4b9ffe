import type { Member } from '@divit/domain/forum/member';
import type { MenuAction } from '../../components/ActionMenu';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { messageStrings } from './strings';

export const BLOCKED_PATH = '/me/blocked';

/** Gives the action that blocks a teacher, or unblocks one who is blocked. */
export function useBlocking(): (member: Member, isBlocked: boolean) => MenuAction {
  const t = useStrings(messageStrings);
  const { server, reads, courier } = useDesk();
  const { confirm, toast } = useOverlays();

  const { run } = useAction(async ({ id, name }: Member, block: boolean) => {
    const question = { title: t('blockTitle', { name }), message: t('blockMessage') };
    if (block && !(await confirm({ ...question, action: t('block'), danger: true }))) return;
    await server.send(block ? 'PUT' : 'DELETE', `${BLOCKED_PATH}/${id}`);
    // The sync brings her profile, which is where a thread learns of a block.
    await Promise.all([courier.syncNow(), reads.invalidateQueries({ queryKey: [BLOCKED_PATH] })]);
    toast({ text: t(block ? 'nowBlocked' : 'nowUnblocked', { name }) });
  });

  return (member, isBlocked) =>
    isBlocked
      ? { label: t('unblock'), icon: 'unlock', onPress: () => run(member, false) }
      : { label: t('block'), icon: 'slash', danger: true, onPress: () => run(member, true) };
}
