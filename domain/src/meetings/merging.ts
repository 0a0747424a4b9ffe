import type { AgendaEntry } from '../records/kinds/meetingDrafts';
import { byItem, type Merger } from '../records/merge';
import { sameValue } from '../records/sameValue';

const byEntry = byItem<AgendaEntry>(({ id }) => id);

/** A first edit carries what the draft took over, which must not undo what another phone has typed. */
export const unlessUntouched = <Value>(seen: Value, wanted: Value, stored: Value): Value =>
  sameValue(seen, wanted) ? stored : wanted;

export const mergeAgendas: Merger<AgendaEntry[] | null> = (seen, wanted, stored) => {
  if (!wanted || !stored) return unlessUntouched(seen, wanted, stored);
  // She began from the sample, whose items are those that either list leaves in its words.
  const sample = byEntry([], wanted, stored).flatMap(
    ({ id }) => [...stored, ...wanted].find((entry) => entry.id === id && !entry.wording) ?? [],
  );
  return byEntry(seen ?? sample, wanted, stored);
};
