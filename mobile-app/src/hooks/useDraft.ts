import { useCallback, useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { storageFull } from '../lib/storage/storageFull';
import { useOverlays } from '../providers/overlays';
import { useDesk, useServices } from '../providers/session';

const FOLDER = 'drafts/';

/** Sending the same words again repeats their id, so an answer that was lost doubles nothing. */
type Draft<Words> = { id: string; words: Words };

/** Unsent writing that is kept on the phone at each key. `draft` is undefined while it is read. */
export function useDraft<Words>(name: string, schema: z.ZodType<Words>) {
  const { locker } = useDesk();
  const { newId } = useServices();
  const { toastError } = useOverlays();
  const [draft, setDraft] = useState<Draft<Words> | null>();
  const latest = useRef(draft);
  const key = FOLDER + name;

  useEffect(() => {
    const restore = (stored: unknown) => {
      // What she typed meanwhile is newer.
      if (latest.current !== undefined) return;
      latest.current = z.object({ id: z.string(), words: schema }).safeParse(stored).data ?? null;
      setDraft(latest.current);
    };
    locker.read(key).then(restore, () => restore(null));
  }, [locker, key, schema]);

  /** Null ends the draft. */
  const keep = useCallback(
    (words: Words | null) => {
      latest.current = words === null ? null : { id: newId(), words };
      setDraft(latest.current);
      const storing = words === null ? locker.remove([key]) : locker.write([[key, latest.current]]);
      storing.catch(() => toastError(storageFull()));
    },
    [locker, key, newId, toastError],
  );

  return { draft, keep, current: () => latest.current };
}

export type DraftKeeper<Words> = ReturnType<typeof useDraft<Words>>;
