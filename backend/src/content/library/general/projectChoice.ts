import { defineStrings } from '@divit/domain/i18n/strings';
import {
  asFormTeacher,
  columnsOf,
  factsToFill,
  headed,
  heading,
  narrow,
  numberedList,
  numberedRows,
  paragraph,
  tableToFill,
  unnamedSigners,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.projectChoice', {
  en: {
    title: 'Project Preference Form',
    description:
      'A student lists, in order, the subjects in which he or she would like to do a project.',
    tags: 'project|student|petition',
    student: 'Student’s Full Name|Class and Number|Date=..... / ..... / ..........',
    body: 'I have listed below, in order of preference, the subjects in which I would like to do a project this academic year. I ask to be given a project in line with my choices.',
    columns: 'CHOICE|SUBJECT|TOPIC THAT INTERESTS ME|TEACHER',
    notesHeading: 'NOTES',
    notes:
      'Projects are shared out by order of preference and to balance the numbers in each subject.|The subject teacher gives the topic, the schedule and the scoring scale.|A project is the student’s own work, and names the sources that it uses.|The work is shown to the teacher at interim checks and handed in on the date given.',
    result: 'OUTCOME (for the teacher)',
    resultFacts: 'Subject Given|Project Topic|Due Date=..... / ..... / ..........',
    signers: 'Student|Parent',
  },
  tr: {
    title: 'Proje Tercih Formu',
    description: 'Öğrencinin proje hazırlamak istediği dersleri sırasıyla bildirdiği form.',
    tags: 'proje|öğrenci|dilekçe',
    student: 'Öğrencinin Adı Soyadı|Sınıfı ve Numarası|Tarih=..... / ..... / ..........',
    body: 'Bu eğitim-öğretim yılında proje hazırlamak istediğim dersleri tercih sırasına göre aşağıda belirttim. Tercihlerim doğrultusunda proje görevi verilmesini arz ederim.',
    columns: 'TERCİH|DERSİN ADI|İLGİ DUYDUĞUM KONU|DERS ÖĞRETMENİ',
    notesHeading: 'AÇIKLAMALAR',
    notes:
      'Dağılım, tercih sırası ve derslerdeki öğrenci sayısının dengesi gözetilerek yapılır.|Konu, çalışma takvimi ve değerlendirme ölçeği ders öğretmeni tarafından verilir.|Proje öğrencinin kendi emeğiyle hazırlanır; yararlanılan kaynaklar belirtilir.|Çalışma, ara kontrollerde ders öğretmenine gösterilir ve bildirilen tarihte teslim edilir.',
    result: 'SONUÇ (öğretmen dolduracaktır)',
    resultFacts: 'Proje Verilen Ders|Proje Konusu|Teslim Tarihi=..... / ..... / ..........',
    signers: 'Öğrenci|Öğrenci Velisi',
  },
});

export const projectChoice = starterForm(strings, (source, t) => ({
  orientation: 'portrait',
  ...headed(source, t('title')),
  blocks: [
    factsToFill(t('student')),
    paragraph(t('body')),
    tableToFill(columnsOf(t('columns'), [narrow(52), 2, 3, 2]), numberedRows(5)),
    heading(t('notesHeading')),
    numberedList(t('notes')),
    heading(t('result')),
    factsToFill(t('resultFacts')),
  ],
  signatures: { signers: [asFormTeacher(source), ...unnamedSigners(t('signers'))] },
}));
