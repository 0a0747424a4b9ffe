import { comingWeek, weekNumbered, type Schedule } from '@divit/domain/plans/schedule';
import { useState } from 'react';
import { Pills } from '../../components/Choices';
import { Scroller } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { PreviewAndSend } from '../papers/PreviewAndSend';
import { PlanFrame } from '../plans/PlanFrame';
import { WeeklyHoursCard } from '../plans/WeeklyHoursCard';
import { HabitCard } from './HabitCard';
import { LessonWeek } from './LessonWeek';
import { lessonPlanStrings } from './strings';
import { TermOverview } from './TermOverview';

const TERMS = [1, 2] as const;

export function LessonPlanScreen() {
  const t = useStrings(lessonPlanStrings);
  const today = useToday();
  const [term, setTerm] = useState<1 | 2>();
  const [pickedWeek, setPickedWeek] = useState(0);
  const weekIn = (schedule: Schedule) =>
    term ? undefined : (weekNumbered(schedule, pickedWeek) ?? comingWeek(schedule, today));
  const periods = [
    { value: undefined, label: t('oneWeek') },
    ...TERMS.map((value) => ({ value, label: t('term', { term: value }) })),
  ];

  return (
    <PlanFrame
      title={t('title')}
      subtitle={(year) => t('subtitle', { year })}
      footer={({ course, year, schedule }) => (
        <PreviewAndSend
          form="lessonPlan"
          params={{ ...course, academicYear: year, term, week: weekIn(schedule)?.number }}
        />
      )}
    >
      {({ course, year, schedule }) => {
        const week = weekIn(schedule);
        return (
          <Scroller>
            <Pills scroll label={t('period')} choices={periods} value={term} onChange={setTerm} />
            {week ? (
              <LessonWeek weeks={schedule.weeks} week={week} onChange={setPickedWeek} />
            ) : (
              <TermOverview weeks={schedule.weeks.filter((one) => one.term === term)} />
            )}
            <SectionHead title={t('habits')} hint={t('habitsHint')} />
            <HabitCard course={course} habit="methods" />
            <HabitCard course={course} habit="materials" />
            <WeeklyHoursCard course={course} year={year} />
          </Scroller>
        );
      }}
    </PlanFrame>
  );
}
