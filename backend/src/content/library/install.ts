import type { Transaction } from '../../db/database';
import { claimStarters } from '../claimStarters';

export async function installStarterLibrary(tx: Transaction): Promise<void> {
  await claimStarters(tx, []);
}
