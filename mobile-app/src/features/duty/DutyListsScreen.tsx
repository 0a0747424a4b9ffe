import { latestWeekFirst } from '@divit/domain/duty/dutyWeek';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { DutyListCard } from './DutyListCard';
import { DutyListDialog } from './DutyListDialog';
import { dutyStrings } from './strings';

const open = (id: string) => router.push({ pathname: '/duty-list', params: { id } });

export function DutyListsScreen() {
  const t = useStrings(dutyStrings);
  const lists = useRecords((records) => latestWeekFirst(records.all('duty-lists')));
  const [adding, setAdding] = useState(false);
  const add = { label: t('add'), onPress: () => setAdding(true) };

  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={t('subtitle')}
      footer={lists.length > 0 && <Button icon="plus" {...add} />}
    >
      <LongList
        items={lists}
        keyOf={({ id }) => id}
        row={(list) => <DutyListCard list={list} onPress={() => open(list.id)} />}
        empty={
          <EmptyCard
            icon="map-pin"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={add}
          />
        }
      />
      {adding && <DutyListDialog onAdded={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
