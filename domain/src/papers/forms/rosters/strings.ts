import { defineStrings } from '../../../i18n/strings';

export const rosterPaperStrings = defineStrings('rosterPapers', {
  en: {
    classList: 'Student List',
    parentPhones: 'Parent Phone List',
    parent: 'Parent’s Name / Relation',
    phone: 'Parent’s Phone',
    count: 'Number of students: {{count}}',
    date: 'Date: {{date}}',
  },
  tr: {
    classList: 'Öğrenci Listesi',
    parentPhones: 'Veli İletişim Listesi',
    parent: 'Veli Adı / Yakınlığı',
    phone: 'Veli Telefonu',
    count: 'Öğrenci Sayısı: {{count}}',
    date: 'Tarih: {{date}}',
  },
});
