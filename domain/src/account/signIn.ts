import { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { because, emailField, idField, lineField } from '../validation/fields';
import { Refusal } from '../validation/refusal';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

/** The response header in which the server hands out a fresh token. */
export const RENEWED_TOKEN_HEADER = 'x-renewed-token';

const strings = defineStrings('access', {
  en: {
    codeShape: 'The code has {{digits}} digits.',
    wrongCode: 'That code is not right. Check the e-mail and try again.',
    spentCode: 'That code has expired or was tried too often. Ask for a new one.',
    accountMissing: 'There is no account for this address.',
    signedOut: 'Your session has ended. Sign in again.',
    accountDeleted: 'This account has been deleted.',
    adminsOnly: 'Only an administrator can do this.',
  },
  tr: {
    codeShape: 'Kod {{digits}} hanelidir.',
    wrongCode: 'Kod doğru değil. E-postayı kontrol edip yeniden deneyin.',
    spentCode: 'Kodun süresi doldu ya da çok fazla denendi. Yeni kod isteyin.',
    accountMissing: 'Bu adrese ait bir hesap yok.',
    signedOut: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
    accountDeleted: 'Bu hesap silindi.',
    adminsOnly: 'Bunu yalnızca yönetici yapabilir.',
  },
});

export const accessRefusals = {
  wrongCode: () => new Refusal(400, 'code_wrong', strings.phrase('wrongCode')),
  spentCode: () => new Refusal(400, 'code_expired', strings.phrase('spentCode')),
  accountMissing: () => new Refusal(404, 'account_missing', strings.phrase('accountMissing')),
  signedOut: () => new Refusal(401, 'unauthorized', strings.phrase('signedOut')),
  accountDeleted: () => new Refusal(401, 'account_deleted', strings.phrase('accountDeleted')),
  adminsOnly: () => new Refusal(403, 'forbidden', strings.phrase('adminsOnly')),
};

export const addressSchema = z.object({ email: emailField });
export const challengeSchema = z.object({ challengeId: idField });

export const codeField = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/\s/g, ''))
  .refine(
    (code) => code.length === CODE_DIGITS && /^\d+$/.test(code),
    because(strings.phrase('codeShape', { digits: CODE_DIGITS })),
  );

export const codeProofSchema = challengeSchema.extend({ code: codeField });
export type CodeProof = z.output<typeof codeProofSchema>;

export const signInSchema = codeProofSchema.extend({
  createAccount: z.boolean().default(false),
  deviceName: lineField(80).default(''),
});
export type SignInAttempt = z.output<typeof signInSchema>;

/** `isAdmin` is for display only: the server reads the account on every call. */
export type TokenClaims = { sub: string; sid: string; isAdmin: boolean; iat: number; exp: number };
