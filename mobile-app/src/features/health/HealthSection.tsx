import { showDay } from '@divit/domain/dates/dayNames';
import { measurementsOf } from '@divit/domain/pupils/growth';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { rosterOf, type Pupil } from '@divit/domain/records/kinds/students';
import { router } from 'expo-router';
import { LongList } from '../../components/LongList';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { SectionBar } from '../../components/SectionBar';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useIsCramped } from '../../hooks/useTextRoom';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { PupilCard } from '../students/PupilCard';
import { BmiFigure, showSize } from './bodySize';
import { healthStrings } from './strings';
import { Trend } from './Trend';

function GrowthRow({ pupil }: { pupil: Pupil }) {
  const t = useStrings(healthStrings);
  const language = useLanguage();
  const taken = useRecords((records) => measurementsOf(records, pupil.id));
  const latest = taken.at(-1);
  const cramped = useIsCramped();
  const lines = latest
    ? `${showSize(latest, language)}\n${showDay(latest.date)}`
    : t('notMeasured');
  return (
    <PupilCard
      pupil={pupil}

      onPress={() => router.push(`/growth?studentId=${pupil.id}`)}
      trailing={
        <>
          {taken.length > 1 && !cramped && (
            <Trend name={t('height')} values={taken.map(({ heightCm }) => heightCm)} height={26} />
          )}
          {latest && <BmiFigure size={latest} />}
        </>
      }
    >
      <Words type="small" ink="muted">
        {lines}
      </Words>
    </PupilCard>
  );
}

export function HealthSection({ schoolClass: { id: classId } }: { schoolClass: SchoolClass }) {
  const t = useStrings(healthStrings);
  const common = useStrings(commonStrings);
  const roster = useRecords((records) => rosterOf(records, classId));
  if (roster.length === 0) return <NoStudentsCard />;
  return (
    <>
      <LongList
        items={roster}
        keyOf={({ id }) => id}
        row={(pupil) => <GrowthRow pupil={pupil} />}
      />
      <SectionBar
        main={{
          icon: 'activity',
          label: t('measureClass'),
          onPress: () => router.push(`/measure-class?classId=${classId}`),
        }}
        others={[
          {
            icon: 'printer',
            label: common('print'),
            onPress: () => openPaper('heightWeight', { classId }),
          },
        ]}
      />
    </>
  );
}
