import { MAX_ROSTER_FILE_MB } from '@divit/domain/rosters/rosterPreview';
import { EmptyCard, ErrorCard, Skeleton } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { importStrings } from './strings';
import type { useRosterFile } from './useRosterFile';

export function FileState({ attempt, retry }: ReturnType<typeof useRosterFile>) {
  const t = useStrings(importStrings);
  if (!attempt) {
    const message = t('fileMessage', { limit: MAX_ROSTER_FILE_MB });
    return <EmptyCard icon="file-text" title={t('fileTitle')} message={message} />;
  }
  if (!attempt.error) return <Skeleton />;
  return (
    <ErrorCard
      title={t('fileFailed', { name: attempt.file.name })}
      error={attempt.error}
      onRetry={retry}
    />
  );
}
