import { Button } from '../../components/Button';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Screen } from '../../components/Screen';
import { useSubmit } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useSession } from '../../providers/session';
import { ProfileFields } from './ProfileFields';
import { profileStrings } from './strings';
import { useProfileForm } from './useProfileForm';

/** Stands in for Home until the account has a name. */
export function ProfileSetupScreen() {
  const t = useStrings(profileStrings);
  const session = useSession();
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
      <Button look="quiet" label={t('signOut')} onPress={() => session.signOut()} />
    </Screen>
  );
}
