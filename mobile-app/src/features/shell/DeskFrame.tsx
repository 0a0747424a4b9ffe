import { useSelector } from '@legendapp/state/react';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Awaiting } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { DeskContext, useDesk, useSession } from '../../providers/session';
import { LibraryKeeper } from '../library/useLibraryFiles';
import { MessagingHost } from '../messages/MessagingHost';
import { OutcomesKeeper } from '../plans/OutcomesKeeper';
import { ProfileSetupScreen } from '../profile/ProfileSetupScreen';
import { PlainStack } from './PlainStack';
import { shellStrings } from './strings';

function FirstSyncScreen() {
  const t = useStrings(shellStrings);
  const session = useSession();
  const { courier, ledger, undecidedCount } = useDesk();
  const error = useSelector(() => courier.fault.get());
  // She cannot see from here what is unsent, so any such entries wait for her return.
  const signOut = () =>
    ledger.waitingCount() + undecidedCount() > 0 ? session.leave('keep') : session.signOut();
  return (
    <Screen root title="Divit" subtitle={t('fetching')}>
      <Awaiting read={{ error, refetch: () => courier.syncNow() }} />
      {!!error && <Button look="quiet" label={t('signOut')} onPress={signOut} />}
    </Screen>
  );
}

function DeskScreens() {
  const { ledger, courier } = useDesk();
  const name = useSelector(() => ledger.profile.get()?.displayName);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // On leaving too, since the system may not let the usual timer fire.
      void courier.syncNow();
    });
    return () => listener.remove();
  }, [courier]);

  if (name === undefined) return <FirstSyncScreen />;
  if (name === '') return <ProfileSetupScreen />;
  return (
    <MessagingHost>
      <LibraryKeeper />
      <OutcomesKeeper />
      <PlainStack>
        <Stack.Screen name="(tabs)" />
      </PlainStack>
    </MessagingHost>
  );
}

export function DeskFrame() {
  const session = useSession();
  const desk = useSelector(() => session.desk.get());
  if (!desk) return null;
  return (
    <DeskContext key={desk.userId} value={desk}>
      <QueryClientProvider client={desk.reads}>
        <DeskScreens />
      </QueryClientProvider>
    </DeskContext>
  );
}
