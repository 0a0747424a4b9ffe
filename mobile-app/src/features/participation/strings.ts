import { defineStrings } from '@divit/domain/i18n/strings';

export const participationStrings = defineStrings('participation', {
  en: {
    today: 'Today',
    plus: 'Pluses',
    minus: 'Minuses',
    plusButton: 'Plus for {{name}}, {{given}} today',
    minusButton: 'Minus for {{name}}, {{given}} today',
    plusGiven: 'Plus for {{name}}',
    minusGiven: 'Minus for {{name}}',
    correct: 'Correct any day',
    howTo: 'The buttons count today. Tap a name to correct any day.',
    otherYear: 'This class is of another year. Tap a name to correct a day of it.',
    recordedDays: 'Days with a record',
  },
  tr: {
    today: 'Bugün',
    plus: 'Artı',
    minus: 'Eksi',
    plusButton: 'Artı ver: {{name}}, bugün {{given}}',
    minusButton: 'Eksi ver: {{name}}, bugün {{given}}',
    plusGiven: '{{name}} artı aldı',
    minusGiven: '{{name}} eksi aldı',
    correct: 'Günlük kayıtları düzelt',
    howTo: 'Düğmeler bugünü sayar. Düzeltmek için öğrencinin adına dokunun.',
    otherYear:
      'Bu sınıf başka bir yıla ait. O yılın bir gününü düzeltmek için öğrencinin adına dokunun.',
    recordedDays: 'Kayıt olan günler',
  },
});
