import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { tickedItems } from '@divit/domain/inspection/readiness';
import { lastSendings } from '@divit/domain/inspection/sendings';
import type { Backend } from '../backend';
import type { Account } from './accounts.service';
import { readContent } from './content.service';
import { loadRecords } from './records.service';
import { allRequestsOf } from './requestUpkeep.service';

export async function checklistOf(
  { db, today }: Backend,
  account: Account,
  year = schoolYearOf(today()),
) {
  const [content, records] = await Promise.all([readContent(db), loadRecords(db, account.id, [])]);
  return tickedItems(content[account.language]['inspection-items'], records, year);
}

export async function sendingsOf(
  { db, today, dayAt }: Backend,
  account: Account,
  year = schoolYearOf(today()),
) {
  return lastSendings(await allRequestsOf(db, account.id), year, dayAt);
}
