import { resizeKey, withEvenPoints } from '@divit/domain/exams/examKey';
import { MOST_CRITERIA } from '@divit/domain/records/kinds/criteriaSets';
import type { Course } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stepper } from '../../components/fields/Stepper';
import { SectionHead } from '../../components/SectionHead';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { KeyEntryFields } from './KeyEntryFields';
import { OutcomePicker } from './OutcomePicker';
import { assessmentStrings } from './strings';
import type { DraftFormProps } from './types';

type Props = DraftFormProps & { course: Course; pointsFixed: boolean };

/** An exam's questions, each with its points and the outcome that it tests. */
export function ExamKeyField({ form, course, pointsFixed }: Props) {
  const t = useStrings(assessmentStrings);
  const { toast } = useOverlays();
  const { fields, replace } = useFieldArray({ control: form.control, name: 'criteria' });
  const [picking, setPicking] = useState<number | null>(null);
  const key = () => form.getValues('criteria');

  function resize(count: number) {
    const before = key();
    replace(resizeKey(before, count));
    if (before[count]?.outcome)
      toast({ text: t('questionRemoved'), onUndo: () => replace(before) });
  }

  return (
    <>
      <SectionHead title={t('questions')} hint={t(pointsFixed ? 'pointsKept' : 'questionsHint')} />
      {!pointsFixed && (
        <Card>
          <Stepper
            label={t('questionCount')}
            value={fields.length}
            min={1}
            max={MOST_CRITERIA}
            onChange={resize}
          />
          <Button
            look="secondary"
            icon="divide"
            label={t('splitEvenly')}
            onPress={() => replace(withEvenPoints(key()))}
          />
        </Card>
      )}
      {fields.map(({ id }, index) => (
        <KeyEntryFields
          key={id}
          form={form}
          index={index}
          pointsFixed={pointsFixed}
          onPickOutcome={() => setPicking(index)}
        />
      ))}
      {picking !== null && (
        <OutcomePicker
          course={course}
          label={t('outcomeOf', { number: picking + 1 })}
          named={key().flatMap(({ outcome }) => outcome?.trim() || [])}
          value={key()[picking]?.outcome}
          onChange={(outcome) =>
            form.setValue(`criteria.${picking}.outcome`, outcome, { shouldDirty: true })
          }
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
