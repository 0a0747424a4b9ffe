import { openYears } from '@divit/domain/classes/classYears';
import type { SchoolYear } from '@divit/domain/dates/schoolYear';
import { distinct } from '@divit/domain/lists';
import { Pills } from '../../components/Choices';
import { Field } from '../../components/fields/Field';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { classStrings } from './strings';

type Props = { value: SchoolYear; onChange: (year: SchoolYear) => void; own?: SchoolYear };

/** Shown only when there is a choice: in summer, or for a class whose `own` year is another. */
export function YearPills({ value, onChange, own = value }: Props) {
  const label = useStrings(classStrings)('academicYear');
  const years = distinct([own, ...openYears(useToday())]).sort();
  if (years.length === 1) return null;
  const choices = years.map((year) => ({ value: year, label: year }));
  return (
    <Field label={label}>
      <Pills label={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}
