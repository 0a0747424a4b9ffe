import { addressSchema } from '@divit/domain/account/signIn';
import { BoundText } from '../../components/forms/Bound';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { signInStrings } from './strings';
import type { CodeFlow } from './useCodeFlow';

export function AddressStep({ flow }: { flow: CodeFlow }) {
  const t = useStrings(signInStrings);
  const form = useSchemaForm(addressSchema, { email: flow.email });
  const submission = useSubmit(form, ({ email }) => flow.askForCode(email));
  return (
    <>
      <BoundText
        control={form.control}
        name="email"
        label={t('address')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitBar {...submission} label={t('sendCode')} />
    </>
  );
}
