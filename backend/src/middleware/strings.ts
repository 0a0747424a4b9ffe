import { defineStrings } from '@divit/domain/i18n/strings';

export const httpStrings = defineStrings('http', {
  en: {
    noRoute: 'There is no such address in the API.',
    unreadable: 'The request could not be read.',
    tooDeep: 'The request is nested more than {{limit}} levels deep.',
    bodyTooLarge: 'The request is larger than {{limit}} MB.',
    fileTooLarge:
      'The file is larger than {{limit}} MB. Save only the part that you need and try again.',
    fileMissing: 'Send one file, in the form field named "file".',
    appTooOld: 'This version of Divit is too old. Update the app; your unsent edits are kept.',
    unavailable: 'The server cannot reach its database just now. Try again shortly.',
    unexpected: 'Something went wrong on the server. Try again.',
  },
  tr: {
    noRoute: 'API’de böyle bir adres yok.',
    unreadable: 'İstek okunamadı.',
    tooDeep: 'İstek {{limit}} düzeyden fazla iç içe.',
    bodyTooLarge: 'İstek {{limit}} MB’tan büyük.',
    fileTooLarge: 'Dosya {{limit}} MB’tan büyük. Yalnızca gereken bölümü kaydedip yeniden deneyin.',
    fileMissing: '"file" adlı form alanında tek bir dosya gönderin.',
    appTooOld:
      'Divit’in bu sürümü çok eski. Uygulamayı güncelleyin; gönderilmemiş değişiklikleriniz korunur.',
    unavailable: 'Sunucu şu anda veri tabanına ulaşamıyor. Biraz sonra yeniden deneyin.',
    unexpected: 'Sunucuda bir sorun oluştu. Yeniden deneyin.',
  },
});
