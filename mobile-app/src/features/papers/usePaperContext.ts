import type { HeldSource } from '@divit/domain/papers/form';
import { useOwnProfile, useSharedContent } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

/** All that a paper is built from but her records, in the language of her papers. */
export function usePaperContext(): Omit<HeldSource, 'records'> {
  const profile = useOwnProfile();
  const { language } = profile;
  return { profile, language, today: useToday(), content: useSharedContent(language) };
}
