import { CODE_MINUTES } from '@divit/domain/account/signIn';
import type { Language } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { badField, Refusal } from '@divit/domain/validation/refusal';
import type { Backend } from '../backend';
import type { CodePurpose } from '../db/schema/accounts';

const strings = defineStrings('codeMail', {
  en: {
    subject: 'Your Divit code: {{code}}',
    signIn: 'Enter this code to sign in to Divit:',
    docEmail: 'Enter this code in Divit to have your documents sent to this address:',
    deletion: 'Enter this code to delete your Divit account and all its records for good:',
    closing:
      'It works once, for {{minutes}} minutes. If you did not ask for it, ignore this e-mail.',
    addressRefused: 'The mail server does not accept this address. Check its spelling.',
    unavailable: 'The code could not be sent just now. Try again in a few minutes.',
  },
  tr: {
    subject: 'Divit kodunuz: {{code}}',
    signIn: 'Divit’e giriş yapmak için bu kodu girin:',
    docEmail: 'Belgelerinizin bu adrese gönderilmesi için Divit’te bu kodu girin:',
    deletion: 'Divit hesabınızı ve tüm kayıtlarını kalıcı olarak silmek için bu kodu girin:',
    closing:
      'Kod {{minutes}} dakika içinde, bir kez kullanılabilir. Siz istemediyseniz bu e-postayı dikkate almayın.',
    addressRefused: 'Posta sunucusu bu adresi kabul etmiyor. Yazımını kontrol edin.',
    unavailable: 'Kod şu anda gönderilemedi. Birkaç dakika sonra yeniden deneyin.',
  },
});

type CodeMail = { to: string; purpose: CodePurpose; code: string; language: Language };

/** Sent at once, not queued: a queued job would have to store the code. */
export async function mailCode({ mail, log }: Backend, { to, purpose, code, language }: CodeMail) {
  const t = strings.in(language);
  const text = [t(purpose), code, t('closing', { minutes: CODE_MINUTES })].join('\n\n');
  try {
    await mail.codes.send({ to, subject: t('subject', { code }), text });
  } catch (error) {
    const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
    if (command === 'RCPT TO' && responseCode >= 500) {
      throw badField('email', strings.phrase('addressRefused'));
    }
    log.error({ error, responseCode }, 'a code could not be mailed');
    throw new Refusal(503, 'mail_unavailable', strings.phrase('unavailable'));
  }
}
