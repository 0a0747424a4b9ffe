import { z } from 'zod';
import type { Language } from '../i18n/language';
import { idField } from '../validation/fields';
import { badField, Refusal } from '../validation/refusal';
import { forumRuleStrings as strings } from './strings';

/** All that one teacher may learn of another. */
export const memberSchema = z.object({ id: idField, name: z.string() });
export type Member = z.output<typeof memberSchema>;

/** `displayName` is null once the account is gone. */
export function memberName(displayName: string | null, language: Language): string {
  return displayName || strings.in(language)(displayName === null ? 'formerMember' : 'unnamed');
}

export function refuseIfSuspended({ suspended }: { suspended: boolean }): void {
  if (suspended) throw new Refusal(403, 'suspended', strings.phrase('suspended'));
}

export function refuseIfSelf(ownId: string, userId: string): void {
  if (ownId === userId) throw badField('userId', strings.phrase('notYourself'));
}

export const takenId = () => new Refusal(409, 'conflict', strings.phrase('idTaken'));
