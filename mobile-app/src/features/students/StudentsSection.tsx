import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { findPupils, sharedNumbers } from '@divit/domain/rosters/rosterView';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { classStrings } from '../classes/strings';
import { openImport } from '../rosterImport/openImport';
import { AddStudentDialog } from './AddStudentDialog';
import { EditStudentDialog } from './EditStudentDialog';
import { RosterBar } from './RosterBar';
import { RosterRow } from './RosterRow';
import { RosterTools, type RosterFilter } from './RosterTools';
import { studentStrings } from './strings';
import { StudentActions } from './StudentActions';

function EmptyRoster({ classId, onAdd }: { classId: string; onAdd: () => void }) {
  const t = useStrings(studentStrings);
  const label = useStrings(classStrings)('import');
  return (
    <EmptyCard
      icon="users"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ icon: 'download', label, onPress: () => openImport(classId) }}
    >
      <Button look="secondary" icon="user-plus" label={t('add')} onPress={onAdd} />
    </EmptyCard>
  );
}

export function StudentsSection({ schoolClass: { id: classId } }: { schoolClass: SchoolClass }) {
  const t = useStrings(studentStrings);
  const common = useStrings(commonStrings);
  const pupils = useRecords((records) => records.under('students', classId));
  const [filter, setFilter] = useState<RosterFilter>({ query: '', order: 'number' });
  const [open, setOpen] = useState<{ add?: true; edit?: Pupil; menu?: Pupil }>({});
  const [add, close] = [() => setOpen({ add: true }), () => setOpen({})];

  const found = findPupils(pupils, filter.query, filter.order);
  const present = found.filter(({ active }) => active);
  const shared = sharedNumbers(pupils);

  return (
    <>
      <LongList
        items={[...present, ...found.filter(({ active }) => !active)]}
        keyOf={({ id }) => id}
        header={
          pupils.length > 0 && (
            <>
              <RosterTools count={present.length} filter={filter} onFilter={setFilter} />
              {shared.length > 0 && (
                <Notice
                  tone="warning"
                  text={t('sameNumberNotice', { numbers: shared.join(', ') })}
                />
              )}
            </>
          )
        }
        row={(pupil, index) => (
          <Column gap={8}>
            {index === present.length && (
              <SectionHead title={t('inactive')} hint={t('inactiveHint')} />
            )}
            <RosterRow
              pupil={pupil}
              sharesNumber={pupil.active && shared.includes(pupil.number)}
              onEdit={() => setOpen({ edit: pupil })}
              onMenu={() => setOpen({ menu: pupil })}
            />
          </Column>
        )}
        empty={
          pupils.length > 0 ? (
            <EmptyCard icon="search" title={common('noMatches')} />
          ) : (
            <EmptyRoster classId={classId} onAdd={add} />
          )
        }
      />
      {pupils.length > 0 && <RosterBar classId={classId} onAdd={add} />}
      {open.add && <AddStudentDialog classId={classId} onClose={close} />}
      {open.edit && <EditStudentDialog pupil={open.edit} onClose={close} />}
      {open.menu && (
        <StudentActions
          pupil={open.menu}
          onEdit={() => setOpen({ edit: open.menu })}
          onClose={close}
        />
      )}
    </>
  );
}
