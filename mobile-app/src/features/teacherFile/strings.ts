import { defineStrings } from '@divit/domain/i18n/strings';

export const teacherFileStrings = defineStrings('teacherFile', {
  en: {
    title: 'Teacher’s file',
    subtitle: 'Your {{year}} papers as one PDF.',
    classes: 'Classes',
    parts: 'Sections',
    withGaps: 'With gaps',
    gapsHint: 'What has no records yet is left out. The rest goes in as it stands today.',
    chosen: 'What goes in',
    sensitive: 'Family and health details',
    sensitiveHint: 'These stay out unless you tick them.',
  },
  tr: {
    title: 'Öğretmen dosyası',
    subtitle: '{{year}} belgeleriniz tek PDF’te.',
    classes: 'Sınıflar',
    parts: 'Bölümler',
    withGaps: 'Eksiği olan',
    gapsHint: 'Henüz kaydı olmayanlar atlanır. Kalanı bugünkü hâliyle dosyaya girer.',
    chosen: 'Dosyaya girecekler',
    sensitive: 'Aile ve sağlık bilgileri',
    sensitiveHint: 'Siz işaretlemedikçe dosyaya girmez.',
  },
});
