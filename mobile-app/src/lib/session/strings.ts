import { defineStrings } from '@divit/domain/i18n/strings';

export const sessionStrings = defineStrings('phoneSession', {
  en: {
    unreadable:
      'Divit could not read this phone’s storage. Your records were not deleted. Close the app and open it again.',
    undecided:
      '{{count}} entries under “Not saved” exist only on this phone, and signing out now loses them.',
    undecided_one:
      'One entry under “Not saved” exists only on this phone, and signing out now loses it.',
  },
  tr: {
    unreadable:
      'Divit bu telefonun depolama alanını okuyamadı. Kayıtlarınız silinmedi. Uygulamayı kapatıp yeniden açın.',
    undecided:
      '“Kaydedilmeyenler” bölümündeki {{count}} kayıt yalnızca bu telefonda duruyor; şimdi çıkarsanız kaybolur.',
  },
});
