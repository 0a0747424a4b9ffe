import type { Day } from '@divit/domain/dates/days';
import { openingWeek } from '@divit/domain/homework/assignments';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { rosterOf } from '@divit/domain/records/kinds/students';
import { useState } from 'react';
import { NoStudentsCard } from '../../components/NoStudentsCard';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { HomeworkTerm } from './HomeworkTerm';
import { HomeworkWeek } from './HomeworkWeek';

export function HomeworkSection({ schoolClass }: { schoolClass: SchoolClass }) {
  const today = useToday();
  const roster = useRecords((records) => rosterOf(records, schoolClass.id));
  const usualWeek = useRecords((records) => openingWeek(records, schoolClass, today));
  const [chosenWeek, setChosenWeek] = useState<Day>();
  const [showsTerm, setShowsTerm] = useState(false);

  if (roster.length === 0) return <NoStudentsCard />;
  if (showsTerm)
    return <HomeworkTerm schoolClass={schoolClass} onShowWeek={() => setShowsTerm(false)} />;
  return (
    <HomeworkWeek
      schoolClass={schoolClass}
      roster={roster}
      monday={chosenWeek ?? usualWeek}
      onWeek={setChosenWeek}
      onShowTerm={() => setShowsTerm(true)}
    />
  );
}
