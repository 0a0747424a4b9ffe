import { z } from 'zod';
import type { Profile } from '../account/profile';
import { defineStrings } from '../i18n/strings';
import { idField } from '../validation/fields';
import { Refusal } from '../validation/refusal';

export const REQUESTS_PER_DAY = 20;
export const FILES_PER_REQUEST = 10;

/** `paper` sends the form that `params.form` names; the others but `libraryFiles` name their own. */
export const REQUEST_TYPES = [
  'annualPlan',
  'checklist',
  'groupReport',
  'teacherFile',
  'paper',
  'libraryFiles',
] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

const strings = defineStrings('requestRules', {
  en: {
    profileIncomplete:
      'Add your school and principal names in Profile before asking for a document.',
    dailyLimit: 'You have used all {{limit}} e-mail requests for today. Try again tomorrow.',
  },
  tr: {
    profileIncomplete: 'Belge istemeden önce profilinize okul ve müdür adını ekleyin.',
    dailyLimit: 'Bugünkü {{limit}} e-posta hakkınızı kullandınız. Yarın yeniden deneyin.',
  },
});

export const newRequestSchema = z.object({
  id: idField.optional(),
  type: z.enum(REQUEST_TYPES),
  params: z.record(z.string(), z.unknown()).default({}),
});
export type NewRequest = z.output<typeof newRequestSchema>;

export const libraryParamsSchema = z.object({
  fileIds: z.array(idField).min(1).max(FILES_PER_REQUEST),
});

export const docRequestSchema = newRequestSchema.extend({
  id: idField,
  userId: idField,
  title: z.string(),
  toEmail: z.string(),
  status: z.enum(['queued', 'sent', 'failed']),
  error: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type DocRequest = z.output<typeof docRequestSchema>;

export const allowanceSchema = z.object({ limit: z.int(), left: z.int() });
export type Allowance = z.output<typeof allowanceSchema>;

export function allowanceAfter(madeToday: number): Allowance {
  return { limit: REQUESTS_PER_DAY, left: Math.max(0, REQUESTS_PER_DAY - madeToday) };
}

export function canRequest({ schoolName, principalName }: Profile): boolean {
  return schoolName !== '' && principalName !== '';
}

export function checkCanRequest(profile: Profile): void {
  if (!canRequest(profile)) {
    throw new Refusal(409, 'profile_incomplete', strings.phrase('profileIncomplete'));
  }
}

export function checkDailyLimit(madeToday: number): void {
  if (madeToday >= REQUESTS_PER_DAY) {
    throw new Refusal(
      429,
      'daily_limit',
      strings.phrase('dailyLimit', { limit: REQUESTS_PER_DAY }),
    );
  }
}
