import type { SchoolYear } from '@divit/domain/dates/schoolYear';
import { distinct } from '@divit/domain/lists';
import { Pills } from '../../components/Choices';
import { useStrings } from '../../lib/i18n/useStrings';
import { calendarStrings } from './strings';

type Props = {
  years: readonly SchoolYear[];
  value: SchoolYear;
  onChange: (year: SchoolYear) => void;
};

/** Shows nothing while there is only one year to choose. */
export function YearPills({ years, value, onChange }: Props) {
  const label = useStrings(calendarStrings)('year');
  const choices = distinct([value, ...years])
    .sort()
    .reverse()
    .map((year) => ({ value: year, label: year }));
  if (choices.length === 1) return null;
  return <Pills scroll label={label} choices={choices} value={value} onChange={onChange} />;
}
