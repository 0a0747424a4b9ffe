import type { AssessmentDraft } from '@divit/domain/scoring/assessmentDraft';
import { officialName } from '@divit/domain/scoring/naming';
import { usePaperLanguage, useSharedContent } from '../../hooks/useRecords';
import { useDesk } from '../../providers/session';

export function useSuggestedTitle() {
  const source = { records: useDesk().ledger.records, content: useSharedContent() };
  const language = usePaperLanguage();
  return (draft: Pick<AssessmentDraft, 'id' | 'classId' | 'kind' | 'date'>) =>
    officialName(source, draft, language);
}
