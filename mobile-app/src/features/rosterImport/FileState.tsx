import { MAX_ROSTER_FILE_MB } from '@divit/domain/rosters/rosterPreview';
import { Refusal } from '@divit/domain/validation/refusal';
import { EmptyCard, ErrorCard, Skeleton } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { importStrings } from './strings';
import type { useRosterFile } from './useRosterFile';

const BAD_FILE_STATUSES = [400, 413];

export function FileState({ attempt, retry }: ReturnType<typeof useRosterFile>) {
  const t = useStrings(importStrings);
  if (!attempt) {
    const message = t('fileMessage', { limit: MAX_ROSTER_FILE_MB });
    return <EmptyCard icon="file-text" title={t('fileTitle')} message={message} />;
  }
  if (!attempt.error) return <Skeleton />;
  const fileIsAtFault =
    attempt.error instanceof Refusal && BAD_FILE_STATUSES.includes(attempt.error.status);
  return (
    <ErrorCard
      title={t('fileFailed', { name: attempt.file.name })}
      error={attempt.error}
      onRetry={fileIsAtFault ? undefined : retry}
    />
  );
}
