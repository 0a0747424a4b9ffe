import { usableSets, type UsableSet } from '@divit/domain/scoring/criteria';
import { useRecords, useSharedContent } from '../../hooks/useRecords';

export function useUsableSets(): UsableSet[] {
  const defaults = useSharedContent()['criteria-sets'];
  return useRecords((records) => usableSets(records, defaults));
}
