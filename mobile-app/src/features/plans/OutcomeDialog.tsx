import {
  CROSS_CURRICULAR_FIELDS,
  outcomeFieldsSchema,
  planWeekField,
  unitHoursField,
  weeksInOrder,
  type OutcomeFields,
} from '@divit/domain/outcomes/outcome';
import { typedNumber } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { BoundText } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { outcomeEntryStrings } from './outcomeStrings';

const numberOrBlank = (rule: z.ZodNumber) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedNumber(rule).nullable());

const typedOutcomeSchema = outcomeFieldsSchema
  .extend({
    week: numberOrBlank(planWeekField),
    weekEnd: numberOrBlank(planWeekField),
    hours: numberOrBlank(unitHoursField),
  })
  .check(weeksInOrder);

const BLANK_OUTCOME = { ...outcomeFieldsSchema.omit({ text: true }).parse({}), text: '' };
const RARE_FIELDS = ['assessment', ...CROSS_CURRICULAR_FIELDS] as const;

type Props = {
  /** None for a new one. */
  outcome?: OutcomeFields;
  onSave: (fields: OutcomeFields) => Promise<unknown>;
  onDelete?: () => Promise<unknown>;
  onClose: () => void;
};

/** Edits one outcome, be it her own or, for an administrator, a shared one. */
export function OutcomeDialog({ outcome, onSave, onDelete, onClose }: Props) {
  const t = useStrings(outcomeEntryStrings);
  const [showsAll, setShowsAll] = useState(RARE_FIELDS.some((name) => outcome?.[name]));
  const deletion = useAction(async () => onDelete?.());
  const form = useSchemaForm(typedOutcomeSchema, {
    ...BLANK_OUTCOME,
    ...outcome,
    week: String(outcome?.week ?? ''),
    weekEnd: String(outcome?.weekEnd ?? ''),
    hours: String(outcome?.hours ?? ''),
  });
  const field = (name: keyof OutcomeFields) => ({ control: form.control, name, label: t(name) });

  return (
    <FormDialog
      title={t(outcome ? 'editTitle' : 'addTitle')}
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      <BoundText {...field('text')} lines={3} />
      <BoundText {...field('code')} autoCapitalize="characters" autoCorrect={false} />
      <BoundText {...field('unit')} />
      <Row top>
        <BoundText {...field('week')} inputMode="numeric" grow />
        <BoundText {...field('weekEnd')} inputMode="numeric" grow />
      </Row>
      <Words type="small" ink="muted">
        {t('weekHint')}
      </Words>
      <BoundText {...field('topic')} lines={1} />
      <BoundText {...field('processComponents')} lines={3} />
      <BoundText {...field('hours')} inputMode="numeric" />
      {showsAll ? (
        RARE_FIELDS.map((name) => <BoundText key={name} {...field(name)} lines={1} />)
      ) : (
        <Button
          look="quiet"
          icon="chevron-down"
          label={t('moreFields')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {onDelete && (
        <Button
          look="danger"
          icon="trash-2"
          label={t('deleteOutcome')}
          busy={deletion.busy}
          onPress={deletion.run}
        />
      )}
    </FormDialog>
  );
}
