/** One outcome for each teaching week, in order. */
export const guidanceWork = [
  {
    outcome: {
      tr: 'Okulun bölümlerini, çalışanlarını ve rehberlik servisini tanır.',
      en: 'Knows the school, its staff and the guidance service.',
    },
    activity: {
      tr: 'Tanışma oyunu ve okul turu',
      en: 'An introduction game and a tour of the school',
    },
  },
  {
    outcome: {
      tr: 'Sınıf kurallarının belirlenmesine katılır.',
      en: 'Takes part in setting the class rules.',
    },
    activity: {
      tr: 'Sınıf sözleşmesinin hazırlanması, sınıf başkanı seçimi',
      en: 'Writing a class agreement and electing a class president',
    },
  },
  {
    outcome: {
      tr: 'Kendini belirgin özellikleriyle tanıtır.',
      en: 'Describes his or her own main qualities.',
    },
    activity: {
      tr: 'Öğrenci tanıma formunun doldurulması',
      en: 'Filling in the student information form',
    },
  },
  {
    outcome: {
      tr: 'İlgilerine uygun kulüp ve etkinlikleri seçer.',
      en: 'Chooses clubs and activities that suit his or her interests.',
    },
    activity: {
      tr: 'Kulüplerin tanıtılması ve kulüp seçimi',
      en: 'Introducing the clubs and choosing one',
    },
  },
  {
    outcome: {
      tr: 'Okuldaki hak ve sorumluluklarını açıklar.',
      en: 'Explains a student’s rights and responsibilities.',
    },
    activity: {
      tr: 'Hak ve sorumluluk kartlarını eşleştirme',
      en: 'Matching cards of rights and responsibilities',
    },
  },
  {
    outcome: {
      tr: 'Desteğe ihtiyaç duyduğu alanları fark eder.',
      en: 'Notices where he or she needs support.',
    },
    activity: { tr: 'Rehberlik ihtiyacı belirleme anketi', en: 'A survey of guidance needs' },
  },
  {
    outcome: {
      tr: 'Bu yıl için ulaşılabilir hedefler belirler.',
      en: 'Sets reachable goals for the year.',
    },
    activity: {
      tr: 'Yıl sonunda açılacak “Kendime Mektup”',
      en: 'A “Letter to Myself”, to be opened at the year’s end',
    },
  },
  {
    outcome: {
      tr: 'Zamanını ders, oyun ve dinlenme arasında planlar.',
      en: 'Plans time for study, play and rest.',
    },
    activity: { tr: 'Haftalık zaman çizelgesi hazırlama', en: 'Drawing up a weekly schedule' },
  },
  {
    outcome: { tr: 'Verimli çalışma yollarını dener.', en: 'Tries out effective ways to study.' },
    activity: {
      tr: 'Özetleme, kendini sınama ve aralıklı tekrar uygulaması',
      en: 'Practice in summarising, self-testing and spaced revision',
    },
  },
  {
    outcome: {
      tr: 'Çocuk haklarını günlük yaşamıyla ilişkilendirir.',
      en: 'Relates children’s rights to daily life.',
    },
    activity: { tr: 'Çocuk hakları panosu hazırlama', en: 'Making a display on children’s rights' },
  },
  {
    outcome: { tr: 'Duygularını tanır ve adlandırır.', en: 'Recognises and names feelings.' },
    activity: { tr: 'Bir haftalık duygu günlüğü', en: 'A week’s diary of feelings' },
  },
  {
    outcome: {
      tr: 'Bireysel farklılıklara saygı gösterir.',
      en: 'Respects individual differences.',
    },
    activity: {
      tr: '“Benzeriz, Farklıyız” grup çalışması',
      en: 'Group work: “Alike and Different”',
    },
  },
  {
    outcome: {
      tr: 'Akran zorbalığını şakadan ve anlaşmazlıktan ayırt eder.',
      en: 'Tells bullying from a joke or a quarrel.',
    },
    activity: { tr: 'Örnek olay incelemesi', en: 'Case studies' },
  },
  {
    outcome: {
      tr: 'Zorbalıkla karşılaştığında kimden, nasıl yardım isteyeceğini bilir.',
      en: 'Knows whom to ask for help with bullying, and how.',
    },
    activity: { tr: 'Güvendiğim yetişkinler haritası', en: 'A map of trusted adults' },
  },
  {
    outcome: {
      tr: 'Kişisel sınırlarını korur, gerektiğinde “hayır” der.',
      en: 'Keeps personal boundaries and says “no” when needed.',
    },
    activity: { tr: 'Rol oynama', en: 'Role play' },
  },
  {
    outcome: { tr: 'Kaygısını azaltan yöntemleri kullanır.', en: 'Uses ways to ease anxiety.' },
    activity: {
      tr: 'Nefes egzersizi ve olumlu iç konuşma',
      en: 'Breathing exercises and helpful self-talk',
    },
  },
  {
    outcome: {
      tr: 'Çaba ile başarı arasındaki ilişkiyi açıklar.',
      en: 'Explains how effort relates to success.',
    },
    activity: { tr: 'Bir yaşam öyküsü üzerine sınıf sohbeti', en: 'A class talk on a life story' },
  },
  {
    outcome: {
      tr: 'Birinci dönemdeki gelişimini değerlendirir.',
      en: 'Reviews his or her progress in the first term.',
    },
    activity: { tr: 'Öz değerlendirme formu', en: 'A self-assessment form' },
  },
  {
    outcome: {
      tr: 'Hedeflerini ikinci dönem için günceller.',
      en: 'Updates his or her goals for the second term.',
    },
    activity: { tr: 'Hedef merdiveni çalışması', en: 'A ladder of goals' },
  },
  {
    outcome: { tr: 'Etkin dinleme becerilerini kullanır.', en: 'Listens actively.' },
    activity: {
      tr: 'İkili dinleme ve özetleme alıştırması',
      en: 'Listening and summing up in pairs',
    },
  },
  {
    outcome: {
      tr: 'Duygu ve isteklerini “ben dili” ile ifade eder.',
      en: 'States feelings and wishes in “I” messages.',
    },
    activity: { tr: 'Cümle dönüştürme çalışması', en: 'Rewording sentences' },
  },
  {
    outcome: {
      tr: 'Olaylara başkasının gözünden bakar.',
      en: 'Sees events through another’s eyes.',
    },
    activity: {
      tr: 'Bir öyküyü farklı kahramanların ağzından anlatma',
      en: 'Retelling a story as different characters',
    },
  },
  {
    outcome: {
      tr: 'Sağlığını koruyan alışkanlıkları benimser.',
      en: 'Adopts habits that protect health.',
    },
    activity: {
      tr: 'Uyku, beslenme ve hareket çizelgesi',
      en: 'A chart of sleep, food and exercise',
    },
  },
  {
    outcome: {
      tr: 'Teknolojiyi dengeli ve güvenli kullanır.',
      en: 'Uses technology safely and in moderation.',
    },
    activity: {
      tr: 'Ekran süresi günlüğü ve güvenli internet kuralları',
      en: 'A screen-time diary and rules for staying safe online',
    },
  },
  {
    outcome: {
      tr: 'Öfkesini kendine ve çevresine zarar vermeden ifade eder.',
      en: 'Expresses anger without harm to self or others.',
    },
    activity: { tr: '“Dur, Düşün, Davran” alıştırması', en: 'Practising “Stop, Think, Act”' },
  },
  {
    outcome: {
      tr: 'Anlaşmazlıkları yapıcı yollarla çözer.',
      en: 'Settles disagreements constructively.',
    },
    activity: { tr: 'Akran arabuluculuğu canlandırması', en: 'Acting out peer mediation' },
  },
  {
    outcome: {
      tr: 'Karar verirken seçenekleri ve sonuçlarını tartar.',
      en: 'Weighs options and their results when deciding.',
    },
    activity: { tr: 'Karar ağacı çizme', en: 'Drawing a decision tree' },
  },
  {
    outcome: {
      tr: 'Grup çalışmasında sorumluluk alır.',
      en: 'Takes responsibility in group work.',
    },
    activity: { tr: 'Ortak bir sınıf etkinliğini planlama', en: 'Planning a class event together' },
  },
  {
    outcome: { tr: 'İlgi ve yeteneklerini ayırt eder.', en: 'Tells interests from abilities.' },
    activity: { tr: 'Güçlü yönlerim çalışma kâğıdı', en: 'A worksheet on personal strengths' },
  },
  {
    outcome: {
      tr: 'Meslekler hakkında bilgi toplar.',
      en: 'Gathers information about occupations.',
    },
    activity: { tr: 'Bir meslek sahibiyle söyleşi', en: 'Interviewing someone about their work' },
  },
  {
    outcome: {
      tr: 'Her mesleğin topluma katkısını takdir eder.',
      en: 'Values what each occupation gives to society.',
    },
    activity: { tr: 'Velilerin katılımıyla meslek tanıtım günü', en: 'A careers day with parents' },
  },
  {
    outcome: {
      tr: 'Dersler, ilgiler ve meslekler arasında bağ kurar.',
      en: 'Links school subjects, interests and occupations.',
    },
    activity: {
      tr: 'Ders-meslek kavram haritası',
      en: 'A concept map of subjects and occupations',
    },
  },
  {
    outcome: {
      tr: 'Bir üst sınıfı ve öğrenim seçeneklerini tanır.',
      en: 'Knows the next grade and the paths of further study.',
    },
    activity: {
      tr: 'Rehberlik servisiyle bilgilendirme çalışması',
      en: 'A briefing with the guidance service',
    },
  },
  {
    outcome: {
      tr: 'Acil durumlarda ve zor yaşantılarda başvuracağı destekleri bilir.',
      en: 'Knows where to turn in emergencies and hard times.',
    },
    activity: { tr: 'Kişisel güvenlik ve destek planı', en: 'A personal safety and support plan' },
  },
  {
    outcome: {
      tr: 'Serbest zamanını ve tatilini planlar.',
      en: 'Plans free time and the holiday.',
    },
    activity: {
      tr: 'Yaz için okuma ve etkinlik listesi',
      en: 'A summer list of reading and activities',
    },
  },
  {
    outcome: {
      tr: 'Yıl boyunca gösterdiği gelişimi değerlendirir.',
      en: 'Reviews his or her growth over the year.',
    },
    activity: {
      tr: '“Kendime Mektup”ların açılması ve yıl sonu anketi',
      en: 'Opening the “Letters to Myself”, and a year-end survey',
    },
  },
];
