import { deletionStrings } from '@divit/domain/account/ownership';
import type { Language } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { html, webPage, type Markup } from './page';

const strings = defineStrings('deletionPage', {
  en: {
    keepCopy: 'To keep a copy, first sign in to the app and choose “Export my data” in Profile.',
    address: 'Your account’s e-mail address',
    sendCode: 'Send code',
    code: 'The 8-digit code that was e-mailed to you',
    done: 'Your account and its records have been deleted.',
    startOver: 'Start again',
  },
  tr: {
    keepCopy:
      'Bir kopya saklamak için önce uygulamada Profil ekranından “Verilerimi dışa aktar”ı seçin.',
    address: 'Hesabınızın e-posta adresi',
    sendCode: 'Kod gönder',
    code: 'E-postanıza gönderilen 8 haneli kod',
    done: 'Hesabınız ve kayıtlarınız silindi.',
    startOver: 'Baştan başla',
  },
});

export type DeletionStep =
  | { step: 'address'; email: string }
  | { step: 'code'; challengeId: string; eraseForumText: boolean }
  | { step: 'done' };

function formOf(at: DeletionStep, language: Language): Markup {
  const [t, promise] = [strings.in(language), deletionStrings.in(language)];
  if (at.step === 'done') return html`<p role="status">${t('done')}</p>`;
  if (at.step === 'address') {
    return html`<p>${promise('goes')} ${promise('stays')}</p>
      <p>${t('keepCopy')}</p>
      <form method="post">
        <label
          >${t('address')} <input name="email" type="email" value="${at.email}" required
        /></label>
        <button>${t('sendCode')}</button>
      </form>`;
  }
  return html`<p>${promise('phones')}</p>
    <form method="post">
      <input type="hidden" name="challengeId" value="${at.challengeId}" />
      <label>
        ${t('code')} <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
      </label>
      <label>
        <input type="checkbox" name="eraseForumText" ${at.eraseForumText ? 'checked' : ''} />
        ${promise('eraseText')}
      </label>
      <button class="danger">${promise('confirm')}</button>
    </form>
    <p><a href="?lang=${language}">${t('startOver')}</a></p>`;
}

export function deletionPage(language: Language, at: DeletionStep, fault = ''): string {
  const alert = fault && html`<p role="alert">${fault}</p>`;
  return webPage(
    language,
    deletionStrings.in(language)('title'),
    html`${alert}${formOf(at, language)}`,
  );
}
