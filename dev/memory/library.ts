import { starterFiles } from '@divit/backend/content/library/index';
import { labelsIn } from '@divit/domain/library/libraryFile';
import { pickFiles } from '@divit/domain/library/selection';
import { keptFor, type MemoryCall, type MemoryRoutes } from './state';

const filesOf = keptFor(() => new Map(starterFiles().map((file) => [file.id, file])));

/** Refuses what the real server would: a file that is gone, or too large a mail. */
export function libraryTitles(
  { state, account }: MemoryCall,
  fileIds: readonly string[],
): string[] {
  return pickFiles([...filesOf(state).values()], fileIds).map(
    (file) => labelsIn(file, account.profile.language).title,
  );
}

export const libraryRoutes: MemoryRoutes = {};
