import type { Profile } from '../account/profile';
import { refuseIfSelf, refuseIfSuspended } from '../forum/member';
import { defineStrings } from '../i18n/strings';
import { distinct } from '../lists';
import { Refusal } from '../validation/refusal';

const BLOCKED_LIMIT = 1000;
/** Far above typing speed, since a phone sends all that it queued offline at once. */
export const MESSAGES_PER_MINUTE = 200;

export const reachStrings = defineStrings('messageReach', {
  en: {
    youBlocked: 'You have blocked this teacher. Unblock them to write.',
    yoursAreOff: 'Your private messages are turned off. Turn them on to write.',
    notDelivered: 'The message could not be delivered.',
    tooMany: 'You can send at most {{limit}} messages a minute. Try again shortly.',
    blockedListFull: 'You can block at most {{limit}} teachers. Turn private messages off instead.',
  },
  tr: {
    youBlocked: 'Bu öğretmeni engellediniz. Yazmak için engeli kaldırın.',
    yoursAreOff: 'Özel mesajlarınız kapalı. Yazmak için açın.',
    notDelivered: 'Mesaj iletilemedi.',
    tooMany: 'Dakikada en fazla {{limit}} mesaj gönderebilirsiniz. Biraz sonra yeniden deneyin.',
    blockedListFull:
      'En fazla {{limit}} öğretmeni engelleyebilirsiniz. Bunun yerine özel mesajları kapatın.',
  },
});

export const tooManyMessages = () =>
  new Refusal(429, 'rate_limited', reachStrings.phrase('tooMany', { limit: MESSAGES_PER_MINUTE }));

export type Correspondent = Pick<Profile, 'id' | 'blocked' | 'acceptsMessages'>;
export type Barrier = 'youBlocked' | 'yoursAreOff';

/** Which of her own settings stands between a teacher and another, if any. */
export function ownBarrier(own: Correspondent, otherId: string): Barrier | undefined {
  if (own.blocked.includes(otherId)) return 'youBlocked';
  return own.acceptsMessages ? undefined : 'yoursAreOff';
}

/** A barrier on either side stops messages both ways. */
export function canCorrespond(one: Correspondent, other: Correspondent): boolean {
  return !ownBarrier(one, other.id) && !ownBarrier(other, one.id);
}

/** She is told of her own barrier, but never whether the other blocked her or turned messages off. */
export function refuseIfOutOfReach(
  starter: Correspondent & Pick<Profile, 'suspended'>,
  other: Correspondent,
): void {
  refuseIfSelf(starter.id, other.id);
  refuseIfSuspended(starter);
  if (canCorrespond(starter, other)) return;
  const reason = reachStrings.phrase(ownBarrier(starter, other.id) ?? 'notDelivered');
  throw new Refusal(403, 'not_delivered', reason);
}

export function withBlocked({ id, blocked }: Correspondent, userId: string): string[] {
  refuseIfSelf(id, userId);
  const list = distinct([...blocked, userId]);
  if (list.length <= BLOCKED_LIMIT) return list;
  const reason = reachStrings.phrase('blockedListFull', { limit: BLOCKED_LIMIT });
  throw new Refusal(429, 'blocked_list_full', reason);
}
