import { defineStrings } from '@divit/domain/i18n/strings';
import {
  anyLesson,
  approved,
  asSubjectTeacher,
  columnsOf,
  emptyRows,
  factsToFill,
  footnote,
  headed,
  itemsOf,
  narrow,
  rowLabel,
  tableToFill,
  unnamedSigners,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.questionDistribution', {
  en: {
    title: 'Question Distribution Table',
    description: 'Shows how many questions each outcome gets in the term’s two written exams.',
    tags: 'exam|scenario|assessment',
    facts:
      'Term=( ) First   ( ) Second|Scenario Chosen|Date of Exam 1=..... / ..... / ..........|Date of Exam 2=..... / ..... / ..........',
    columns: 'UNIT/THEME|TOPIC|LEARNING OUTCOMES',
    exams: 'EXAM 1|EXAM 2',
    examColumns: 'Items|Points',
    total: 'TOTAL',
    note: 'The subject group fills in the table from the scenarios that the provincial group publishes and the topics taught by the exam date. Students see it before the exam. Each exam’s points must add up to 100.',
    chair: 'Head of Group',
  },
  tr: {
    title: 'Konu Soru Dağılım Tablosu',
    description:
      'Dönemin iki yazılısında hangi öğrenme çıktısından kaç soru sorulacağını gösterir.',
    tags: 'sınav|senaryo|ölçme',
    facts:
      'Dönem=( ) 1. Dönem   ( ) 2. Dönem|Seçilen Senaryo|1. Sınav Tarihi=..... / ..... / ..........|2. Sınav Tarihi=..... / ..... / ..........',
    columns: 'ÜNİTE/TEMA|KONU|ÖĞRENME ÇIKTILARI',
    exams: '1. SINAV|2. SINAV',
    examColumns: 'Soru Sayısı|Puan',
    total: 'TOPLAM',
    note: 'Tablo, il zümresince yayımlanan senaryolar ve sınav tarihine kadar işlenecek konular esas alınarak zümrece doldurulur; sınavdan önce öğrencilere duyurulur. Her sınavda puanların toplamı 100 olmalıdır.',
    chair: 'Zümre Başkanı',
  },
});

export const questionDistribution = starterForm(strings, (source, t) => {
  const perExam = itemsOf(t('exams')).flatMap((group) =>
    columnsOf(t('examColumns'), [
      { ...narrow(42), group },
      { ...narrow(42), group },
    ]),
  );
  const table = tableToFill([...columnsOf(t('columns'), [2, 2, 4]), ...perExam], emptyRows(14), 26);
  const total = [{ ...rowLabel(t('total')), span: 3 }, ...perExam.map(() => '')];
  return {
    orientation: 'portrait',
    ...headed(source, t('title'), anyLesson(source)),
    blocks: [
      factsToFill(t('facts'), 2),
      { ...table, rows: [...table.rows, total] },
      footnote(t('note')),
    ],
    signatures: approved(source, [asSubjectTeacher(source), ...unnamedSigners(t('chair'))]),
  };
});
