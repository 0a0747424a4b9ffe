import { classesByAge } from '@divit/domain/classes/classYears';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { ArchiveLink } from '../archive/ArchiveLink';
import { NewYearOffer } from '../archive/NewYearOffer';
import { openImport } from '../rosterImport/openImport';
import { shellStrings } from '../shell/strings';
import { TodayCard } from '../timetable/TodayCard';
import { ClassEditor } from './ClassEditor';
import { SchoolClassCard } from './SchoolClassCard';
import { classStrings } from './strings';

export function ClassesScreen() {
  const t = useStrings(classStrings);
  const today = useToday();
  const { archived, current, coming } = useRecords((records) => classesByAge(records, today));
  const [adding, setAdding] = useState(false);
  const classes = [...current, ...coming];
  const add = () => setAdding(true);

  return (
    <Screen
      tab
      scroll={false}
      title={useStrings(shellStrings)('classes')}
      subtitle={t('year', { year: schoolYearOf(today) })}
      actions={
        classes.length > 0 && (
          <>
            <GlyphButton
              look="secondary"
              icon="download"
              label={t('import')}
              onPress={openImport}
            />
            <GlyphButton look="primary" icon="plus" label={t('add')} onPress={add} />
          </>
        )
      }
    >
      <LongList
        items={classes}
        keyOf={({ id }) => id}
        header={
          <>
            <NewYearOffer />
            <TodayCard />
          </>
        }
        row={(schoolClass, index) => (
          <Column gap={8}>
            {index === current.length && (
              <SectionHead title={t('coming', { year: schoolClass.academicYear })}>
                <Button
                  look="quiet"
                  label={t('carryMore')}
                  onPress={() => router.push('/new-year')}
                />
              </SectionHead>
            )}
            <SchoolClassCard
              schoolClass={schoolClass}
              weekOf={index < current.length ? today : undefined}
            />
          </Column>
        )}
        empty={
          <EmptyCard
            icon="users"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t(archived.length > 0 ? 'add' : 'addFirst'), onPress: add }}
          >
            <Button look="secondary" icon="download" label={t('import')} onPress={openImport} />
          </EmptyCard>
        }
        ListFooterComponent={<ArchiveLink count={archived.length} />}
      />
      {adding && <ClassEditor onClose={() => setAdding(false)} />}
    </Screen>
  );
}
