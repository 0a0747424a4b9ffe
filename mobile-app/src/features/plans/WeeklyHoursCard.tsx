import { coursePlanOf } from '@divit/domain/plans/ownPlan';
import { MOST_WEEKLY_HOURS } from '@divit/domain/records/kinds/coursePlans';
import { weeklyHoursOf } from '@divit/domain/timetable/weeklyHours';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/fields/Stepper';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import type { ShownPlan } from './PlanFrame';
import { planStrings } from './strings';
import { usePlanEdits } from './usePlanEdits';

/** Stepping back to the timetable's number follows the timetable again. */
export function WeeklyHoursCard({ course, year }: Pick<ShownPlan, 'course' | 'year'>) {
  const t = useStrings(planStrings);
  const { set } = usePlanEdits(course);
  const own = useRecords((records) => coursePlanOf(records, course).weeklyHours);
  const timetabled = useRecords((records) => weeklyHoursOf(records, course, year));
  const usual = timetabled ?? 0;
  const usualHint = t(timetabled ? 'hoursFromTimetable' : 'hoursUnset');
  return (
    <Card>
      <Stepper
        label={t('weeklyHours')}
        hint={own ? t('hoursSet') : usualHint}
        value={own ?? usual}
        shown={String(own ?? timetabled ?? '–')}
        min={Math.min(1, usual)}
        max={MOST_WEEKLY_HOURS}
        onChange={(hours) => set({ weeklyHours: hours === usual ? null : hours })}
      />
    </Card>
  );
}
