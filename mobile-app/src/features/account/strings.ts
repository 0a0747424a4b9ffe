import { defineStrings } from '@divit/domain/i18n/strings';

export const accountStrings = defineStrings('account', {
  en: {
    offline: 'You are offline. This needs a connection.',
    devices: 'Signed-in devices',
    devicesHint: 'See where your account is open.',
    thisDevice: 'This device',
    unnamed: 'Unnamed device',
    used: 'Signed in {{first}}\nLast used {{last}}',
    signOutOthers: 'Sign out the other devices',
    signOutOthersMessage:
      'They will need a new code to get back in. Edits that they have not sent wait on them until then.',
    signOut: 'Sign out',
    export: 'Export my data',
    exportHint: 'One ZIP with all your records, and a workbook for each class.',
    exporting: 'Preparing your export…',
    deleteHint: 'Remove your account and all its records.',
    keepCopy: 'Keep a copy first',
    confirmTitle: 'Delete this account?',
  },
  tr: {
    offline: 'Çevrim dışısınız. Bu işlem için bağlantı gerekir.',
    devices: 'Oturum açık cihazlar',
    devicesHint: 'Hesabınızın nerelerde açık olduğunu görün.',
    thisDevice: 'Bu cihaz',
    unnamed: 'Adsız cihaz',
    used: 'Giriş: {{first}}\nSon kullanım: {{last}}',
    signOutOthers: 'Diğer cihazlardan çıkış yap',
    signOutOthersMessage:
      'Yeniden girmek için yeni bir kod gerekir. Gönderilmemiş değişiklikler o zamana kadar o cihazlarda bekler.',
    signOut: 'Çıkış yap',
    export: 'Verilerimi dışa aktar',
    exportHint: 'Tüm kayıtlarınız ve her sınıfın Excel dosyası tek bir ZIP içinde.',
    exporting: 'Dosyanız hazırlanıyor…',
    deleteHint: 'Hesabınızı ve tüm kayıtlarını kaldırın.',
    keepCopy: 'Önce bir kopya alın',
    confirmTitle: 'Bu hesap silinsin mi?',
  },
});
