import { issuePhrase } from '@divit/domain/validation/issues';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { commonStrings } from '../lib/i18n/commonStrings';
import { problemOf } from '../lib/i18n/problemOf';
import { useLanguage } from '../lib/i18n/useStrings';
import { useAction } from './useAction';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** A form checked by the schema that the server uses, with messages in the screen's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  const language = useLanguage();
  const error = (issue: z.core.$ZodRawIssue) => issuePhrase(issue)(language);
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error }),
  });
}

/** Submits a form once at a time. `failure` is what to show above its button when that fails. */
export function useSubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const language = useLanguage();
  const { run, busy } = useAction(() =>
    form
      .handleSubmit(save)()
      .catch((error: unknown) => {
        const { message, fields = {} } = problemOf(error, language);
        const shown = Object.entries(fields).filter(
          ([name]) => form.getValues(name as Path<Input>) !== undefined,
        );
        for (const [name, fault] of shown) form.setError(name as Path<Input>, { message: fault });
        if (shown.length === 0) form.setError('root', { message });
      }),
  );

  const { root, ...fields } = form.formState.errors;
  // A lone field's error is in plain view.
  const fieldsAtFault = Object.keys(fields).length > 0 && Object.keys(form.getValues()).length > 1;
  const failure =
    root?.message ?? (fieldsAtFault ? commonStrings.in(language)('checkFields') : undefined);
  return { submit: () => void run(), busy, failure };
}
