import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useConfirmLeaving } from '../../hooks/useLeaveGuard';
import { useSubmit, type SchemaForm } from '../../hooks/useSchemaForm';
import { Dialog } from '../Dialog';
import { SubmitBar } from './SubmitBar';

type Props<Input extends FieldValues, Output> = {
  title: string;
  form: SchemaForm<Input, Output>;
  onSave: (values: Output) => unknown;
  /** Called after a save too. */
  onClose: () => void;
  saveLabel?: string;
  /** As a function it is given `submit`, for a field's return key. */
  children: ReactNode | ((submit: () => void) => ReactNode);
};

/** A short form in a dialog. Closing it half-filled asks first. */
export function FormDialog<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  onClose,
  saveLabel,
  children,
}: Props<Input, Output>) {
  const confirmLeaving = useConfirmLeaving();
  const { isDirty } = form.formState;
  const submission = useSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });

  async function close() {
    if (!isDirty || (await confirmLeaving())) onClose();
  }

  return (
    <Dialog title={title} onClose={close} footer={<SubmitBar {...submission} label={saveLabel} />}>
      {typeof children === 'function' ? children(submission.submit) : children}
    </Dialog>
  );
}
