import { defineStrings } from '@divit/domain/i18n/strings';
import {
  approved,
  asSubjectTeacher,
  boxesToFill,
  columnsOf,
  emptyRows,
  factsToFill,
  footnote,
  headed,
  itemsOf,
  narrow,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.initialAssessment', {
  en: {
    title: 'Initial Assessment Form',
    description:
      '30 statements in five areas, to find what a student can do before a BEP is written.',
    tags: 'BEP|present level|special education',
    student: 'Student’s Full Name|Class and Number|Date=..... / ..... / ..........|Subject',
    guide:
      'Give the student a suitable task for each statement. Mark “Yes” if it is done unaided and “No” if not, and note the help that was needed. Do not teach during the assessment.',
    columns: 'STATEMENTS|YES|NO|NOTES',
    listening:
      'LISTENING AND SPEAKING|Attends to the person speaking.|Follows a two-step instruction.|Expresses wants and needs.|Answers questions on a text read aloud.|Tells an event in order.|Asks when something is not understood.',
    literacy:
      'READING AND WRITING|Knows the letters and their sounds.|Reads words and sentences correctly.|Says what a short text is about.|Writes a dictated sentence.|Uses capitals and full stops.|Writes a thought in a few sentences.',
    numeracy:
      'MATHEMATICS|Counts forwards and backwards in steps.|Reads, writes and compares whole numbers.|Adds and subtracts.|Multiplies and divides.|Solves one-step problems.|Tells the time and knows money.',
    study:
      'STUDY SKILLS|Gets materials out and puts them away.|Starts a task unprompted.|Keeps attention through an activity.|Copies from the board.|Finishes what was started.|Keeps track of homework.',
    social:
      'SOCIAL SKILLS|Keeps class rules.|Waits for a turn.|Joins in group work.|Expresses feelings suitably.|Asks for help when needed.|Avoids danger.',
    ofSubject: 'OUTCOMES OF THE SUBJECT',
    result: 'Findings, and the Goals to Put First in the BEP',
  },
  tr: {
    title: 'Kaba Değerlendirme Formu',
    description:
      'BEP öncesinde öğrencinin yapabildiklerini belirlemek için beş alanda 30 bildirim.',
    tags: 'BEP|performans belirleme|özel eğitim',
    student:
      'Öğrencinin Adı Soyadı|Sınıfı ve Numarası|Uygulama Tarihi=..... / ..... / ..........|Ders',
    guide:
      'Her bildirim için öğrenciye uygun bir görev verilir. Yardımsız yapabiliyorsa “Evet”, yapamıyorsa “Hayır” işaretlenir; gereken yardım açıklamaya yazılır. Değerlendirme sırasında öğretim yapılmaz.',
    columns: 'BİLDİRİMLER|EVET|HAYIR|AÇIKLAMA',
    listening:
      'DİNLEME VE KONUŞMA|Konuşan kişiye dikkatini yöneltir.|İki aşamalı yönergeyi yerine getirir.|İstek ve ihtiyaçlarını ifade eder.|Dinlediği metinle ilgili soruları yanıtlar.|Bir olayı oluş sırasına göre anlatır.|Anlamadığında soru sorar.',
    literacy:
      'OKUMA VE YAZMA|Harfleri tanır ve seslendirir.|Kelime ve cümleleri doğru okur.|Okuduğu kısa metnin konusunu söyler.|Söylenen cümleyi yazar.|Büyük harfi ve noktayı yerinde kullanır.|Düşüncesini birkaç cümleyle yazar.',
    numeracy:
      'MATEMATİK|İleriye ve geriye ritmik sayar.|Doğal sayıları okur, yazar ve karşılaştırır.|Toplama ve çıkarma işlemlerini yapar.|Çarpma ve bölme işlemlerini yapar.|Tek işlemli problemleri çözer.|Saati okur, paraları tanır.',
    study:
      'ÇALIŞMA BECERİLERİ|Ders araçlarını hazırlar ve toplar.|Verilen işe kendiliğinden başlar.|Dikkatini etkinlik boyunca sürdürür.|Tahtadakileri defterine geçirir.|Başladığı işi tamamlar.|Ödevlerini takip eder.',
    social:
      'SOSYAL BECERİLER|Sınıf kurallarına uyar.|Sırasını bekler.|Grup çalışmasına katılır.|Duygularını uygun biçimde ifade eder.|Gerektiğinde yardım ister.|Tehlikeli durumlardan kaçınır.',
    ofSubject: 'DERSE ÖZGÜ ÖĞRENME ÇIKTILARI',
    result: 'Sonuç ve BEP’e Alınacak Öncelikli Amaçlar',
  },
});

export const initialAssessment = starterForm(strings, (source, t) => {
  const areas = (['listening', 'literacy', 'numeracy', 'study', 'social'] as const).flatMap(
    (area) => {
      const [band = '', ...statements] = itemsOf(t(area));
      return [{ band }, ...statements.map((statement) => [statement])];
    },
  );
  return {
    orientation: 'portrait',
    ...headed(source, t('title')),
    blocks: [
      factsToFill(t('student'), 2),
      footnote(t('guide')),
      tableToFill(columnsOf(t('columns'), [3, narrow(44), narrow(44), 2]), [
        ...areas,
        { band: t('ofSubject') },
        ...emptyRows(8),
      ]),
      ...boxesToFill(t('result'), 6),
    ],
    signatures: approved(source, [asSubjectTeacher(source)]),
  };
});
