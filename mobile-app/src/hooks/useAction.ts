import type { Edit } from '@divit/domain/sync/protocol';
import { useCallback, useRef, useState } from 'react';
import { useOverlays } from '../providers/overlays';
import { useDesk } from '../providers/session';

/** Runs a task for a button: a second tap while it is busy does nothing, and a failure is shown. */
export function useAction<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>) {
  const { toastError } = useOverlays();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    setBusy((running.current = true));
    await task(...args).catch(toastError);
    setBusy((running.current = false));
  }
  return { run, busy };
}

/** Saves edits from a tap. It shows a refusal itself, and tells whether they were saved. */
export function useQuickSave(): (edits: Edit | readonly Edit[]) => Promise<boolean> {
  const { save } = useDesk();
  const { toastError } = useOverlays();
  return useCallback(
    (edits) =>
      save(edits).then(
        () => true,
        (error: unknown) => {
          toastError(error);
          return false;
        },
      ),
    [save, toastError],
  );
}
