import { CONTENT_KINDS } from '@divit/domain/content/sharedContent';
import type { Transaction } from '../db/database';
import { contentItems } from '../db/schema/content';
import { markContentChanged } from '../services/content.service';
import { installStarterLibrary } from './library/install';
import { starterContent } from './starterContent';
import { claimStarters } from './claimStarters';

export async function installStarterContent(tx: Transaction): Promise<void> {
  const content = starterContent();
  const rows = CONTENT_KINDS.flatMap((kind) =>
    content[kind].map((item) => ({ kind, id: item.id, item })),
  );
  const fresh = await claimStarters(tx, rows);
  if (fresh.length > 0) {
    await markContentChanged(tx);
    await tx.insert(contentItems).values(fresh).onConflictDoNothing();
  }
  await installStarterLibrary(tx);
}
