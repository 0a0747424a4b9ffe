import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { BoundText } from '../../components/forms/Bound';
import { useStrings } from '../../lib/i18n/useStrings';
import { adminStrings } from './strings';

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  lines?: number;
};

/** The two fields of a `{ tr, en }` value, either of which is enough. */
export function BilingualText<Input extends FieldValues, Output>({
  name,
  label,
  ...field
}: Props<Input, Output>) {
  const t = useStrings(adminStrings);
  const turkish = `${name}.tr` as FieldPath<Input>;
  return (
    <>
      <BoundText {...field} name={turkish} label={t('tr', { label })} />
      <BoundText
        {...field}
        name={`${name}.en` as FieldPath<Input>}
        label={t('en', { label })}
        placeholder={t('standIn')}
        rechecks={turkish}
      />
    </>
  );
}
