import { useSelector } from '@legendapp/state/react';
import { Button } from '../../components/Button';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyCard, ErrorCard } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { RefusedCard } from './RefusedCard';
import { SetbackCard } from './SetbackCard';
import { syncStrings } from './strings';

export function NotSavedScreen() {
  const t = useStrings(syncStrings);
  const { ledger, courier } = useDesk();
  const { confirm } = useOverlays();
  const refused = useSelector(() => ledger.notSaved.items.get());
  const count = useSelector(() => ledger.waitingCount());
  const fault = useSelector(() => courier.fault.get());
  const setback = useSelector(() => courier.setback.get());

  const sync = useAction(() => courier.syncNow());
  const dismissAll = useAction(async () => {
    const question = {
      title: t('dismissAll'),
      message: t('dismissAllMessage'),
      action: t('dismiss'),
      danger: true,
    };
    if (await confirm(question)) await ledger.notSaved.dismiss(refused.map(({ id }) => id));
  });

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      footer={
        !setback && (
          <Button icon="refresh-cw" label={t('sendNow')} busy={sync.busy} onPress={sync.run} />
        )
      }
    >
      <LongList
        items={refused}
        keyOf={({ id }) => id}
        row={(item) => <RefusedCard refused={item} />}
        header={
          <>
            {setback && <SetbackCard count={setback.changes.length} />}
            {count > 0 && <Notice icon="upload-cloud" text={t('waiting', { count })} />}
            {!!fault && <ErrorCard title={t('failedTitle')} error={fault} onRetry={sync.run} />}
            {refused.length > 1 && (
              <Button look="secondary" label={t('dismissAll')} onPress={dismissAll.run} />
            )}
          </>
        }
        empty={
          count === 0 && !setback ? (
            <EmptyCard icon="check-circle" title={t('allSaved')} message={t('allSavedMessage')} />
          ) : undefined
        }
      />
    </Screen>
  );
}
