import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { distinct } from '@divit/domain/lists';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { LAST_PERIOD } from '@divit/domain/records/kinds/lessons';
import { classAt, lessonsOfWeek, periodsNeeded } from '@divit/domain/timetable/week';
import { classesOfYear } from '@divit/domain/records/classesOfYear';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { SummaryBand } from '../../components/Figures';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyCard } from '../../components/States';
import { Words } from '../../components/Words';
import { useQuickSave } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useGoToClasses } from '../classes/useGoToClasses';
import { openPaper } from '../papers/openPaper';
import { timetableStrings } from './strings';
import { TimetableGrid } from './TimetableGrid';

export function TimetableScreen() {
  const t = useStrings(timetableStrings);
  const goToClasses = useGoToClasses();
  const save = useQuickSave();
  const { toast } = useOverlays();
  const academicYear = schoolYearOf(useToday());
  const classes = useRecords((records) => classesOfYear(records, academicYear));
  const lessons = useRecords((records) => lessonsOfWeek(records, academicYear));
  const [chosenId, choose] = useState<string>();
  const [periodsAsked, setPeriodsAsked] = useState(0);

  const chosen = classes.find(({ id }) => id === chosenId) ?? classes[0];
  if (!chosen)
    return (
      <Screen title={t('title')}>
        <EmptyCard
          icon="clock"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={goToClasses}
        />
      </Screen>
    );

  const periods = Math.max(periodsAsked, periodsNeeded(lessons));
  const showsSubjects = distinct(classes.map(({ subject }) => subject)).length > 1;
  const nameOf = ({ name, subject }: SchoolClass) => (showsSubjects ? `${name} ${subject}` : name);
  const choices = classes.map((one) => {
    const hours = lessons.filter(({ schoolClass }) => schoolClass.id === one.id).length;
    return { value: one.id, hours, label: t('classHours', { name: nameOf(one), hours }) };
  });

  const tapCell = async (day: number, period: number) => {
    const cell = { academicYear, day, period };
    const give = ({ id }: SchoolClass) =>
      save({ kind: 'lessons', op: 'put', data: { ...cell, classId: id } });
    const former = classAt(lessons, day, period);
    // Clearing a day's last lesson must not take its row from under her thumb.
    setPeriodsAsked(periods);
    if (former?.id === chosen.id) await save({ kind: 'lessons', op: 'delete', data: cell });
    else if ((await give(chosen)) && former) {
      const text = t('replaced', { name: nameOf(chosen), former: nameOf(former) });
      toast({ text, tone: 'info', onUndo: () => void give(former) });
    }
  };

  return (
    <Screen
      steady
      title={t('title')}
      subtitle={academicYear}
      actions={
        <GlyphButton
          icon="printer"
          label={t('print')}
          onPress={() => openPaper('timetable', { academicYear })}
        />
      }
      footer={
        <Column gap={0}>
          <Words type="small" ink="muted">
            {t('howTo')}
          </Words>
          <Pills
            scroll
            label={t('chooseClass')}
            choices={choices}
            value={chosen.id}
            onChange={choose}
          />
        </Column>
      }
    >
      <SummaryBand
        figures={[
          { label: t('hours'), value: lessons.length, icon: 'clock' },
          {
            label: t('classes'),
            value: choices.filter(({ hours }) => hours > 0).length,
            icon: 'users',
          },
          {
            label: t('days'),
            value: distinct(lessons.map(({ day }) => day)).length,
            icon: 'calendar',
          },
        ]}
      />
      <TimetableGrid
        lessons={lessons}
        periods={periods}
        chosen={chosen}
        showsSubjects={distinct(classes.map(({ name }) => name)).length < classes.length}
        onTap={tapCell}
      />
      {periods < LAST_PERIOD && (
        <Button
          look="quiet"
          icon="plus"
          label={t('addPeriod', { period: periods + 1 })}
          onPress={() => setPeriodsAsked(periods + 1)}
        />
      )}
      <Words type="small" ink="muted" center>
        {t('howToClear')}
      </Words>
    </Screen>
  );
}
