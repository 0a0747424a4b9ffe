import { CRITERIA_KINDS, type CriteriaSet } from '@divit/domain/records/kinds/criteriaSets';
import { useController } from 'react-hook-form';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { useStrings } from '../../lib/i18n/useStrings';
import { useKindChoice } from './kinds';
import { criteriaStrings } from './strings';

export function SetKindField() {
  const label = useStrings(criteriaStrings)('kind');
  const choices = CRITERIA_KINDS.map(useKindChoice());
  const { field } = useController<Pick<CriteriaSet, 'kind'>>({ name: 'kind' });
  return (
    <Field label={label}>
      <Pills label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
