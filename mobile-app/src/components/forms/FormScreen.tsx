import type { FieldValues } from 'react-hook-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit, type SchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../lib/goBack';
import { Screen, type ScreenProps } from '../Screen';
import { SubmitBar } from './SubmitBar';

type Props<Input extends FieldValues, Output> = ScreenProps & {
  form: SchemaForm<Input, Output>;
  onSave: (values: Output) => Promise<unknown>;
  /** Where to go once saved. Back, unless given. */
  onSaved?: () => void;
  saveLabel?: string;
};

/** A screen that is one form. Its button stays above the keyboard, and leaving it half-filled asks first. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSave,
  onSaved = goBack,
  saveLabel,
  footer,
  ...screen
}: Props<Input, Output>) {
  const liftGuard = useLeaveGuard(form.formState.isDirty);
  const submission = useSubmit(form, async (values) => {
    await onSave(values);
    liftGuard();
    onSaved();
  });
  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          <SubmitBar {...submission} label={saveLabel} />
        </>
      }
    />
  );
}
