import type { Day, DaySpan } from '@divit/domain/dates/days';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { addUp, participationTotals, showPlusMinus } from '@divit/domain/participation/totals';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { rosterOf, type Pupil } from '@divit/domain/records/kinds/students';
import { useState } from 'react';
import { ClassTermPills, useClassTerm, type ClassTerm } from '../../components/ClassTermPills';
import { SummaryBand } from '../../components/Figures';
import { LongList } from '../../components/LongList';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { SectionBar } from '../../components/SectionBar';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { RandomPick } from '../seating/RandomPick';
import { CorrectionDialog } from './CorrectionDialog';
import { ParticipationRow } from './ParticipationRow';
import { participationStrings } from './strings';

function ClassTotals({
  roster,
  today,
  chosen,
}: {
  roster: Pupil[];
  today: Day;
  chosen: ClassTerm;
}) {
  const t = useStrings(participationStrings);
  const figures = useRecords((records) => {
    const within = (span: DaySpan) =>
      showPlusMinus(addUp(roster.map(({ id }) => participationTotals(records, id, span))));
    return [
      { label: t('today'), value: within({ from: today, to: today }) },
      { label: chosen.nameOf(chosen.term), value: within(chosen.span) },
    ];
  });
  return <SummaryBand slim figures={figures} />;
}

export function ParticipationSection({ schoolClass }: { schoolClass: SchoolClass }) {
  const t = useStrings(participationStrings);
  const today = useToday();
  const chosen = useClassTerm(schoolClass);
  const roster = useRecords((records) => rosterOf(records, schoolClass.id));
  const [correctedId, setCorrectedId] = useState<string | null>(null);
  const corrected = roster.find(({ id }) => id === correctedId);

  if (roster.length === 0) return <NoStudentsCard />;
  return (
    <>
      <LongList
        items={roster}
        keyOf={({ id }) => id}
        row={(pupil) => (
          <ParticipationRow
            pupil={pupil}
            today={today}
            chosen={chosen}
            onCorrect={() => setCorrectedId(pupil.id)}
          />
        )}
        header={
          <>
            <ClassTermPills {...chosen} />
            <ClassTotals roster={roster} today={today} chosen={chosen} />
          </>
        }
        ListFooterComponent={
          <Words type="small" ink="muted">
            {t(schoolClass.academicYear === schoolYearOf(today) ? 'howTo' : 'otherYear')}
          </Words>
        }
      />
      <RandomPick classId={schoolClass.id} roster={roster}>
        {(pick) => <SectionBar main={pick} />}
      </RandomPick>
      {corrected && (
        <CorrectionDialog pupil={corrected} today={today} onClose={() => setCorrectedId(null)} />
      )}
    </>
  );
}
