import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { sessionStrings } from '../../lib/session/strings';
import { useOverlays } from '../../providers/overlays';
import { useDesk, useSession } from '../../providers/session';
import { profileStrings } from './strings';

export function SignOutButton({ unsentMessages = 0 }) {
  const t = useStrings(profileStrings);
  const warning = useStrings(sessionStrings);
  const session = useSession();
  const { courier, ledger, online$, undecidedCount } = useDesk();
  const { confirm } = useOverlays();

  const { run, busy } = useAction(async () => {
    if (online$.peek()) await courier.syncNow();
    const [unsent, undecided] = [ledger.waitingCount() + unsentMessages, undecidedCount()];
    const losses = [
      unsent > 0 && t('signOutUnsent', { count: unsent }),
      undecided > 0 && warning('undecided', { count: undecided }),
    ].filter(Boolean);
    const question = {
      title: t('signOutTitle'),
      message: losses.join('\n\n') || t('signOutMessage'),
      action: t('signOut'),
      danger: losses.length > 0,
    };
    if (await confirm(question)) await session.signOut();
  });
  return <Button look="secondary" icon="log-out" label={t('signOut')} busy={busy} onPress={run} />;
}
