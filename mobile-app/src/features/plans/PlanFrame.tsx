import type { SchoolYear } from '@divit/domain/dates/schoolYear';
import type { Schedule } from '@divit/domain/plans/schedule';
import type { Course } from '@divit/domain/validation/fields';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen, Scroller } from '../../components/Screen';
import { Awaiting, EmptyCard, type Read } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { openCourseScreen } from './courseRoutes';
import { PlanChoiceFields } from './PlanChoiceFields';
import { planStrings } from './strings';
import { useCourseSchedule } from './useCourseOutcomes';
import { usePlanChoice } from './usePlanChoice';

/** A course's plan for a year, with at least one outcome. */
export type ShownPlan = { course: Course; year: SchoolYear; schedule: Schedule; isOwn: boolean };

type Part = (plan: ShownPlan) => ReactNode;
type Props = {
  title: string;
  subtitle: (year: SchoolYear) => string;
  actions?: Part;
  footer: Part;
  children: Part;
};

function NoPlanYet({ course, read }: { course?: Course; read: Read<Schedule> }) {
  const t = useStrings(planStrings);
  if (!course) {
    return (
      <EmptyCard
        icon="book-open"
        title={t('noCourseTitle')}
        message={t('noCourseMessage')}
        action={{ label: t('addSubjects'), onPress: () => router.push('/profile') }}
      />
    );
  }
  const bringOwn = {
    label: t('bringOwn'),
    onPress: () => openCourseScreen('/own-outcomes', course),
  };
  return read.data ? (
    <EmptyCard
      icon="book-open"
      title={t('noOutcomesTitle')}
      message={t('noOutcomesMessage')}
      action={bringOwn}
    />
  ) : (
    <>
      <Awaiting read={read} />
      {!!read.error && <Button look="secondary" icon="plus" {...bringOwn} />}
    </>
  );
}

/** What both plan screens share: the choice of course, and every state short of having a plan. */
export function PlanFrame({ title, subtitle, actions, footer, children }: Props) {
  const t = useStrings(planStrings);
  const choice = usePlanChoice();
  const { course, year } = choice;
  const read = useCourseSchedule(course, year);
  const { data: schedule, isOwn } = read;
  const plan = course && schedule?.outcomes.length ? { course, year, schedule, isOwn } : undefined;
  return (
    <Screen
      title={title}
      subtitle={subtitle(year)}
      scroll={false}
      offlineText={t('offline')}
      actions={plan && actions?.(plan)}
      footer={plan && footer(plan)}
    >
      <PlanChoiceFields choice={choice} />
      {plan ? (
        children(plan)
      ) : (
        <Scroller>
          <NoPlanYet course={course} read={read} />
        </Scroller>
      )}
    </Screen>
  );
}
