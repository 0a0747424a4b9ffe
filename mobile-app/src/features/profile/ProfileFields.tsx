import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { NamesField } from '../../components/fields/NamesField';
import { SelectField } from '../../components/fields/SelectField';
import { Bound, BoundText } from '../../components/forms/Bound';
import { LANGUAGE_CHOICES } from '../../config/languages';
import { useStrings } from '../../lib/i18n/useStrings';
import { DocEmailCard } from './DocEmailCard';
import { PROVINCES } from './provinces';
import { profileStrings } from './strings';
import { SubjectsField } from './SubjectsField';
import type { ProfileControl } from './useProfileForm';

const PROVINCE_CHOICES = PROVINCES.map((name) => ({ value: name, label: name }));

export function ProfileFields({ control }: { control: ProfileControl }) {
  const t = useStrings(profileStrings);
  const named = { control, autoCapitalize: 'words' } as const;
  return (
    <>
      <BoundText
        {...named}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        autoComplete="name"
      />
      <BoundText {...named} name="schoolName" label={t('schoolName')} hint={t('neededHint')} />
      <BoundText
        {...named}
        name="principalName"
        label={t('principalName')}
        hint={t('neededHint')}
      />
      <Bound control={control} name="province">
        {(field) => (
          <SelectField
            {...field}
            label={t('province')}
            choices={PROVINCE_CHOICES}
            fromText={String}
          />
        )}
      </Bound>
      <BoundText {...named} name="district" label={t('district')} hint={t('districtHint')} />
      <Bound control={control} name="subjects">
        {(field) => <SubjectsField {...field} />}
      </Bound>
      <Bound control={control} name="colleagues">
        {(field) => (
          <NamesField
            {...field}
            label={t('colleagues')}
            hint={t('colleaguesHint')}
            addLabel={t('addColleague')}
            nameLabel={t('colleagueName')}
          />
        )}
      </Bound>
      <Field label={t('paperLanguage')}>
        <Bound control={control} name="language">
          {(field) => <Pills {...field} label={t('paperLanguage')} choices={LANGUAGE_CHOICES} />}
        </Bound>
      </Field>
      <DocEmailCard />
    </>
  );
}
