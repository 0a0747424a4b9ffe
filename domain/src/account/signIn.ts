import { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { because, emailField, idField, lineField } from '../validation/fields';
import { Refusal } from '../validation/refusal';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

/** The response header in which the server hands out a fresh token. */
export const RENEWED_TOKEN_HEADER = 'x-renewed-token';

/** The `detail` of an `account_deleted` that nobody asked for: the account is newer than the backup. */
export const LOST_IN_RESTORE = 'lost_in_restore';

const strings = defineStrings('access', {
  en: {
    codeShape: 'The code has {{digits}} digits.',
    wrongCode: 'That code is not right. Check the e-mail and try again.',
    spentCode: 'That code has expired or was tried too often. Ask for a new one.',
    accountMissing: 'There is no account for this address.',
    signedOut: 'Your session has ended. Sign in again.',
    accountDeleted: 'This account has been deleted.',
    accountLost:
      'The server went back to a backup from before your account was made. Your records are still on this phone. Create the account again with the same address to get them back.',
    adminsOnly: 'Only an administrator can do this.',
  },
  tr: {
    codeShape: 'Kod {{digits}} hanelidir.',
    wrongCode: 'Kod doğru değil. E-postayı kontrol edip yeniden deneyin.',
    spentCode: 'Kodun süresi doldu ya da çok fazla denendi. Yeni kod isteyin.',
    accountMissing: 'Bu adrese ait bir hesap yok.',
    signedOut: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
    accountDeleted: 'Bu hesap silindi.',
    accountLost:
      'Sunucu, hesabınız açılmadan önce alınmış bir yedeğe döndü. Kayıtlarınız bu telefonda duruyor. Geri almak için aynı adresle yeniden hesap oluşturun.',
    adminsOnly: 'Bunu yalnızca yönetici yapabilir.',
  },
});

export const accessRefusals = {
  wrongCode: () => new Refusal(400, 'code_wrong', strings.phrase('wrongCode')),
  spentCode: () => new Refusal(400, 'code_expired', strings.phrase('spentCode')),
  accountMissing: () => new Refusal(404, 'account_missing', strings.phrase('accountMissing')),
  signedOut: () => new Refusal(401, 'unauthorized', strings.phrase('signedOut')),
  accountDeleted: () => new Refusal(401, 'account_deleted', strings.phrase('accountDeleted')),
  accountLost: () =>
    new Refusal(401, 'account_deleted', strings.phrase('accountLost'), [], LOST_IN_RESTORE),
  adminsOnly: () => new Refusal(403, 'forbidden', strings.phrase('adminsOnly')),
};

export const addressSchema = z.object({ email: emailField });
export const challengeSchema = z.object({ challengeId: idField });

const codeField = z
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

/** `email` is the address that the code proved. */
export const admissionSchema = z.object({ token: z.string(), email: z.string() });
export type Admission = z.output<typeof admissionSchema>;

export const ACCOUNTS_PER_QUESTION = 100;
export const accountIdsSchema = z.object({ ids: z.array(idField).max(ACCOUNTS_PER_QUESTION) });

/** `isAdmin` is for display only: the server reads the account on every call. */
export type TokenClaims = { sub: string; sid: string; isAdmin: boolean; iat: number; exp: number };
