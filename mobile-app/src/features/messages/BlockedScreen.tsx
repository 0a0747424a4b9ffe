import type { Member } from '@divit/domain/forum/member';
import { router } from 'expo-router';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { Awaiting, EmptyCard } from '../../components/States';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useStrings } from '../../lib/i18n/useStrings';
import { MemberCard } from '../forum/MemberCard';
import { MessagesSwitch } from './MessagesSwitch';
import { messageStrings } from './strings';
import { BLOCKED_PATH, useBlocking } from './useBlocking';

export function BlockedScreen() {
  const t = useStrings(messageStrings);
  const blockAction = useBlocking();
  const blocked = useServerQuery<Member[]>(BLOCKED_PATH, { keep: true, staleTime: 0 });
  const nobody = (
    <EmptyCard
      icon="slash"
      title={t('nobodyBlocked')}
      message={t('nobodyBlockedHint')}
      action={{ label: t('title'), icon: 'mail', onPress: () => router.dismissTo('/messages') }}
    />
  );
  return (
    <Screen
      scroll={false}
      title={t('blockedTitle')}
      subtitle={t('blockedSubtitle')}
      offlineText={t('blockedOffline')}
    >
      <LongList
        items={blocked.data ?? []}
        keyOf={({ id }) => id}
        row={(member) => <MemberCard member={member} action={blockAction(member, true)} />}
        header={<MessagesSwitch />}
        empty={blocked.data ? nobody : <Awaiting read={blocked} />}
      />
    </Screen>
  );
}
