import type { Transaction } from '../../db/database';
import { markLibraryChanged } from '../../db/libraryRows';
import { libraryFiles } from '../../db/schema/library';
import { claimStarters } from '../claimStarters';
import { starterFiles } from './index';

export async function installStarterLibrary(tx: Transaction): Promise<void> {
  const fresh = await claimStarters(tx, starterFiles());
  if (fresh.length === 0) return;
  await markLibraryChanged(tx);
  await tx.insert(libraryFiles).values(fresh).onConflictDoNothing();
}
