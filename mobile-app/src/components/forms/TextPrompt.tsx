import { useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { TextFieldProps } from '../fields/TextField';
import { BoundText } from './Bound';
import { FormDialog } from './FormDialog';

type Props = Omit<TextFieldProps, 'value' | 'onChange'> & {
  title: string;
  rule: z.ZodType<string, string>;
  initial?: string;
  saveLabel?: string;
  onSave: (text: string) => unknown;
  onClose: () => void;
};

/** A dialog that asks for one text. */
export function TextPrompt({
  title,
  rule,
  initial = '',
  saveLabel,
  onSave,
  onClose,
  ...field
}: Props) {
  const [schema] = useState(() => z.object({ text: rule }));
  const form = useSchemaForm(schema, { text: initial });
  return (
    <FormDialog
      title={title}
      form={form}
      saveLabel={saveLabel}
      onSave={({ text }) => onSave(text)}
      onClose={onClose}
    >
      {(submit) => (
        <BoundText
          autoFocus
          {...field}
          control={form.control}
          name="text"
          onSubmitEditing={field.lines ? undefined : submit}
        />
      )}
    </FormDialog>
  );
}
