import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { FieldProps } from '../fields/Field';
import { TextField, type TextFieldProps } from '../fields/TextField';

type Binding<Input extends FieldValues, Output, Name> = {
  control: Control<Input, unknown, Output>;
  name: Name;
};
type BoundProps<Value> = Pick<FieldProps, 'error' | 'focusRef'> & {
  value: Value;
  onChange: (value: Value) => void;
};

/** Ties any field to one value of a form: `{(field) => <DayField label="…" {...field} />}`. */
export function Bound<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  children,
  ...binding
}: Binding<Input, Output, Name> & {
  children: (field: BoundProps<FieldPathValue<Input, Name>>) => ReactElement;
}) {
  const { field, fieldState } = useController(binding);
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  });
}

/** A text field tied to a form. It takes the focus when it is the first at fault. */
export function BoundText<Input extends FieldValues, Output>({
  control,
  name,
  rechecks,
  ...props
}: Binding<Input, Output, FieldPath<Input>> &
  Omit<TextFieldProps, 'value' | 'onChange'> & {
    /** Another field whose error this one can mend. */
    rechecks?: FieldPath<Input>;
  }) {
  const { field, fieldState } = useController({ control, name, rules: { deps: rechecks } });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
