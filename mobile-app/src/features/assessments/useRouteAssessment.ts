import type { Assessment } from '@divit/domain/records/kinds/assessments';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { useLocalSearchParams } from 'expo-router';
import { useRecords } from '../../hooks/useRecords';

export type ClassAssessment = { assessment: Assessment; schoolClass: SchoolClass };

/** The assessment that the route's `id` names, with its class, unless it is gone. */
export function useRouteAssessment(): ClassAssessment | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRecords((records) => {
    const assessment = records.get('assessments', id);
    const schoolClass = assessment && records.get('classes', assessment.classId);
    return assessment && schoolClass && { assessment, schoolClass };
  });
}
