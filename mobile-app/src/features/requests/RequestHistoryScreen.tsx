import type { Allowance } from '@divit/domain/requests/request';
import { router } from 'expo-router';
import { SummaryBand } from '../../components/Figures';
import { Meter } from '../../components/Meter';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useOwnProfile } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { RequestCard } from './RequestCard';
import { requestStrings } from './strings';
import { useRequestHistory, type ListedRequest } from './useRequestHistory';
import { useSendRequest } from './useSendRequest';

function LeftToday({ allowance }: { allowance: Allowance }) {
  const t = useStrings(requestStrings);
  const { docEmail } = useOwnProfile();
  return (
    <SummaryBand>
      <Words type="cardTitle" ink="onNavy">
        {t('leftToday', allowance)}
      </Words>
      <Meter
        ink="gold"
        label={t('leftToday', allowance)}
        share={allowance.left / allowance.limit}
      />
      <Words type="small" ink="onNavy">
        {t('goesTo', { address: docEmail })}
      </Words>
    </SummaryBand>
  );
}

export function RequestHistoryScreen() {
  const t = useStrings(requestStrings);
  const { notSaved } = useDesk().ledger;
  const { toast } = useOverlays();
  const { requests, history, allowance } = useRequestHistory();
  const { send } = useSendRequest();

  const sendAgain = useAction(async ({ type, params, refusal }: ListedRequest) => {
    if (!(await send({ type, params }))) return;
    toast({ text: t('queuedAgain') });
    if (refusal) await notSaved.dismiss([refusal.noteId]);
  });

  const empty = (
    <EmptyCard
      icon="send"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{
        icon: 'file-text',
        label: t('emptyAction'),
        onPress: () => router.dismissTo('/documents'),
      }}
    />
  );

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} offlineText={t('offline')} scroll={false}>
      <PagedList
        read={{ ...history, data: history.data || requests.length > 0 ? requests : undefined }}
        keyOf={({ id }) => id}
        header={allowance && <LeftToday allowance={allowance} />}
        row={(request) => (
          <RequestCard request={request} onSendAgain={() => sendAgain.run(request)} />
        )}
        empty={empty}
      />
    </Screen>
  );
}
