import { checkRosterFileSize } from '@divit/domain/rosters/checkFileSize';
import type { ListedClass, RosterPreview } from '@divit/domain/rosters/rosterPreview';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import type { PickedFile } from '../../lib/files/pickedFile';
import { useDesk, useServices } from '../../providers/session';

/** Has the server read a file. `attempt` is the one being read or, with its error, the one that failed. */
export function useRosterFile(onRead: (lists: ListedClass[]) => void) {
  const { server } = useDesk();
  const { pickFile } = useServices();
  const [attempt, setAttempt] = useState<{ file: PickedFile; error?: unknown }>();

  const { run, busy } = useAction(async (again?: PickedFile) => {
    const file = again ?? (await pickFile());
    if (!file) return;
    setAttempt({ file });
    try {
      checkRosterFileSize(file.size);
      onRead((await server.upload<RosterPreview>('/rosters/preview', file)).classes);
    } catch (error) {
      setAttempt({ file, error });
    }
  });
  return { attempt, busy, choose: () => run(), retry: () => run(attempt?.file) };
}
