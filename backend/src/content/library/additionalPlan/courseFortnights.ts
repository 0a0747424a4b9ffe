/** Two weeks to a row. The work suits any subject, and the teacher names the topics. */
export const courseFortnights = [
  {
    month: 10,
    topic: { tr: 'Kursun tanıtımı ve hazırbulunuşluk', en: 'Introduction and readiness' },
    outcomes: {
      tr: 'Hazırbulunuşluk çalışmasının sonucuna göre güçlü ve eksik olduğu konuları belirler; kişisel çalışma hedefini yazar.',
      en: 'Finds strong and weak topics from a readiness check, and writes a personal study goal.',
    },
  },
  {
    month: 10,
    topic: { tr: 'Önceki yılın temel konuları', en: 'Last year’s key topics' },
    outcomes: {
      tr: 'Bu yılın konularına temel oluşturan kavramları açıklar ve temel düzeydeki sorularda kullanır.',
      en: 'Explains the concepts that this year builds on, and uses them in basic questions.',
    },
  },
  {
    month: 11,
    topic: {
      tr: 'Eylül ve ekim konuları: ....................',
      en: 'September and October topics: ....................',
    },
    outcomes: {
      tr: 'Konunun temel kavramlarını kendi cümleleriyle açıklar; çözümlü örneklerden yararlanarak benzer soruları yanıtlar.',
      en: 'Explains the topic’s key concepts in his or her own words, and answers questions like the worked examples.',
    },
  },
  {
    month: 11,
    topic: { tr: 'Birinci yazılının değerlendirilmesi', en: 'Review of the first exam' },
    outcomes: {
      tr: 'Yanlışlarını bilgi eksiği, dikkatsizlik ve soruyu anlamama olarak sınıflandırır; eksik öğrenmelerini tamamlar.',
      en: 'Sorts mistakes into gaps, slips and misread questions, and closes the gaps.',
    },
  },
  {
    month: 12,
    topic: {
      tr: 'Kasım konuları: ....................',
      en: 'November topics: ....................',
    },
    outcomes: {
      tr: 'Yeni kavramları önceki öğrenmeleriyle ilişkilendirir; aralarındaki ilişkiyi kavram haritasıyla gösterir.',
      en: 'Relates new concepts to earlier learning, and shows the links on a concept map.',
    },
  },
  {
    month: 12,
    topic: { tr: 'Açık uçlu soru çalışmaları', en: 'Open-ended questions' },
    outcomes: {
      tr: 'Soruda verileni ve isteneni ayırt eder; yanıtını gerekçesiyle yazar ve puanlama anahtarıyla karşılaştırır.',
      en: 'Tells what is given from what is asked, writes a reasoned answer and checks it against the key.',
    },
  },
  {
    month: 1,
    topic: {
      tr: 'Aralık konuları: ....................',
      en: 'December topics: ....................',
    },
    outcomes: {
      tr: 'Öğrendiklerini günlük yaşam durumlarına uygular; farklı çözüm ve yorumları karşılaştırır.',
      en: 'Applies learning to everyday situations, and compares different solutions and readings.',
    },
  },
  {
    month: 1,
    topic: {
      tr: 'Birinci dönem tekrarı ve izleme testi',
      en: 'First-term revision and progress test',
    },
    outcomes: {
      tr: 'Dönemin konularını özetler; izleme testinin sonucuna göre yarıyıl için tekrar planı yapar.',
      en: 'Sums up the term’s topics, and plans holiday revision from the progress test.',
    },
  },
  {
    month: 2,
    topic: { tr: 'Birinci dönemden kalan eksikler', en: 'Gaps left from the first term' },
    outcomes: {
      tr: 'Eksik olduğu konularda küçük grup çalışmasına katılır; daha önce yanlış yaptığı soruları doğru yanıtlar.',
      en: 'Works in a small group on weak topics, and answers correctly the questions missed before.',
    },
  },
  {
    month: 2,
    topic: {
      tr: 'Ocak ve şubat konuları: ....................',
      en: 'January and February topics: ....................',
    },
    outcomes: {
      tr: 'Birbiriyle karıştırılan kavramları örnekler üzerinden ayırt eder; kolaydan zora sıralanmış soruları yanıtlar.',
      en: 'Tells easily confused concepts apart by example, and answers questions of rising difficulty.',
    },
  },
  {
    month: 3,
    topic: { tr: 'Metin, tablo ve grafik yorumlama', en: 'Reading texts, tables and charts' },
    outcomes: {
      tr: 'Metin, tablo, grafik ve görsellerdeki bilgiyi seçer; bu bilgiden çıkarım yapar.',
      en: 'Picks out information from texts, tables, charts and pictures, and draws conclusions from it.',
    },
  },
  {
    month: 3,
    topic: { tr: 'Mart konuları: ....................', en: 'March topics: ....................' },
    outcomes: {
      tr: 'Birden çok öğrenme çıktısını birlikte yoklayan soruları aşamalara ayırarak yanıtlar.',
      en: 'Answers questions that test several outcomes at once by breaking them into steps.',
    },
  },
  {
    month: 4,
    topic: { tr: 'Yazılı analizine dayalı tekrar', en: 'Revision from the exam analysis' },
    outcomes: {
      tr: 'Sınav analizinde başarısı düşük çıkan öğrenme çıktılarını yeniden çalışır; öğrendiğini bir arkadaşına anlatır.',
      en: 'Studies again the outcomes that the analysis shows to be weak, and explains them to a classmate.',
    },
  },
  {
    month: 4,
    topic: { tr: 'Nisan konuları: ....................', en: 'April topics: ....................' },
    outcomes: {
      tr: 'Konuyla ilgili özgün soru hazırlar; arkadaşlarının yanıtlarını ölçütlere göre değerlendirir.',
      en: 'Writes original questions on the topic, and judges classmates’ answers by criteria.',
    },
  },
  {
    month: 5,
    topic: { tr: 'Genel tekrar ve süre yönetimi', en: 'General revision and timing' },
    outcomes: {
      tr: 'Yılın konularını kapsayan soruları verilen sürede yanıtlar; yanıtlarını kontrol etme alışkanlığı kazanır.',
      en: 'Answers questions on the whole year within the time given, and makes a habit of checking answers.',
    },
  },
  {
    month: 5,
    topic: { tr: 'Kurs sonu değerlendirmesi', en: 'End-of-course review' },
    outcomes: {
      tr: 'Son izleme testini hazırbulunuşluk sonucuyla karşılaştırır; gelişimini değerlendirir ve yaz için çalışma planı yapar.',
      en: 'Compares the final test with the readiness check, reviews progress and plans summer study.',
    },
  },
];
