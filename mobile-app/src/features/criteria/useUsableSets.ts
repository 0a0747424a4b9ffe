import { usableSets, type UsableSet } from '@divit/domain/scoring/criteria';
import { usePaperLanguage, useRecords, useSharedContent } from '../../hooks/useRecords';

/** A default set is named in the screens' language, and has its criteria as papers will print them. */
export function useUsableSets(): UsableSet[] {
  const onPaper = useSharedContent(usePaperLanguage())['criteria-sets'];
  const defaults = useSharedContent()['criteria-sets'].map((set, at) => ({
    ...(onPaper[at] ?? set),
    name: set.name,
  }));
  return useRecords((records) => usableSets(records, defaults));
}
