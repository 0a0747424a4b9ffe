import { LANGUAGES } from '@divit/domain/i18n/language';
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

/** The two fields of a `{ tr, en }` value. */
export function BilingualText<Input extends FieldValues, Output>({
  name,
  label,
  ...field
}: Props<Input, Output>) {
  const t = useStrings(adminStrings);
  return LANGUAGES.map((language) => (
    <BoundText
      {...field}
      key={language}
      name={`${name}.${language}` as FieldPath<Input>}
      label={t(language, { label })}
    />
  ));
}
