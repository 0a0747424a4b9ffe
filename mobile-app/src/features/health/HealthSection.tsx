import { showDay } from '@divit/domain/dates/dayNames';
import { measurementsOf } from '@divit/domain/pupils/growth';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { rosterOf, type Pupil } from '@divit/domain/records/kinds/students';
import { router } from 'expo-router';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { PupilLine } from '../../components/PupilLine';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { BmiFigure, showSize } from './bodySize';
import { healthStrings } from './strings';
import { Trend } from './Trend';

function GrowthRow({ pupil }: { pupil: Pupil }) {
  const t = useStrings(healthStrings);
  const language = useLanguage();
  const taken = useRecords((records) => measurementsOf(records, pupil.id));
  const latest = taken.at(-1);
  return (
    <Card onPress={() => router.push(`/growth?studentId=${pupil.id}`)}>
      <PupilLine
        pupil={pupil}
        hint={latest ? `${showSize(latest, language)}\n${showDay(latest.date)}` : t('notMeasured')}
      >
        {taken.length > 1 && (
          <Trend name={t('height')} values={taken.map(({ heightCm }) => heightCm)} height={26} />
        )}
        {latest && <BmiFigure size={latest} />}
      </PupilLine>
    </Card>
  );
}

export function HealthSection({ schoolClass: { id: classId } }: { schoolClass: SchoolClass }) {
  const t = useStrings(healthStrings);
  const common = useStrings(commonStrings);
  const roster = useRecords((records) => rosterOf(records, classId));
  if (roster.length === 0) return <NoStudentsCard />;
  return (
    <LongList
      items={roster}
      keyOf={({ id }) => id}
      row={(pupil) => <GrowthRow pupil={pupil} />}
      header={
        <Row wrap>
          <Button
            grow
            icon="activity"
            label={t('measureClass')}
            onPress={() => router.push(`/measure-class?classId=${classId}`)}
          />
          <Button
            grow
            look="secondary"
            icon="printer"
            label={common('print')}
            onPress={() => openPaper('heightWeight', { classId })}
          />
        </Row>
      }
    />
  );
}
