import { ASSESSMENT_KINDS, type AssessmentKind } from '@divit/domain/records/kinds/assessments';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { byDateHeld } from '@divit/domain/scoring/naming';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActionDialog } from '../../components/ActionMenu';
import { Pills } from '../../components/Choices';
import { LongList } from '../../components/LongList';
import { SectionBar } from '../../components/SectionBar';
import { EmptyCard } from '../../components/States';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useKindChoice } from '../criteria/kinds';
import { AssessmentCard } from './AssessmentCard';
import { assessmentStrings } from './strings';

export function AssessmentsSection({ schoolClass: { id: classId } }: { schoolClass: SchoolClass }) {
  const t = useStrings(assessmentStrings);
  const everyKind = { value: null, label: useStrings(commonStrings)('all') };
  const kinds = ASSESSMENT_KINDS.map(useKindChoice());
  const [filter, setFilter] = useState<AssessmentKind | null>(null);
  const [askingKind, setAskingKind] = useState(false);

  const newestFirst = useRecords((records) =>
    [...records.under('assessments', classId)].sort(byDateHeld).reverse(),
  );
  const shown = (filter ? [filter] : ASSESSMENT_KINDS).flatMap((kind) =>
    newestFirst.filter((assessment) => assessment.kind === kind),
  );

  const start = (kind: AssessmentKind) =>
    router.push({ pathname: '/assessment/new', params: { classId, kind } });
  const add = {
    label: t(filter ?? 'add'),
    onPress: () => (filter ? start(filter) : setAskingKind(true)),
  };

  return (
    <>
      {(newestFirst.length > 0 || filter !== null) && (
        <Pills
          scroll
          label={t('kinds')}
          choices={[everyKind, ...kinds.map(({ value, label }) => ({ value, label }))]}
          value={filter}
          onChange={setFilter}
        />
      )}
      <LongList
        items={shown}
        keyOf={({ id }) => id}
        row={(assessment) => <AssessmentCard assessment={assessment} />}
        empty={
          <EmptyCard
            icon="award"
            title={t(filter ? 'emptyOfKind' : 'emptyTitle')}
            message={t('emptyMessage')}
            action={add}
          />
        }
      />
      {shown.length > 0 && <SectionBar main={{ ...add, icon: 'plus' }} />}
      {askingKind && (
        <ActionDialog
          title={t('add')}
          actions={kinds.map((kind) => ({ ...kind, onPress: () => start(kind.value) }))}
          onClose={() => setAskingKind(false)}
        />
      )}
    </>
  );
}
