import {
  on,
  secondSchoolWeek,
  sundayOfMonth,
  weekFromLastMonday,
  weekHolding,
  weekOfMonth,
  type DateRule,
  type YearlyEntry,
} from './dateRules';
import { NATIONAL_DAYS } from './termsAndHolidays';

const kind = 'commemoration';
const marked = (tr: string, en: string, when: DateRule): YearlyEntry => ({
  kind,
  title: { tr, en },
  when,
});

/** The days and weeks that schools mark in lessons (belirli gün ve haftalar). */
export const commemorations: Record<string, YearlyEntry> = {
  primaryEducation: marked('İlköğretim Haftası', 'Primary Education Week', weekOfMonth(9, 3)),
  democracy: marked(
    '15 Temmuz Demokrasi ve Millî Birlik Günü',
    '15 July Democracy and National Unity Day',
    secondSchoolWeek,
  ),
  veterans: marked('Gaziler Günü', 'Veterans’ Day', on(9, 19)),
  animals: marked('Hayvanları Koruma Günü', 'Animal Protection Day', on(10, 4)),
  republicInLessons: { ...NATIONAL_DAYS.republic, kind },
  redCrescent: marked('Kızılay Haftası', 'Red Crescent Week', on(10, 29, 7)),
  ataturk: marked('Atatürk Haftası', 'Atatürk Week', on(11, 10, 7)),
  childRights: marked('Dünya Çocuk Hakları Günü', 'World Children’s Rights Day', on(11, 20)),
  teachers: marked('Öğretmenler Günü', 'Teachers’ Day', on(11, 24)),
  disabilityDay: marked('Dünya Engelliler Günü', 'Day of Persons with Disabilities', on(12, 3)),
  humanRights: marked(
    'İnsan Hakları ve Demokrasi Haftası',
    'Human Rights and Democracy Week',
    weekHolding(12, 10),
  ),
  thrift: marked(
    'Tutum, Yatırım ve Türk Malları Haftası',
    'Thrift, Investment and Turkish Goods Week',
    on(12, 12, 7),
  ),
  energy: marked('Enerji Tasarrufu Haftası', 'Energy Saving Week', weekOfMonth(1, 2)),
  tax: marked('Vergi Haftası', 'Tax Week', weekOfMonth(2, 'last')),
  civilDefence: marked('Sivil Savunma Günü', 'Civil Defence Day', on(2, 28)),
  greenCrescent: marked('Yeşilay Haftası', 'Green Crescent Week', weekHolding(3, 1)),
  science: marked('Bilim ve Teknoloji Haftası', 'Science and Technology Week', on(3, 8, 7)),
  anthem: marked(
    'İstiklâl Marşı’nın Kabulü ve Mehmet Akif Ersoy’u Anma Günü',
    'National Anthem and Mehmet Akif Ersoy Remembrance Day',
    on(3, 12),
  ),
  martyrs: marked('Şehitler Günü', 'Martyrs’ Day', on(3, 18)),
  forests: marked('Orman Haftası', 'Forest Week', on(3, 21, 6)),
  libraries: marked('Kütüphaneler Haftası', 'Libraries Week', weekFromLastMonday(3)),
  tourism: marked('Turizm Haftası', 'Tourism Week', on(4, 15, 8)),
  childrenInLessons: { ...NATIONAL_DAYS.children, kind },
  kut: marked('Kût’ül Amâre Zaferi', 'Victory of Kut al-Amara', on(4, 29)),
  traffic: marked('Trafik ve İlkyardım Haftası', 'Traffic and First Aid Week', weekOfMonth(5, 1)),
  mothers: marked('Anneler Günü', 'Mother’s Day', sundayOfMonth(5, 2)),
  disabilityWeek: marked('Engelliler Haftası', 'Disability Awareness Week', on(5, 10, 7)),
  youthInLessons: { ...NATIONAL_DAYS.youth, kind },
  conquest: marked('İstanbul’un Fethi', 'Conquest of Istanbul', on(5, 29)),
  environment: marked(
    'Çevre ve İklim Değişikliği Haftası',
    'Environment and Climate Change Week',
    weekOfMonth(6, 2),
  ),
};
