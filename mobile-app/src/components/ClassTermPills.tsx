import { termNumberOf } from '@divit/domain/dates/schoolWeeks';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { termSpan } from '@divit/domain/dates/termSpan';
import { defineStrings } from '@divit/domain/i18n/strings';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { useState } from 'react';
import { useSharedContent } from '../hooks/useRecords';
import { useToday } from '../hooks/useToday';
import { useStrings } from '../lib/i18n/useStrings';
import { Pills } from './Choices';

const strings = defineStrings('classTermPills', {
  en: { label: 'Term', term: 'Term {{term}}', year: 'Year' },
  tr: { label: 'Dönem', term: '{{term}}. dönem', year: 'Yıl' },
});

const TERMS_AND_YEAR = [1, 2, undefined] as const;

/** The term that a class's totals cover: this one at first, or the whole of another year. */
export function useClassTerm({ academicYear }: SchoolClass) {
  const t = useStrings(strings);
  const { calendar } = useSharedContent();
  const today = useToday();
  const [term, setTerm] = useState(() =>
    schoolYearOf(today) === academicYear ? termNumberOf(calendar, today) : undefined,
  );
  const nameOf = (which: typeof term) => (which ? t('term', { term: which }) : t('year'));
  return { term, setTerm, nameOf, span: termSpan(calendar, academicYear, term) };
}

export type ClassTerm = ReturnType<typeof useClassTerm>;

export function ClassTermPills({ term, setTerm, nameOf }: ClassTerm) {
  return (
    <Pills
      label={useStrings(strings)('label')}
      choices={TERMS_AND_YEAR.map((value) => ({ value, label: nameOf(value) }))}
      value={term}
      onChange={setTerm}
    />
  );
}
