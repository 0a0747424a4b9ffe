import { sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { docRequests } from '../db/schema/requests';
import { stillQueued } from '../services/requests/rows';

export const DELIVERY_TASK = 'deliverRequest';

/** The job holds nothing but a random id, so the queue keeps no personal data. */
export async function queueDelivery(tx: Transaction, deliveryId: string): Promise<void> {
  const payload = JSON.stringify({ deliveryId });
  await tx.execute(
    sql`select from graphile_worker.add_job(${DELIVERY_TASK}, ${payload}::json, job_key => ${deliveryId})`,
  );
}

export async function cancelDeliveries(db: Database, which: SQL): Promise<void> {
  await db
    .select({ job: sql`graphile_worker.remove_job(${docRequests.deliveryId}::text)` })
    .from(docRequests)
    .where(stillQueued(which));
}
