import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import {
  readinessOf,
  tickedItems,
  yearsOnRecord,
  type TickedItem,
} from '@divit/domain/inspection/readiness';
import { showPercent } from '@divit/domain/text/numbers';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { SummaryBand } from '../../components/Figures';
import { Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Meter } from '../../components/Meter';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { Words } from '../../components/Words';
import { useQuickSave } from '../../hooks/useAction';
import { useRecords, useSharedContent } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { YearPills } from '../calendar/YearPills';
import { InspectionItemCard, type TickState } from './InspectionItemCard';
import { inspectionStrings } from './strings';
import { useFindings } from './useFindings';
import { useItemLink } from './useItemLink';

function ReadinessBand({ items }: { items: readonly TickedItem[] }) {
  const t = useStrings(inspectionStrings);
  const { done, left, notApplicable, share } = readinessOf(items);
  return (
    <SummaryBand
      figures={[
        { label: t('done'), value: done, icon: 'check-square' },
        { label: t('left'), value: left, icon: 'square' },
        { label: t('notApplicable'), value: notApplicable, icon: 'minus-square' },
      ]}
    >
      <Row spread>
        <Words type="cardTitle" ink="onNavy">
          {t('readiness')}
        </Words>
        <Words type="title" ink="gold">
          {showPercent(share * 100, useLanguage())}
        </Words>
      </Row>
      <Meter ink="gold" label={t('readiness')} share={share} />
    </SummaryBand>
  );
}

export function InspectionScreen() {
  const t = useStrings(inspectionStrings);
  const save = useQuickSave();
  const thisYear = schoolYearOf(useToday());
  const [academicYear, setYear] = useState(thisYear);
  const listed = useSharedContent()['inspection-items'];
  const items = useRecords((records) => tickedItems(listed, records, academicYear));
  const years = useRecords(yearsOnRecord);
  const findings = useFindings(academicYear);
  const { follow, classQuestion } = useItemLink(academicYear);

  const tick = (itemId: string, state: TickState) =>
    void save({ kind: 'inspection-ticks', op: 'put', data: { academicYear, itemId, ...state } });
  const openFile = () => router.push({ pathname: '/teacher-file', params: { academicYear } });

  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={t('subtitle', { year: academicYear })}
      footer={<Button icon="book" label={t('makeFile')} onPress={openFile} />}
    >
      <LongList
        items={items}
        keyOf={({ id }) => id}
        header={
          <>
            <YearPills years={[thisYear, ...years]} value={academicYear} onChange={setYear} />
            <ReadinessBand items={items} />
          </>
        }
        row={(item) => (
          <InspectionItemCard
            item={item}
            findings={findings[item.targetScreen]}
            onTick={(state) => tick(item.id, state)}
            onOpen={follow}
          />
        )}
        empty={
          <EmptyCard icon="check-square" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
      {classQuestion}
    </Screen>
  );
}
