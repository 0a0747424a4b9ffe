import type { SchoolYear } from '@divit/domain/dates/schoolYear';
import { scopeOfFile } from '@divit/domain/inspection/fileChoice';
import { findingsOf, type ItemFinding } from '@divit/domain/inspection/findings';
import type { Sending } from '@divit/domain/inspection/sendings';
import { INSPECTION_TARGETS } from '@divit/domain/inspection/targets';
import { useIsFocused } from 'expo-router';
import { useOwnProfile, useRecords, useSharedContent } from '../../hooks/useRecords';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useToday } from '../../hooks/useToday';
import { useLanguage } from '../../lib/i18n/useStrings';
import { useListedCourses } from '../plans/useCourseOutcomes';

/** What Divit knows of each target. What only the server knows is as it was last read. */
export function useFindings(
  year: SchoolYear,
  picked?: string[],
): Partial<Record<string, ItemFinding[]>> {
  // Read afresh each time she comes back, as she may just have sent a plan.
  const sendings = useServerQuery<Sending[]>('/inspection-sendings', {
    query: { academicYear: year },
    keep: true,
    staleTime: 0,
    enabled: useIsFocused(),
  });
  const given = {
    profile: useOwnProfile(),
    language: useLanguage(),
    today: useToday(),
    content: useSharedContent(),
    sendings: sendings.data,
    coursesWithOutcomes: useListedCourses().data,
  };
  return useRecords((records) => {
    const source = { ...given, records };
    const classIds = picked?.filter((id) => records.get('classes', id));
    const known = { ...source, ...scopeOfFile(source, { academicYear: year, classIds }) };
    return Object.fromEntries(
      INSPECTION_TARGETS.map((target) => [target, findingsOf(known, target)]),
    );
  });
}
