import { router } from 'expo-router';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { Screen } from './Screen';
import { EmptyCard } from './States';

/** For an unknown address, or a record that was deleted, perhaps on her other phone. */
export function GoneScreen() {
  const t = useStrings(commonStrings);
  return (
    <Screen title="Divit">
      <EmptyCard
        icon="compass"
        title={t('goneTitle')}
        message={t('goneMessage')}
        action={{ icon: 'home', label: t('goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
