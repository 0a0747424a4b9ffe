import { showDay } from '@divit/domain/dates/dayNames';
import { measurementsOf } from '@divit/domain/pupils/growth';
import { rosterOf, type Pupil } from '@divit/domain/records/kinds/students';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/fields/DayField';
import { SelectField } from '../../components/fields/SelectField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { GoneScreen } from '../../components/GoneScreen';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Notice } from '../../components/Notice';
import { pupilChoices, PupilLine } from '../../components/PupilLine';
import { Screen } from '../../components/Screen';
import { useConfirmLeaving, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecords } from '../../hooks/useRecords';
import { useSubmit } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { showSize } from './bodySize';
import { SizeFields } from './SizeFields';
import { healthStrings } from './strings';
import { useMeasurementForm } from './useMeasurementForm';

/** One student after another. The same two inputs serve all, so the keyboard stays up. */
function MeasuringRound({ roster, first }: { roster: Pupil[]; first: Pupil }) {
  const [t, common, language] = [
    useStrings(healthStrings),
    useStrings(commonStrings),
    useLanguage(),
  ];
  const today = useToday();
  const [day, setDay] = useState(today);
  const waiting = useRecords((records) =>
    roster.filter(({ id }) => !records.under('measurements', id).some(({ date }) => date === day)),
  );
  const [pupilId, setPupilId] = useState((waiting[0] ?? first).id);
  const pupil = roster.find(({ id }) => id === pupilId) ?? waiting[0] ?? first;
  const [previous, next] = [-1, 1].map((step) => roster[roster.indexOf(pupil) + step]);

  const taken = useRecords((records) => measurementsOf(records, pupil.id));
  const last = taken.filter(({ date }) => date < day).at(-1);
  const { form, save, start } = useMeasurementForm(
    pupil.id,
    day,
    taken.find(({ date }) => date === day),
  );
  const { reset, setFocus, formState } = form;
  const { heightCm, weightKg } = start;
  useEffect(() => {
    reset((typed) => ({ ...typed, heightCm, weightKg }), { keepFieldsRef: true });
    setFocus('heightCm');
  }, [pupil.id, heightCm, weightKg, reset, setFocus]);

  const confirmLeaving = useConfirmLeaving();
  const liftGuard = useLeaveGuard(formState.isDirty);
  const submission = useSubmit(form, async (values) => {
    await save({ ...values, date: day });
    if (next) return setPupilId(next.id);
    liftGuard();
    goBack();
  });

  async function turnTo(id = pupil.id) {
    if (!formState.isDirty || (await confirmLeaving())) setPupilId(id);
  }

  const done = roster.length - waiting.length;
  const progress = t('progress', { done, all: roster.length });
  return (
    <Screen
      steady
      title={t('measureClass')}
      subtitle={progress}
      footer={
        <>
          {!!submission.failure && <Notice slim tone="danger" text={submission.failure} />}
          <Row>
            <GlyphButton
              look="secondary"
              icon="chevron-left"
              label={t('previous')}
              disabled={!previous}
              onPress={() => turnTo(previous?.id)}
            />
            <Column gap={8} grow>
              <SubmitBar
                submit={submission.submit}
                busy={submission.busy}
                label={t(next ? 'saveAndNext' : 'saveAndFinish')}
              />
            </Column>
            <GlyphButton
              look="secondary"
              icon="chevron-right"
              label={t('skip')}
              disabled={!next}
              onPress={() => turnTo(next?.id)}
            />
          </Row>
        </>
      }
    >
      <Meter label={progress} share={done / roster.length} />
      <Card>
        <PupilLine
          pupil={pupil}
          hint={last && t('last', { size: showSize(last, language), date: showDay(last.date) })}
        />
        <SizeFields form={form} onDone={submission.submit} />
      </Card>
      <DayField label={common('date')} value={day} latest={today} onChange={setDay} />
      <SelectField
        label={t('student')}
        choices={pupilChoices(roster)}
        value={pupil.id}
        onChange={turnTo}
      />
    </Screen>
  );
}

export function MeasureClassScreen() {
  const { classId = '' } = useLocalSearchParams<{ classId?: string }>();
  const roster = useRecords((records) => rosterOf(records, classId));
  return roster[0] ? <MeasuringRound roster={roster} first={roster[0]} /> : <GoneScreen />;
}
