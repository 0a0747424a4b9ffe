import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DayField, type DayFieldProps } from '../fields/DayField';

type Props<Input extends FieldValues, Output> = Omit<DayFieldProps, 'value' | 'onChange'> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Clearing it stores null. */
  optional?: boolean;
};

export function BoundDay<Input extends FieldValues, Output>({
  control,
  name,
  optional,
  ...props
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayField
      {...props}
      focusRef={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={optional ? () => field.onChange(null) : undefined}
    />
  );
}
