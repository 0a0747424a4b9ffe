import { defineStrings } from '@divit/domain/i18n/strings';

export const termsStrings = defineStrings('terms', {
  en: {
    privacy: 'Privacy notice',
    rules: 'Forum rules',
    agreement:
      'By creating an account you confirm that you have read the privacy notice and accept the forum rules.',
  },
  tr: {
    privacy: 'Aydınlatma metni',
    rules: 'Forum kuralları',
    agreement:
      'Hesap oluşturarak aydınlatma metnini okuduğunuzu ve forum kurallarını kabul ettiğinizi onaylarsınız.',
  },
});
