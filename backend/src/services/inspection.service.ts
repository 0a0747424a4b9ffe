import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { tickedItems } from '@divit/domain/inspection/readiness';
import type { Backend } from '../backend';
import type { Account } from './accounts.service';
import { readContent } from './content.service';
import { loadRecords } from './records.service';

export async function checklistOf(
  { db, today }: Backend,
  account: Account,
  year = schoolYearOf(today()),
) {
  const [content, records] = await Promise.all([readContent(db), loadRecords(db, account.id, [])]);
  return tickedItems(content[account.language]['inspection-items'], records, year);
}
