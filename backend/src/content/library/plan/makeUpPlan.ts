import { defineStrings } from '@divit/domain/i18n/strings';
import {
  anyLesson,
  approved,
  asSubjectTeacher,
  columnsOf,
  factsToFill,
  headed,
  heading,
  narrow,
  numberedList,
  numberedRows,
  ROW_NUMBER,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.makeUpPlan', {
  en: {
    title: 'Make-up Plan',
    description: 'Shows when and how the lessons that were missed will be made up.',
    tags: 'make-up|missed lessons|plan',
    facts: 'Dates Missed|Reason|Lessons Missed',
    columns:
      'NO.|WEEK IN THE PLAN|TOPIC|LEARNING OUTCOMES|MAKE-UP DATE|HOURS|METHOD AND MATERIALS|SIGNED',
    principlesHeading: 'PRINCIPLES',
    principles:
      'Outcomes that later topics build on come first.|Students and parents are told in advance of any lesson outside school hours.|Each topic is entered in the class register as a make-up lesson, and learning is checked with a short task.',
  },
  tr: {
    title: 'Telafi Planı',
    description: 'Yapılamayan derslerin hangi gün ve yöntemle tamamlanacağını gösteren plan.',
    tags: 'telafi|eksik konu|plan',
    facts: 'Ders Yapılamayan Tarihler|Nedeni|Toplam Ders Saati',
    columns:
      'S.NO|PLANDAKİ HAFTASI|KONU|ÖĞRENME ÇIKTILARI|TELAFİ TARİHİ|SAAT|YÖNTEM VE MATERYAL|İMZA',
    principlesHeading: 'UYGULAMA ESASLARI',
    principles:
      'Sonraki konulara temel oluşturan öğrenme çıktılarına öncelik verilir.|Ders saatleri dışında yapılacak telafiler öğrencilere ve velilere önceden duyurulur.|İşlenen konular sınıf defterine “telafi” açıklamasıyla yazılır; öğrenme kısa bir izleme çalışmasıyla yoklanır.',
  },
});

export const makeUpPlan = starterForm(strings, (source, t) => ({
  orientation: 'landscape',
  ...headed(source, t('title'), anyLesson(source)),
  blocks: [
    factsToFill(t('facts'), 3),
    tableToFill(
      columnsOf(t('columns'), [ROW_NUMBER, 2, 4, 6, 2, narrow(46), 4, 2]),
      numberedRows(7),
    ),
    heading(t('principlesHeading')),
    numberedList(t('principles')),
  ],
  signatures: approved(source, [asSubjectTeacher(source)]),
}));
