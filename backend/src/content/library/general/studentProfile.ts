import { defineStrings } from '@divit/domain/i18n/strings';
import {
  asFormTeacher,
  boxesToFill,
  columnsOf,
  factsToFill,
  footnote,
  headed,
  heading,
  itemsOf,
  rowLabel,
  tableToFill,
  unnamedSigners,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.studentProfile', {
  en: {
    title: 'Student Information Form',
    description:
      'Family, health and study details that a parent fills in at the start of the year.',
    tags: 'guidance|student|start of year',
    student: 'THE STUDENT',
    studentFacts:
      'Full Name|Class and Number|Place and Date of Birth|Previous School|Brothers and Sisters|Lives With',
    family: 'THE FAMILY|MOTHER|FATHER|GUARDIAN (IF OTHER)',
    familyRows: 'Full Name|Education|Occupation|Telephone',
    homeFacts:
      'Home Address|Emergency Contact|Comes to School=( ) On foot   ( ) By school bus   ( ) With family   ( ) By public transport|Has at Home=( ) Own room   ( ) A desk   ( ) Internet',
    boxes:
      'Health Matters the School Should Know (illness, allergy, medication, sight, hearing)|Interests, Favourite Subjects and Difficult Ones|Anything Else You Would Like the Teacher to Know',
    privacy:
      'These details are kept confidential and used only to know and support the student. You may leave out any question that you would rather not answer.',
    parent: 'Parent',
  },
  tr: {
    title: 'Öğrenci Tanıma Formu',
    description: 'Sene başında velinin doldurduğu aile, sağlık ve çalışma ortamı bilgileri.',
    tags: 'rehberlik|öğrenci|sene başı',
    student: 'ÖĞRENCİ BİLGİLERİ',
    studentFacts:
      'Adı Soyadı|Sınıfı ve Numarası|Doğum Yeri ve Tarihi|Önceki Okulu|Kardeş Sayısı|Kiminle Yaşıyor?',
    family: 'AİLE BİLGİLERİ|ANNE|BABA|VELİ (FARKLIYSA)',
    familyRows: 'Adı Soyadı|Öğrenim Durumu|Mesleği|Telefonu',
    homeFacts:
      'Ev Adresi|Acil Durumda Aranacak Kişi|Okula Ulaşımı=( ) Yürüyerek   ( ) Servisle   ( ) Ailesiyle   ( ) Toplu taşımayla|Evdeki İmkânları=( ) Kendi odası   ( ) Çalışma masası   ( ) İnternet',
    boxes:
      'Okulun Bilmesi Gereken Sağlık Durumu (hastalık, alerji, ilaç, görme, işitme)|İlgi Alanları, Sevdiği ve Zorlandığı Dersler|Öğretmenin Bilmesini İstediğiniz Diğer Hususlar',
    privacy:
      'Bu bilgiler yalnızca öğrenciyi tanımak ve desteklemek amacıyla kullanılır, gizli tutulur. Yanıtlamak istemediğiniz soruları boş bırakabilirsiniz.',
    parent: 'Öğrenci Velisi',
  },
});

export const studentProfile = starterForm(strings, (source, t) => ({
  orientation: 'portrait',
  ...headed(source, t('title')),
  blocks: [
    heading(t('student')),
    factsToFill(t('studentFacts'), 2),
    tableToFill(
      columnsOf(t('family'), []),
      itemsOf(t('familyRows')).map((label) => [rowLabel(label)]),
    ),
    factsToFill(t('homeFacts')),
    ...boxesToFill(t('boxes'), 3),
    footnote(t('privacy')),
  ],
  signatures: { signers: [asFormTeacher(source), ...unnamedSigners(t('parent'))] },
}));
