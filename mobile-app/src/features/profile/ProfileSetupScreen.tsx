import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/Screen';
import { useSubmit } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { ProfileFields } from './ProfileFields';
import { SignOutButton } from './SignOutButton';
import { profileStrings } from './strings';
import { useProfileForm } from './useProfileForm';

/** Stands in for Home until the account has a name. */
export function ProfileSetupScreen() {
  const t = useStrings(profileStrings);
  const { form, save } = useProfileForm();
  const submission = useSubmit(form, save);
  return (
    <Screen
      root
      title={t('setupTitle')}
      subtitle={t('subtitle')}
      footer={<SubmitBar {...submission} />}
    >
      <ProfileFields control={form.control} />
      <SignOutButton />
    </Screen>
  );
}
