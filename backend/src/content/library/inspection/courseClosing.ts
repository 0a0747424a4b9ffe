import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { defineStrings } from '@divit/domain/i18n/strings';
import { gradeName } from '@divit/domain/papers/parts';
import {
  approved,
  asSubjectTeacher,
  boxesToFill,
  columnsOf,
  factsToFill,
  headed,
  numberedRows,
  paragraph,
  ROW_NUMBER,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.courseClosing', {
  en: {
    title: 'End-of-Course Report',
    description: 'Tells the principal, class by class, how far the year’s topics were completed.',
    tags: 'end of course|year end|report',
    body: 'Shown below is how far the subjects that I taught in the {{year}} academic year were completed against their curricula and annual plans, with the state of the year-end paperwork.\nI respectfully submit this for your information.',
    columns: 'NO.|CLASS|SUBJECT|HOURS PLANNED|HOURS TAUGHT|ALL TOPICS COVERED?',
    boxes: 'Topics Not Completed, the Reasons and the Measures Taken',
    closing:
      'Class Registers=( ) Filled in and signed|e-Okul Records=( ) Complete|Assessment Papers and Sheets=( ) Handed to the school management|Date of Report=..... / ..... / ..........',
  },
  tr: {
    title: 'Ders Kesim Raporu',
    description: 'Yıl sonunda konuların şube şube tamamlanma durumunu müdürlüğe bildiren rapor.',
    tags: 'ders kesimi|sene sonu|rapor',
    body: '{{year}} eğitim-öğretim yılında okuttuğum derslerin öğretim programlarına ve yıllık planlara göre tamamlanma durumu ile yıl sonu işlemleri aşağıda gösterilmiştir.\nBilgilerinize arz ederim.',
    columns: 'S.NO|SINIF|DERS|PLANLANAN SAAT|İŞLENEN SAAT|KONULAR TAMAMLANDI MI?',
    boxes: 'Tamamlanamayan Konular, Nedenleri ve Alınan Önlemler',
    closing:
      'Sınıf Defterleri=( ) Dolduruldu ve imzalandı|e-Okul Kayıtları=( ) Tamamlandı|Ölçme Araçları ve Çizelgeler=( ) Okul yönetimine teslim edildi|Rapor Tarihi=..... / ..... / ..........',
  },
});

export const courseClosing = starterForm(strings, (source, t) => {
  const { profile, language, today } = source;
  const rows = numberedRows(Math.max(10, profile.subjects.length)).map((row, index) => {
    const course = profile.subjects[index];
    return course ? [...row, gradeName(course.grade, language), course.subject] : row;
  });
  return {
    orientation: 'portrait',
    ...headed(source, t('title')),
    blocks: [
      paragraph(t('body', { year: schoolYearOf(today) })),
      tableToFill(columnsOf(t('columns'), [ROW_NUMBER, 2, 4, 2.4, 2, 3]), rows),
      ...boxesToFill(t('boxes'), 5),
      factsToFill(t('closing')),
    ],
    signatures: approved(source, [asSubjectTeacher(source)]),
  };
});
