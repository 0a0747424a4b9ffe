import type { AssessmentDraft } from '@divit/domain/scoring/assessmentDraft';
import { officialName } from '@divit/domain/scoring/naming';
import { useSharedContent } from '../../hooks/useRecords';
import { useLanguage } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';

export function useSuggestedTitle() {
  const source = { records: useDesk().ledger.records, content: useSharedContent() };
  const language = useLanguage();
  return (draft: Pick<AssessmentDraft, 'id' | 'classId' | 'kind' | 'date'>) =>
    officialName(source, draft, language);
}
