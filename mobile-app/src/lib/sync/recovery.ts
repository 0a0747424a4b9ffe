import { profileFieldsSchema } from '@divit/domain/account/profile';
import { definitionOf, keyOf, RECORD_KINDS } from '@divit/domain/records/catalogue';
import type { AnyRow } from '@divit/domain/records/definition';
import type { Score } from '@divit/domain/records/kinds/scores';
import { sameValue } from '@divit/domain/records/sameValue';
import { PROFILE_BUCKET } from '@divit/domain/sync/buckets';
import type { Change, SyncAnswer } from '@divit/domain/sync/protocol';
import type { Snapshot } from './snapshot';

/** Scores merge per criterion, so one that she cleared has to be named. */
function withClearedValues(held: Score, there: Score): AnyRow {
  const cleared = Object.fromEntries(Object.keys(there.values).map((id) => [id, null]));
  return { ...held, values: { ...cleared, ...held.values } };
}

/** The changes that give a restored server what this phone still holds. They delete no record. */
export function changesToRecover(snapshot: Snapshot, answer: SyncAnswer): Change[] {
  const [held, onServer] = [snapshot.copyRecords(), snapshot.copyRecords(answer)];
  const edits: Omit<Change, 'seq'>[] = [];

  const profile = profileFieldsSchema.safeParse(snapshot.profile).data;
  const restoredProfile = profileFieldsSchema.safeParse(answer.buckets[PROFILE_BUCKET]).data;
  if (profile && restoredProfile && !sameValue(profile, restoredProfile)) {
    edits.push({ kind: 'me', op: 'update', data: profile });
  }

  for (const kind of RECORD_KINDS) {
    for (const row of held.all(kind)) {
      const there = onServer.get(kind, keyOf(kind, row));
      if (sameValue(row, there)) continue;
      const data =
        kind === 'scores' && there ? withClearedValues(row as Score, there as Score) : row;
      const byId = there ? 'update' : 'create';
      edits.push({ kind, op: definitionOf(kind).cellKey ? 'put' : byId, data });
    }
  }
  return edits.map((edit, seq) => ({ ...edit, seq }));
}
