import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { tickedItems } from '@divit/domain/inspection/readiness';
import { lastSendings } from '@divit/domain/inspection/sendings';
import { RecordSet } from '@divit/domain/records/recordSet';
import type { Backend } from '../backend';
import { selectAllRows } from '../db/recordRows';
import type { Account } from './accounts.service';
import { readContent } from './content.service';
import { asDocRequest, selectLatestSent } from './requests/rows';

export async function checklistOf(
  { db, today }: Backend,
  account: Account,
  year = schoolYearOf(today()),
) {
  const [content, records] = [await readContent(db), new RecordSet()];
  records.load('inspection-ticks', await selectAllRows(db, account.id, 'inspection-ticks'));
  return tickedItems(content[account.language]['inspection-items'], records, year);
}

export async function sendingsOf(
  { db, today, dayAt }: Backend,
  account: Account,
  year = schoolYearOf(today()),
) {
  const sent = (await selectLatestSent(db, account.id)).map((row) =>
    asDocRequest(row, account.language),
  );
  return lastSendings(sent, year, dayAt);
}
