import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { compareText } from '@divit/domain/text/text';
import { DayField } from '../../components/fields/DayField';
import { SelectField } from '../../components/fields/SelectField';
import { Bound, BoundText } from '../../components/forms/Bound';
import { useRecords } from '../../hooks/useRecords';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { assessmentStrings } from './strings';
import type { DraftFormProps } from './types';
import { useSuggestedTitle } from './useSuggestedTitle';

type Props = DraftFormProps & { schoolClass: SchoolClass; askClass: boolean };

/** Class, title and date. The title follows the other two until she writes her own. */
export function HeadFields({
  form: { control, getValues, setValue },
  schoolClass,
  askClass,
}: Props) {
  const t = useStrings(assessmentStrings);
  const common = useStrings(commonStrings);
  const suggest = useSuggestedTitle();
  const classes = useRecords((records) =>
    records
      .all('classes')
      .filter(({ academicYear }) => academicYear >= schoolClass.academicYear)
      .map(({ id, name, subject, academicYear }) => ({
        value: id,
        label: `${name} ${subject}`,
        hint: academicYear,
      }))
      .sort((a, b) => compareText(b.hint, a.hint) || compareText(a.label, b.label)),
  );

  const retitling = (change: (value: string) => void) => (value: string) => {
    const wasSuggested = getValues('title') === suggest(getValues());
    change(value);
    if (wasSuggested) setValue('title', suggest(getValues()));
  };

  return (
    <>
      {askClass && (
        <Bound control={control} name="classId">
          {(field) => (
            <SelectField
              {...field}
              label={t('class')}
              hint={t('copyHint')}
              choices={classes}
              onChange={retitling((classId) => {
                // Students chosen in one class must not follow the project into another.
                if (classId !== field.value) setValue('chosen', []);
                field.onChange(classId);
              })}
            />
          )}
        </Bound>
      )}
      <BoundText control={control} name="title" label={t('title')} />
      <Bound control={control} name="date">
        {(field) => (
          <DayField {...field} label={common('date')} onChange={retitling(field.onChange)} />
        )}
      </Bound>
    </>
  );
}
