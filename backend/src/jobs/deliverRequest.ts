import { eq } from 'drizzle-orm';
import type { Backend } from '../backend';
import { docRequests } from '../db/schema/requests';
import { finishRequests, stillQueued } from '../services/requests/rows';
import { attachmentsOf } from './attachments';
import { failureOf, lastingFailure, type SmtpFault } from './failures';

/** The queue waits 3 seconds after the first, then ever longer: three and a half hours in all. */
export const DELIVERY_TRIES = 10;

/** Makes one try. It throws when the queue should make another. */
export async function deliverRequest(
  backend: Backend,
  deliveryId: string,
  tryNumber: number,
): Promise<void> {
  const { db, mail, log, settings } = backend;
  const which = eq(docRequests.deliveryId, deliveryId);
  // Earlier tries ended without a word, so this request may be what kills its worker.
  if (tryNumber > DELIVERY_TRIES) return finishRequests(db, which, failureOf('gaveUp'));

  const [request] = await db.select().from(docRequests).where(stillQueued(which));
  if (!request?.letter || !request.contents) return;

  try {
    const attachments = await attachmentsOf(backend, request.type, request.title, request.contents);
    const messageId = `<${deliveryId}@${new URL(settings.PUBLIC_URL).hostname}>`;
    await mail.documents.send({ ...request.letter, to: request.toEmail, messageId, attachments });
  } catch (error) {
    const { responseCode } = error as SmtpFault;
    log.warn({ error, responseCode, deliveryId, tryNumber }, 'a document could not be mailed');
    const failure = lastingFailure(error);
    if (!failure && tryNumber < DELIVERY_TRIES) throw error;
    return finishRequests(db, which, failure ?? failureOf('gaveUp'));
  }
  await finishRequests(db, which);
}
