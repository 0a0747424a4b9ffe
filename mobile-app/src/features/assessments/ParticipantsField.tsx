import { rosterOf, type Pupil } from '@divit/domain/records/kinds/students';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pills } from '../../components/Choices';
import { CheckRow } from '../../components/fields/CheckRow';
import { Field } from '../../components/fields/Field';
import { BoundText } from '../../components/forms/Bound';
import { Column, Row } from '../../components/Layout';
import { pupilLabel } from '../../components/PupilLine';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { assessmentStrings } from './strings';
import type { DraftFormProps } from './types';

/** Who does a project: everyone, or chosen students, each with a topic. */
export function ParticipantsField({ form: { control, clearErrors } }: DraftFormProps) {
  const t = useStrings(assessmentStrings);
  const classId = useWatch({ control, name: 'classId' });
  const roster = useRecords((records) => rosterOf(records, classId));
  const { field: wholeClass, fieldState } = useController({ control, name: 'wholeClass' });
  const { fields, append, remove } = useFieldArray({ control, name: 'chosen' });
  const places = new Map(fields.map(({ studentId }, at) => [studentId, at]));
  const others = roster.filter(({ id }) => !places.has(id));

  function choose(pupils: Pupil[]) {
    append(
      pupils.map(({ id }) => ({ studentId: id, topic: '' })),
      { shouldFocus: false },
    );
    clearErrors('wholeClass');
  }

  function pupilRow(pupil: Pupil) {
    const [at, name] = [places.get(pupil.id), pupilLabel(pupil)];
    const toggle = () => (at === undefined ? choose([pupil]) : remove(at));
    return (
      <Column key={pupil.id} gap={0}>
        <CheckRow label={name} value={at !== undefined} onChange={toggle} />
        {at !== undefined && (
          <BoundText
            bare
            control={control}
            name={`chosen.${at}.topic`}
            label={t('topicOf', { name })}
            placeholder={t('topic')}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      <Field
        label={t('students')}
        hint={t('chosenHint')}
        error={fieldState.error?.message}
        focusRef={wholeClass.ref}
      >
        <Pills
          label={t('students')}
          choices={[
            { value: true, label: t('wholeClass') },
            { value: false, label: t('chosen') },
          ]}
          value={wholeClass.value}
          onChange={wholeClass.onChange}
        />
      </Field>
      {!wholeClass.value && (
        <Card>
          <Row spread wrap>
            <Words type="strong">
              {t('chosenCount', { count: roster.length - others.length })}
            </Words>
            <Button
              look="quiet"
              label={t('chooseAll')}
              disabled={others.length === 0}
              onPress={() => choose(others)}
            />
          </Row>
          <Column gap={0}>{roster.map(pupilRow)}</Column>
        </Card>
      )}
    </>
  );
}
