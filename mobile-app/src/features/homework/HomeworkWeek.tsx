import type { Day } from '@divit/domain/dates/days';
import { assignmentsOfWeek } from '@divit/domain/homework/assignments';
import { countMarks } from '@divit/domain/homework/tally';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import type { HomeworkItem } from '@divit/domain/records/kinds/homework';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Scroller } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { Words } from '../../components/Words';
import { useNarrowMargins } from '../../hooks/useNarrowMargins';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { openPaper } from '../papers/openPaper';
import { HomeworkGrid } from './HomeworkGrid';
import { homeworkStrings } from './strings';
import { TallyBand } from './TallyBand';
import { useTuckAway } from './useTuckAway';
import { WeekBar, type WeekActions } from './WeekBar';
import { WeekDialogs, type WeekTask } from './WeekDialogs';

type Props = {
  schoolClass: SchoolClass;
  roster: readonly Pupil[];
  monday: Day;
  onWeek: (monday: Day) => void;
  onShowTerm: () => void;
};

function WeekTotals({ items, roster }: Pick<Props, 'roster'> & { items: HomeworkItem[] }) {
  return <TallyBand tally={useRecords((records) => countMarks(records, items, roster))} />;
}

/** Reads no marks itself, so that a tap does not redraw it. */
export function HomeworkWeek({ schoolClass, roster, monday, onWeek, onShowTerm }: Props) {
  const t = useStrings(homeworkStrings);
  const classId = schoolClass.id;
  const items = useRecords((records) => assignmentsOfWeek(records, classId, monday));
  const [task, setTask] = useState<WeekTask | null>(null);
  const narrowMargins = useNarrowMargins();
  const hasGrid = items.length > 0;
  const { tucked, onScroll } = useTuckAway(hasGrid);

  const print = () => openPaper('checklist', { classId, weekStart: monday });
  const actions: WeekActions = {
    add: { label: t('add'), icon: 'plus', onPress: () => setTask({ name: 'add' }) },
    email: { label: t('email'), icon: 'mail', onPress: () => setTask({ name: 'email' }) },
    print: { label: t('print'), icon: 'printer', onPress: print },
    term: { label: t('termTotals'), icon: 'bar-chart-2', onPress: onShowTerm },
  };
  const furtherButtons = (
    <Row wrap>
      <Button grow look="secondary" {...actions.print} />
      <Button grow look="secondary" {...actions.term} />
    </Row>
  );

  return (
    <Column gap={6} grow>
      <Column gap={6} style={narrowMargins}>
        {!tucked && <WeekBar monday={monday} onWeek={onWeek} actions={actions} />}
        {hasGrid && <WeekTotals items={items} roster={roster} />}
      </Column>
      {hasGrid ? (
        <HomeworkGrid
          key={monday}
          items={items}
          roster={roster}
          onAdd={actions.add.onPress}
          onEdit={(item) => setTask({ name: 'edit', item })}
          onScrollRows={onScroll}
          footer={
            <>
              <Words type="small" ink="muted">
                {t('howTo')}
              </Words>
              <Button {...actions.email} />
              {furtherButtons}
            </>
          }
        />
      ) : (
        <Scroller>
          <Column style={narrowMargins}>
            <EmptyCard
              icon="check-square"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={actions.add}
            />
            {furtherButtons}
          </Column>
        </Scroller>
      )}
      {task && (
        <WeekDialogs schoolClass={schoolClass} weekStart={monday} task={task} onTask={setTask} />
      )}
    </Column>
  );
}
