import type { OfficialEntry } from '@divit/domain/content/officialCalendar';
import { schoolWeeks } from '@divit/domain/dates/schoolWeeks';
import type { SchoolYear } from '@divit/domain/dates/schoolYear';
import { SummaryBand } from '../../../components/Figures';
import { Notice } from '../../../components/Notice';
import { useStrings } from '../../../lib/i18n/useStrings';
import { officialCalendarStrings } from './strings';

type Props = { entries: readonly OfficialEntry[]; year: SchoolYear };

/** A wrong date shows at once in the number of teaching weeks. */
export function YearFigures({ entries, year }: Props) {
  const t = useStrings(officialCalendarStrings);
  const weeks = schoolWeeks(entries, year);
  if (weeks.length === 0) return <Notice tone="warning" text={t('noTerms')} />;

  const countOf = (wanted: OfficialEntry['kind']) =>
    entries.filter(({ kind }) => kind === wanted).length;
  return (
    <SummaryBand
      figures={[
        { label: t('teachingWeeks'), value: weeks.filter(({ number }) => number).length },
        { label: t('holidays'), value: countOf('holiday') },
        { label: t('commemorations'), value: countOf('commemoration') },
      ]}
    />
  );
}
