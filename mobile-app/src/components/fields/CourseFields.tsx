import { distinct, countFrom } from '@divit/domain/lists';
import { gradeName } from '@divit/domain/papers/parts';
import { LAST_GRADE } from '@divit/domain/validation/fields';
import { COMMON_SUBJECTS } from '../../config/subjects';
import { useOwnProfile } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { SelectField, type SelectFieldProps } from './SelectField';

type Props<Value> = Omit<SelectFieldProps<Value>, 'label' | 'choices' | 'fromText'>;

/** Her own subjects, then the usual ones. Any other can be typed. */
export function SubjectField(props: Props<string>) {
  const own = useOwnProfile().subjects.map(({ subject }) => subject);
  const choices = distinct([...own, ...COMMON_SUBJECTS]).map((name) => ({
    value: name,
    label: name,
  }));
  return (
    <SelectField
      {...props}
      label={useStrings(commonStrings)('subject')}
      choices={choices}
      fromText={String}
    />
  );
}

export function GradeField(props: Props<number>) {
  const language = useLanguage();
  const choices = countFrom(0, LAST_GRADE).map((grade) => ({
    value: grade,
    label: gradeName(grade, language),
  }));
  return <SelectField {...props} label={useStrings(commonStrings)('grade')} choices={choices} />;
}
