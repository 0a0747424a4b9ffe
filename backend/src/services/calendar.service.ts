import { calendarListing, type YearQuery } from '@divit/domain/calendar/listing';
import { checkYearIsNew, type YearDates } from '@divit/domain/calendar/yearDates';
import type { PersonalEntry } from '@divit/domain/records/kinds/calendarEntries';
import { CONTENT_CHANGED } from '@divit/domain/sync/protocol';
import { sql } from 'drizzle-orm';
import type { Backend } from '../backend';
import { storableYear } from '../content/calendar/entriesOfYear';
import { claimStarters } from '../content/claimStarters';
import { inTransaction, type Database } from '../db/database';
import { selectAllRows } from '../db/recordRows';
import { contentItems } from '../db/schema/content';
import type { Account } from './accounts.service';
import { checkContentFits, markContentChanged, readContent } from './content.service';

export async function calendarOf(db: Database, account: Account, query: YearQuery) {
  const [content, entries] = await Promise.all([
    readContent(db),
    selectAllRows(db, account.id, 'calendar-entries'),
  ]);
  const own = { ownerId: account.id, entries: entries as PersonalEntry[] };
  return calendarListing(content[account.language].calendar, own, query);
}

export async function addSchoolYear(backend: Backend, dates: YearDates) {
  const entries = storableYear(dates);
  checkYearIsNew((await readContent(backend.db)).tr.calendar, dates);
  await inTransaction(backend.db, async (tx) => {
    // Claimed as starters, so that an upgrade which brings the same year adds none of it again.
    await claimStarters(tx, entries);
    await markContentChanged(tx);
    await tx
      .insert(contentItems)
      .values(entries.map((item) => ({ kind: 'calendar' as const, id: item.id, item })))
      .onConflictDoUpdate({
        target: [contentItems.kind, contentItems.id],
        set: { item: sql`excluded.item` },
      });
    await checkContentFits(tx);
  });
  backend.sockets.emit(CONTENT_CHANGED);
  return entries;
}
