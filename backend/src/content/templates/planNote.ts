import type { Starters } from '../starters';

export const planNoteTemplates: Starters<'templates'> = {
  planNote: {
    key: 'planNote',
    title: { tr: 'Yıllık plan dipnotu', en: 'Annual plan closing note' },
    text: {
      tr: 'Bu plan; {{subject}} dersi ({{grade}}) öğretim programı, {{academicYear}} eğitim-öğretim yılı çalışma takvimi ve zümre öğretmenler kurulu kararları esas alınarak hazırlanmıştır. Atatürkçülük konuları ile belirli gün ve haftalar, ilgili öğrenme çıktılarıyla ilişkilendirilerek işlenir.',
      en: 'This plan follows the {{subject}} curriculum ({{grade}}), the working calendar of the {{academicYear}} academic year and the decisions of the subject group. Topics on Atatürk’s principles, and the commemorative days and weeks, are taught with the learning outcomes that they relate to.',
    },
  },
};
