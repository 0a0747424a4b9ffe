import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk, useSession } from '../../providers/session';
import { useUnsentMessageCount } from '../messages/useUnsentMessageCount';
import { profileStrings } from './strings';

export function SignOutButton() {
  const t = useStrings(profileStrings);
  const session = useSession();
  const { courier, ledger, online$ } = useDesk();
  const { confirm } = useOverlays();
  const unsentMessages = useUnsentMessageCount();

  const { run, busy } = useAction(async () => {
    if (online$.peek()) await courier.syncNow();
    const count = ledger.waitingCount() + unsentMessages;
    const message = count > 0 ? t('signOutUnsent', { count }) : t('signOutMessage');
    const question = { title: t('signOutTitle'), message, action: t('signOut'), danger: count > 0 };
    if (await confirm(question)) await session.signOut();
  });
  return <Button look="secondary" icon="log-out" label={t('signOut')} busy={busy} onPress={run} />;
}
