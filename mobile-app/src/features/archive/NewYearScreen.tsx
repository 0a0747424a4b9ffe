import { carriesInto, carryEdits, type Carry } from '@divit/domain/classes/carryUp';
import type { ClassDraft } from '@divit/domain/classes/classDraft';
import { yearToPrepare } from '@divit/domain/classes/classYears';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk, useServices } from '../../providers/session';
import { ClassDialog } from '../classes/ClassDialog';
import { useGoToClasses } from '../classes/useGoToClasses';
import { CarryCard } from './CarryCard';
import { archiveStrings } from './strings';

export function NewYearScreen() {
  const t = useStrings(archiveStrings);
  const { save, ledger } = useDesk();
  const { newId } = useServices();
  const { toast } = useOverlays();
  const goToClasses = useGoToClasses();
  const year = yearToPrepare(useToday());
  // Both by the id of the class that is carried.
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [described, setDescribed] = useState<Record<string, ClassDraft>>({});
  const [changing, setChanging] = useState<Carry>();

  const carries = useRecords((records) => carriesInto(records, year, described));
  const isTicked = ({ from, state }: Carry) =>
    state !== 'done' && (ticks[from.id] ?? state === 'ready');
  const ticked = carries.filter(isTicked);

  const carryUp = useAction(async () => {
    await save(ticked.flatMap((carry) => carryEdits(ledger.records, carry, newId)));
    toast({ text: t('carried', { year }) });
    router.dismissTo('/classes');
  });

  return (
    <Screen
      scroll={false}
      title={t('newYear')}
      subtitle={carries.length > 0 ? t('newYearSubtitle', { year }) : undefined}
      footer={
        carries.length > 0 && (
          <Button
            icon="trending-up"
            label={t(ticked.length > 0 ? 'carryCount' : 'carryUp', { count: ticked.length })}
            disabled={ticked.length === 0}
            busy={carryUp.busy}
            onPress={carryUp.run}
          />
        )
      }
    >
      <LongList
        items={carries}
        keyOf={({ from }) => from.id}
        header={carries.length > 0 && <Notice text={t('whatMoves')} />}
        row={(carry) => (
          <CarryCard
            carry={carry}
            ticked={isTicked(carry)}
            onTick={(tick) => setTicks({ ...ticks, [carry.from.id]: tick })}
            onChange={() => setChanging(carry)}
          />
        )}
        empty={
          <EmptyCard
            icon="trending-up"
            title={t('noneTitle')}
            message={t('noneMessage')}
            action={goToClasses}
          />
        }
      />
      {changing && (
        <ClassDialog
          title={t('newClass')}
          initial={changing.to}
          onSave={(draft) => setDescribed({ ...described, [changing.from.id]: draft })}
          onClose={() => setChanging(undefined)}
        />
      )}
    </Screen>
  );
}
