import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { rosterOf, type Pupil } from '@divit/domain/records/kinds/students';
import { findPupils } from '@divit/domain/rosters/rosterView';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pills } from '../../components/Choices';
import { SearchField } from '../../components/fields/SearchField';
import { LongList } from '../../components/LongList';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { SectionBar } from '../../components/SectionBar';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { ParentEditor } from './ParentEditor';
import { ParentRow } from './ParentRow';
import { parentStrings } from './strings';
import { useParentEditing } from './useParentEditing';

export function ParentsSection({ schoolClass: { id: classId } }: { schoolClass: SchoolClass }) {
  const t = useStrings(parentStrings);
  const common = useStrings(commonStrings);
  const roster = useRecords((records) => rosterOf(records, classId));
  const [query, setQuery] = useState('');
  const [onlyMissing, setOnlyMissing] = useState(false);
  const editing = useParentEditing();

  const missing = roster.filter(({ parentPhone }) => !parentPhone);
  const shown = findPupils(onlyMissing ? missing : roster, query, 'number');

  // At the top of the list, the open row and its buttons are clear of the keyboard.
  const list = useRef<FlashListRef<Pupil>>(null);
  const raise = useEffectEvent((openId?: string) => {
    const index = shown.findIndex(({ id }) => id === openId);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => raise(editing.openId), [editing.openId]);

  if (roster.length === 0) return <NoStudentsCard />;
  const print = () => openPaper('parentPhones', { classId });
  return (
    <>
      <LongList
        ref={list}
        items={shown}
        keyOf={({ id }) => id}
        header={
          <>
            <SearchField label={t('search')} value={query} onChange={setQuery} />
            <Pills
              label={t('show')}
              choices={[
                { value: false, label: t('all', { count: roster.length }) },
                { value: true, label: t('withoutPhone', { count: missing.length }) },
              ]}
              value={onlyMissing}
              onChange={setOnlyMissing}
            />
          </>
        }
        row={(pupil, index) =>
          pupil.id === editing.openId ? (
            <ParentEditor key={pupil.id} pupil={pupil} next={shown[index + 1]} editing={editing} />
          ) : (
            <ParentRow pupil={pupil} onEdit={() => editing.open(pupil)} />
          )
        }
        empty={
          query ? (
            <EmptyCard icon="search" title={common('noMatches')} />
          ) : (
            <EmptyCard icon="check-circle" title={t('complete')} />
          )
        }
      />
      {!shown.some(({ id }) => id === editing.openId) && (
        <SectionBar
          main={{ icon: 'printer', label: t('print'), onPress: () => editing.open().then(print) }}
        />
      )}
    </>
  );
}
