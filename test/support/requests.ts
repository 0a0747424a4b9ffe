import { setTimeout as pause } from 'node:timers/promises';

const POLL_MS = 25;

/** A request that any teacher with a profile can make. */
export const MINUTES_REQUEST = {
  type: 'groupReport',
  params: { meetingType: 'subjectGroup', term: 'first' },
};

/** Polls a request until it is sent or has failed. */
export async function settledRequest(teacher, id) {
  for (;;) {
    const request = await teacher.get(`/requests/${id}`);
    if (request.status !== 'queued') return request;
    await pause(POLL_MS);
  }
}

/** For an inbox's `beforeAccepting`. */
export const answering = (responseCode) => async () => {
  throw Object.assign(new Error('Not accepted'), { responseCode });
};

/** Keeps each document waiting at the inbox until `release`. Codes go through. */
export function holdDocuments(inbox) {
  const held = { mails: [] };
  const released = new Promise((resolve) => (held.release = resolve));
  inbox.beforeAccepting = async (mail) => {
    if (mail.attachments.length === 0) return;
    held.mails.push(mail);
    await released;
  };
  return held;
}
