import { FormScreen } from '../../components/forms/FormScreen';
import { SectionHead } from '../../components/SectionHead';
import { useOwnProfile } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { AccountCards } from '../account/AccountCards';
import { useUnsentMessageCount } from '../messages/useUnsentMessageCount';
import { ProfileFields } from './ProfileFields';
import { SignOutButton } from './SignOutButton';
import { profileStrings } from './strings';
import { useProfileForm } from './useProfileForm';

export function OwnProfileScreen() {
  const t = useStrings(profileStrings);
  const { form, save } = useProfileForm();
  return (
    <FormScreen title={t('title')} subtitle={t('subtitle')} form={form} onSave={save}>
      <ProfileFields control={form.control} />
      <SectionHead title={t('account')} hint={useOwnProfile().email} />
      <AccountCards />
      <SignOutButton unsentMessages={useUnsentMessageCount()} />
    </FormScreen>
  );
}
