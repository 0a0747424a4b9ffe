import { addInterview, interviewModeName } from '@divit/domain/pupils/interviews';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import {
  INTERVIEW_MODES,
  interviewFields,
  type Interview,
} from '@divit/domain/records/kinds/interviews';
import { rosterOf } from '@divit/domain/records/kinds/students';
import { changedFields } from '@divit/domain/records/sameValue';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { SelectField } from '../../components/fields/SelectField';
import { Bound, BoundText } from '../../components/forms/Bound';
import { BoundDay } from '../../components/forms/BoundDay';
import { FormScreen } from '../../components/forms/FormScreen';
import { GoneScreen } from '../../components/GoneScreen';
import { pupilChoices, PupilLine } from '../../components/PupilLine';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk, useServices } from '../../providers/session';
import { RescuedNotes } from './RescuedNotes';
import { interviewStrings } from './strings';

const kind = 'interviews';
const UNFILLED = {
  studentId: '',
  parentName: '',
  parentRelation: '',
  mode: 'inPerson',
  topic: '',
  notes: '',
  actions: '',
  followUpDate: null,
} as const;

function InterviewEditor({
  schoolClass,
  existing,
}: {
  schoolClass: SchoolClass;
  existing?: Interview;
}) {
  const [t, common, language] = [
    useStrings(interviewStrings),
    useStrings(commonStrings),
    useLanguage(),
  ];
  const { save } = useDesk();
  const { confirm } = useOverlays();
  const [opened] = useState({
    ...UNFILLED,
    id: useServices().newId(),
    date: useToday(),
    ...existing,
  });
  const roster = useRecords((records) => rosterOf(records, schoolClass.id));
  const pupil = useRecords((records) => records.get('students', opened.studentId));
  const form = useSchemaForm(interviewFields, opened);
  const { control } = form;
  const modes = INTERVIEW_MODES.map((value) => ({
    value,
    label: interviewModeName(value, language),
  }));

  function choosePupil(studentId: string) {
    const [before, chosen] = [form.getValues('studentId'), studentId].map((wanted) =>
      roster.find(({ id }) => id === wanted),
    );
    for (const field of ['parentName', 'parentRelation'] as const) {
      const typedByHer = form.getValues(field) !== (before?.[field] ?? '');
      if (!typedByHer) form.setValue(field, chosen?.[field] ?? '');
    }
    form.setValue('studentId', studentId, { shouldDirty: true, shouldValidate: true });
  }

  const remove = useAction(async () => {
    if (
      !(await confirm({
        title: t('deleteTitle'),
        message: t('deleteMessage'),
        action: common('delete'),
        danger: true,
      }))
    )
      return;
    await save({ kind, op: 'delete', data: { id: opened.id } });
    goBack();
  });

  return (
    <FormScreen
      title={t(existing ? 'edit' : 'add')}
      subtitle={`${schoolClass.name} · ${schoolClass.subject}`}
      actions={
        existing && <GlyphButton icon="trash-2" label={common('delete')} onPress={remove.run} />
      }
      form={form}
      onSave={(data) =>
        save(
          existing
            ? { kind, op: 'update', data: { ...changedFields(opened, data), id: data.id } }
            : addInterview(data, roster),
        )
      }
    >
      <RescuedNotes name={existing?.id ?? schoolClass.id} opened={opened} form={form} />
      {pupil ? (
        <Card>
          <PupilLine pupil={pupil} />
        </Card>
      ) : (
        <Bound control={control} name="studentId">
          {(field) => (
            <SelectField
              {...field}
              label={t('student')}
              choices={pupilChoices(roster)}
              onChange={choosePupil}
            />
          )}
        </Bound>
      )}
      <BoundText
        control={control}
        name="parentName"
        label={t('parentName')}
        autoCapitalize="words"
      />
      <BoundText control={control} name="parentRelation" label={t('relation')} />
      <BoundDay control={control} name="date" label={common('date')} />
      <Field label={t('mode')}>
        <Bound control={control} name="mode">
          {(field) => <Pills {...field} label={t('mode')} choices={modes} />}
        </Bound>
      </Field>
      <BoundText control={control} name="topic" label={t('topic')} />
      <BoundText control={control} name="notes" label={t('notes')} lines={5} />
      <BoundText control={control} name="actions" label={t('actions')} lines={3} />
      <BoundDay optional control={control} name="followUpDate" label={t('followUp')} />
    </FormScreen>
  );
}

export function InterviewScreen() {
  const { classId = '', id = '' } = useLocalSearchParams<{ classId?: string; id?: string }>();
  const schoolClass = useRecords((records) => records.get('classes', classId));
  const existing = useRecords((records) => records.get(kind, id));
  if (!schoolClass || (id && !existing)) return <GoneScreen />;
  return <InterviewEditor schoolClass={schoolClass} existing={existing} />;
}
