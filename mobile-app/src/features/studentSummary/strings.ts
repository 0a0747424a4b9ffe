import { defineStrings } from '@divit/domain/i18n/strings';

export const summaryStrings = defineStrings('pupilSummary', {
  en: {
    subtitle: 'Student summary · {{schoolClass}} · No. {{number}}',
    printClass: 'Print the whole class',
  },
  tr: {
    subtitle: 'Öğrenci durum özeti · {{schoolClass}} · No {{number}}',
    printClass: 'Tüm sınıfı yazdır',
  },
});
