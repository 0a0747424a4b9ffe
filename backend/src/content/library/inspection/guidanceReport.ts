import { defineStrings } from '@divit/domain/i18n/strings';
import {
  anyClass,
  approved,
  asFormTeacher,
  boxesToFill,
  columnsOf,
  factsToFill,
  footnote,
  headed,
  itemsOf,
  tableToFill,
  unnamedSigners,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.guidanceReport', {
  en: {
    title: 'End-of-Term Guidance Report',
    description: 'A term’s class guidance work, interviews and referrals in summary.',
    tags: 'guidance|report|end of term',
    facts: 'Term=( ) First   ( ) Second|Students|Outcomes Planned|Outcomes Covered',
    columns: 'WORK DONE|GIRLS|BOYS|TOTAL',
    rows: 'Students with an information form|Students given a survey or inventory|Students interviewed individually|Students referred to the guidance service|Students followed for absence|Students with a BEP|Students whose parent was interviewed|Students whose parent came to the meeting',
    boxes:
      'Outcomes Not Covered, and Why|Progress Seen in the Class, and Difficulties Met|Requests and Suggestions for the Guidance Service',
    note: 'The report names no student and does not tell what was said in interviews.',
    counsellor: 'School Counsellor',
  },
  tr: {
    title: 'Rehberlik Dönem Sonu Raporu',
    description: 'Sınıf rehberlik çalışmalarının, görüşmelerin ve yönlendirmelerin dönem özeti.',
    tags: 'rehberlik|rapor|dönem sonu',
    facts:
      'Dönem=( ) 1. Dönem   ( ) 2. Dönem|Sınıf Mevcudu|Planlanan Kazanım Sayısı|İşlenen Kazanım Sayısı',
    columns: 'YAPILAN ÇALIŞMALAR|KIZ|ERKEK|TOPLAM',
    rows: 'Tanıma formu doldurulan öğrenci|Bireyi tanıma tekniği uygulanan öğrenci|Bireysel görüşme yapılan öğrenci|Rehberlik servisine yönlendirilen öğrenci|Devamsızlığı nedeniyle izlenen öğrenci|BEP uygulanan öğrenci|Velisiyle bireysel görüşülen öğrenci|Velisi toplantıya katılan öğrenci',
    boxes:
      'İşlenemeyen Kazanımlar ve Nedenleri|Sınıfta Gözlenen Gelişmeler ve Karşılaşılan Güçlükler|Rehberlik Servisinden Beklentiler ve Öneriler',
    note: 'Raporda öğrenci adlarına ve görüşmelerin içeriğine yer verilmez.',
    counsellor: 'Okul Rehber Öğretmeni',
  },
});

export const guidanceReport = starterForm(strings, (source, t) => ({
  orientation: 'portrait',
  ...headed(source, t('title'), anyClass(source)),
  blocks: [
    factsToFill(t('facts'), 2),
    tableToFill(
      columnsOf(t('columns'), [5]),
      itemsOf(t('rows')).map((work) => [work]),
      20,
    ),
    ...boxesToFill(t('boxes'), 4),
    footnote(t('note')),
  ],
  signatures: approved(source, [asFormTeacher(source), ...unnamedSigners(t('counsellor'))]),
}));
