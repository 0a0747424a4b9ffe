import { lineOfWeek, planLines, type PlanLine, type PlanView } from '@divit/domain/plans/browsing';
import type { PlacedOutcome } from '@divit/domain/plans/placing';
import { planWeekOn } from '@divit/domain/plans/schedule';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { Pills } from '../../components/Choices';
import { SearchField } from '../../components/fields/SearchField';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { EmptyCard } from '../../components/States';
import { useToday } from '../../hooks/useToday';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { MoveOutcomeDialog, OwnOutcomeDialog } from './PlacedOutcomeDialogs';
import type { ShownPlan } from './PlanFrame';
import { PlanRow } from './PlanRow';
import { PlanSummary } from './PlanSummary';
import { planStrings } from './strings';
import { WeeklyHoursCard } from './WeeklyHoursCard';

export function PlanBrowser(plan: ShownPlan) {
  const { course, year, schedule, isOwn } = plan;
  const [t, common] = [useStrings(planStrings), useStrings(commonStrings)];
  const list = useRef<FlashListRef<PlanLine>>(null);
  const [view, setView] = useState<PlanView>('weeks');
  const [query, setQuery] = useState('');
  const [moving, setMoving] = useState<PlacedOutcome>();
  const [editing, setEditing] = useState<PlacedOutcome>();
  const lines = useMemo(() => planLines(schedule, view, query), [schedule, view, query]);
  const thisWeek = planWeekOn(schedule, useToday());

  function showThisWeek() {
    const index = thisWeek ? lineOfWeek(lines, thisWeek) : -1;
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  const header = (
    <>
      <SearchField label={t('search')} value={query} onChange={setQuery} />
      {query === '' && (
        <>
          <PlanSummary {...plan} thisWeek={thisWeek} onShowWeek={showThisWeek} />
          {isOwn && <Notice icon="user" text={t('usingOwn')} />}
          {!schedule.weeks[0]?.dates && <Notice tone="warning" text={t('noCalendar', { year })} />}
          <WeeklyHoursCard course={course} year={year} />
        </>
      )}
      <Pills
        label={t('view')}
        value={view}
        onChange={setView}
        choices={[
          { value: 'weeks', label: t('byWeek'), icon: 'calendar' },
          { value: 'units', label: t('byUnit'), icon: 'layers' },
        ]}
      />
    </>
  );

  return (
    <>
      <LongList
        ref={list}
        items={lines}
        keyOf={(line) => line.key}
        getItemType={(line) => line.type}
        header={header}
        empty={<EmptyCard icon="search" title={common('noMatches')} />}
        row={(line) => (
          <PlanRow
            line={line}
            view={view}
            thisWeek={thisWeek}
            onMove={setMoving}
            onEdit={isOwn ? setEditing : undefined}
          />
        )}
      />
      {moving && (
        <MoveOutcomeDialog {...plan} outcome={moving} onClose={() => setMoving(undefined)} />
      )}
      {editing && (
        <OwnOutcomeDialog {...plan} outcome={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
