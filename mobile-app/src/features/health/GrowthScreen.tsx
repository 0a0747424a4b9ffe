import { showDay } from '@divit/domain/dates/dayNames';
import { bmiOf, measurementsOf } from '@divit/domain/pupils/growth';
import type { Measurement } from '@divit/domain/records/kinds/measurements';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { GoneScreen } from '../../components/GoneScreen';
import { Column, Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { pupilLabel } from '../../components/PupilLine';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { BmiFigure, showSize } from './bodySize';
import { MeasurementActions } from './MeasurementActions';
import { MeasurementDialog } from './MeasurementDialog';
import { healthStrings } from './strings';
import { Trend } from './Trend';

function TrendCard({ taken }: { taken: Measurement[] }) {
  const t = useStrings(healthStrings);
  const series = [
    { name: t('height'), values: taken.map(({ heightCm }) => heightCm) },
    { name: t('weight'), values: taken.map(({ weightKg }) => weightKg) },
    { name: t('bmi'), values: taken.map(bmiOf) },
  ];
  return (
    <Card>
      <Row top>
        {series.map((one) => (
          <Column key={one.name} gap={6} grow>
            <Trend {...one} height={52} />
            <Words type="caption" ink="muted" center>
              {one.name}
            </Words>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function MeasurementCard({
  measurement,
  onMenu,
}: {
  measurement: Measurement;
  onMenu: () => void;
}) {
  const [t, language] = [useStrings(healthStrings), useLanguage()];
  const date = showDay(measurement.date);
  return (
    <Card>
      <Row>
        <Column gap={0} grow>
          <Words type="strong">{showSize(measurement, language)}</Words>
          <Words type="small" ink="muted">
            {date}
          </Words>
        </Column>
        <BmiFigure size={measurement} />
        <GlyphButton icon="more-vertical" label={t('actionsFor', { date })} onPress={onMenu} />
      </Row>
    </Card>
  );
}

export function GrowthScreen() {
  const t = useStrings(healthStrings);
  const { studentId = '' } = useLocalSearchParams<{ studentId?: string }>();
  const pupil = useRecords((records) => records.get('students', studentId));
  const taken = useRecords((records) => measurementsOf(records, studentId));
  const [editing, setEditing] = useState<{ existing?: Measurement } | null>(null);
  const [menuId, setMenuId] = useState<string>();
  const inMenu = taken.find(({ id }) => id === menuId);
  if (!pupil) return <GoneScreen />;

  const add = { label: t('add'), onPress: () => setEditing({}) };
  return (
    <Screen
      title={t('title')}
      subtitle={pupilLabel(pupil)}
      scroll={false}
      footer={taken.length > 0 && <Button icon="plus" {...add} />}
    >
      <LongList
        items={[...taken].reverse()}
        keyOf={({ id }) => id}
        header={taken.length > 1 && <TrendCard taken={taken} />}
        row={(one) => <MeasurementCard measurement={one} onMenu={() => setMenuId(one.id)} />}
        empty={
          <EmptyCard
            icon="activity"
            title={t('notMeasured')}
            message={t('notMeasuredMessage')}
            action={add}
          />
        }
      />
      {inMenu && (
        <MeasurementActions
          measurement={inMenu}
          onEdit={() => setEditing({ existing: inMenu })}
          onClose={() => setMenuId(undefined)}
        />
      )}
      {editing && (
        <MeasurementDialog studentId={studentId} {...editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
