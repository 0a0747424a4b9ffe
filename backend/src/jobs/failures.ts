import type { Phrase } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { Refusal } from '@divit/domain/validation/refusal';

const strings = defineStrings('deliveryFailures', {
  en: {
    address:
      'The mail server does not accept your address. Check the e-mail for documents in Profile, then send again.',
    noRoom:
      'The e-mail is too large, or your mailbox is full. Make room or choose fewer files, then send again.',
    refused:
      'The mail server refused this e-mail (code {{code}}). Send it again later, or use another address.',
    gaveUp: 'The e-mail could not be delivered after many tries. Send it again.',
  },
  tr: {
    address:
      'Posta sunucusu adresinizi kabul etmiyor. Profilinizdeki belge adresini kontrol edip yeniden gönderin.',
    noRoom:
      'E-posta çok büyük ya da posta kutunuz dolu. Yer açıp ya da daha az dosya seçip yeniden gönderin.',
    refused:
      'Posta sunucusu bu e-postayı reddetti (kod {{code}}). Daha sonra yeniden gönderin ya da başka bir adres kullanın.',
    gaveUp: 'E-posta birçok denemeye rağmen iletilemedi. Yeniden gönderin.',
  },
});

const FIRST_PERMANENT_CODE = 500;
const NO_ROOM_CODE = 552;

export type SmtpFault = { responseCode?: number; command?: string };

export const failureOf = strings.phrase;

/** Why a delivery can never succeed, in a teacher's words. Nothing when another try may. */
export function lastingFailure(error: unknown): Phrase | undefined {
  if (error instanceof Refusal) return (language) => error.describe(language).message;
  const { responseCode: code = 0, command } = error as SmtpFault;
  if (code < FIRST_PERMANENT_CODE) return undefined;
  if (code === NO_ROOM_CODE) return failureOf('noRoom');
  return command === 'RCPT TO' ? failureOf('address') : failureOf('refused', { code });
}
