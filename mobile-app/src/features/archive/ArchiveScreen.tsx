import { classesByAge } from '@divit/domain/classes/classYears';
import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { SchoolClassCard } from '../classes/SchoolClassCard';
import { useGoToClasses } from '../classes/useGoToClasses';
import { archiveStrings } from './strings';

export function ArchiveScreen() {
  const t = useStrings(archiveStrings);
  const goToClasses = useGoToClasses();
  const today = useToday();
  const classes = useRecords((records) => classesByAge(records, today).archived);
  return (
    <Screen
      scroll={false}
      title={t('archive')}
      subtitle={t('archiveSubtitle')}
      footer={
        classes.length > 0 && (
          <Button
            icon="trending-up"
            label={t('carryUp')}
            onPress={() => router.push('/new-year')}
          />
        )
      }
    >
      <LongList
        items={classes}
        keyOf={({ id }) => id}
        row={(schoolClass, index) => (
          <Column gap={8}>
            {schoolClass.academicYear !== classes[index - 1]?.academicYear && (
              <SectionHead title={schoolClass.academicYear} />
            )}
            <SchoolClassCard schoolClass={schoolClass} />
          </Column>
        )}
        empty={
          <EmptyCard
            icon="archive"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={goToClasses}
          />
        }
      />
    </Screen>
  );
}
