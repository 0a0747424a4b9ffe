import { defineStrings } from '@divit/domain/i18n/strings';

export const ledgerStrings = defineStrings('ledger', {
  en: {
    storageFull:
      'This was not saved, because the phone’s storage is full. Free some space and try again.',
    tooLarge: 'This is too large to save in one piece. Shorten it or split it up.',
    damaged: 'An edit that was waiting on this phone was damaged and could not be read.',
  },
  tr: {
    storageFull:
      'Telefonun depolama alanı dolu olduğu için kaydedilemedi. Yer açıp yeniden deneyin.',
    tooLarge: 'Bu içerik tek parça kaydedilemeyecek kadar büyük. Kısaltın ya da bölün.',
    damaged: 'Bu telefonda bekleyen bir değişiklik bozulduğu için okunamadı.',
  },
});
