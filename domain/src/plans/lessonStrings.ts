import { defineStrings } from '../i18n/strings';

export const lessonStrings = defineStrings('lessonTexts', {
  en: {
    usualMethods: 'Explanation, question and answer, discussion, group work',
    usualMaterials: 'Textbook, interactive board, EBA content, worksheets',
    methods: 'Methods and techniques: {{methods}}',
    opening: 'Opening: {{text}}',
    development: 'Development: {{text}}',
    closing: 'Closing: {{text}}',
    theme: 'the week’s topic',
    namedTheme: '“{{name}}”',
    newUnit:
      'The unit “{{unit}}” is introduced with an example from daily life. A short brainstorm shows what the students already know, and they are told what they will be able to do by its end.',
    newOutcomes:
      'A few questions bring back what the students already know. They are told the aims of the week, and asked where they meet {{theme}} in daily life.',
    goingOn:
      'The students sum up the previous lesson in their own words. Homework is checked, and the points that proved hard are taken up again.',
    firstMeeting:
      'The aims of the course, the materials needed and the ways of assessment are explained. Class rules are agreed together. A short readiness activity shows what the students remember, and the gaps are noted for review.',
    solving:
      'A problem on {{theme}} is examined together, and what is given and what is asked are set apart. Pairs try their own ways of solving it and compare them at the board. Each student then works through problems of rising difficulty and checks the results.',
    inquiring:
      'The students write down their predictions on {{theme}}. Groups collect data by observation, trial or research and record it in a table. They compare the findings with their predictions and report their conclusions to the class.',
    comparing:
      'Different examples of {{theme}} are handed to the groups. The students find what is alike and what differs, sort the examples by criteria of their own, and give their reasons. The class builds one shared table from the results.',
    reading:
      'The students predict the content of the text from its title and pictures. It is read silently and aloud, and unknown words are worked out from the context. They answer questions, pointing to evidence in the text.',
    listening:
      'A purpose for listening is given and the key words are introduced. The students listen once for the gist and once for detail, taking notes. They compare their notes in pairs and answer the questions.',
    speaking:
      'A model talk or dialogue is examined and useful expressions are put on the board. The students prepare and rehearse in pairs, then speak before the class. Listeners give feedback by agreed criteria.',
    writing:
      'The structure of a model text is examined. The students plan their ideas, write a draft and swap it with a partner for review. They correct their texts and share them with the class.',
    making:
      'Examples of work on {{theme}} are examined, and the steps and criteria are agreed. The students plan and make their own work while the teacher goes round with feedback. The results are shown and discussed.',
    performing:
      'After a warm-up the teacher demonstrates the skill step by step and recalls the safety rules. The students practise alone, in pairs and as a group, from easy to hard, and try again after feedback.',
    reasoning:
      'A case on {{theme}} is presented with guiding questions. Groups examine the information, look for relations and support their views with evidence. The views are discussed and the class reaches a shared conclusion.',
    explaining:
      'The key ideas of {{theme}} are built up with examples and visuals. The students give examples of their own and do the textbook’s activities in pairs. Answers are shared, and misconceptions are corrected as they appear.',
    summary:
      'The students sum up what they have learned. An exit question shows who needs more help, and a short task is set for the next lesson.',
    occasions: 'Special days and weeks: {{occasions}}',
    checking:
      'Learning is followed through observation, oral questions and the worksheet, and feedback is given during the lesson.',
    enrichment:
      'Enrichment: Students who are ahead get an open-ended task on {{theme}} and present their work to the class.',
    support:
      'Support: Tasks are broken into small steps, with concrete examples, visuals, extra time and a partner’s help. Students with an individual education plan work towards its aims.',
  },
  tr: {
    usualMethods: 'Anlatım, soru-cevap, tartışma, grup çalışması',
    usualMaterials: 'Ders kitabı, etkileşimli tahta, EBA içerikleri, çalışma kâğıtları',
    methods: 'Yöntem ve teknikler: {{methods}}',
    opening: 'Giriş: {{text}}',
    development: 'Gelişme: {{text}}',
    closing: 'Sonuç: {{text}}',
    theme: 'haftanın konusu',
    namedTheme: '“{{name}}” konusu',
    newUnit:
      '“{{unit}}” günlük yaşamdan bir örnekle tanıtılır. Kısa bir beyin fırtınasıyla ön bilgiler yoklanır; öğrencilere bu bölümün sonunda neler yapabilecekleri açıklanır.',
    newOutcomes:
      'Birkaç soruyla önceki öğrenmeler hatırlatılır. Haftanın hedefleri paylaşılır; öğrencilere {{theme}} ile günlük yaşamda nerelerde karşılaştıkları sorulur.',
    goingOn:
      'Öğrenciler önceki dersi kendi cümleleriyle özetler. Ödevler kontrol edilir, zorlanılan noktalar yeniden ele alınır.',
    firstMeeting:
      'Dersin amaçları, gerekli araç-gereçler ve değerlendirme yolları açıklanır. Sınıf kuralları birlikte belirlenir. Kısa bir hazırbulunuşluk etkinliğiyle ön bilgiler yoklanır, eksikler tekrar için not edilir.',
    solving:
      'Sınıfça {{theme}} ile ilgili bir problem durumu incelenir, verilenler ve istenenler belirlenir. Öğrenciler ikili gruplarda kendi çözüm yollarını dener ve bunları tahtada karşılaştırır. Ardından kolaydan zora sıralanmış soruları bireysel olarak çözer, sonuçlarını kontrol eder.',
    inquiring:
      'Öğrenciler {{theme}} ile ilgili tahminlerini yazar. Gruplar gözlem, deneme ya da araştırma yoluyla veri toplayıp tabloya kaydeder. Bulgular tahminlerle karşılaştırılır, ulaşılan sonuçlar sınıfa sunulur.',
    comparing:
      'Gruplara {{theme}} ile ilgili farklı örnekler dağıtılır. Öğrenciler benzerlik ve farklılıkları belirler, örnekleri kendi ölçütlerine göre gruplar ve gerekçelerini açıklar. Sonuçlar ortak bir tabloda birleştirilir.',
    reading:
      'Başlık ve görsellerden yola çıkılarak metnin içeriği tahmin edilir. Metin sessiz ve sesli okunur, bilinmeyen sözcüklerin anlamı bağlamdan bulunur. Sorular metinden kanıt gösterilerek cevaplanır.',
    listening:
      'Dinleme amacı açıklanır, anahtar sözcükler tanıtılır. Öğrenciler içeriği önce genel anlamı, sonra ayrıntıları için not alarak dinler. Notlar ikili gruplarda karşılaştırılır ve sorular cevaplanır.',
    speaking:
      'Örnek bir konuşma incelenir, kullanılacak ifadeler tahtaya yazılır. Öğrenciler ikili gruplarda hazırlanıp prova yapar, ardından sınıf önünde konuşur. Dinleyenler belirlenen ölçütlere göre geri bildirim verir.',
    writing:
      'Örnek bir metnin yapısı incelenir. Öğrenciler düşüncelerini planlar, taslak yazar ve taslaklarını bir arkadaşıyla değiştirerek gözden geçirir. Düzeltilen metinler sınıfla paylaşılır.',
    making:
      'Sınıfça {{theme}} ile ilgili örnek çalışmalar incelenir, işlem basamakları ve ölçütler belirlenir. Öğrenciler kendi çalışmalarını planlayıp yaparken öğretmen geri bildirim verir. Ortaya çıkan ürünler paylaşılır ve değerlendirilir.',
    performing:
      'Hazırlık çalışmasının ardından öğretmen beceriyi basamak basamak gösterir, güvenlik kurallarını hatırlatır. Öğrenciler kolaydan zora doğru bireysel, eşli ve grupla uygulama yapar; geri bildirim aldıktan sonra yeniden dener.',
    reasoning:
      'Yönlendirici sorularla {{theme}} ile ilgili bir örnek durum sunulur. Gruplar bilgileri inceler, aralarındaki ilişkileri arar ve görüşlerini kanıtlarla destekler. Görüşler tartışılarak ortak bir sonuca varılır.',
    explaining:
      'Örnekler ve görseller yardımıyla {{theme}} ile ilgili temel kavramlar ele alınır. Öğrenciler kendi örneklerini verir, ders kitabındaki etkinlikleri ikili gruplarda yapar. Cevaplar paylaşılır, kavram yanılgıları anında düzeltilir.',
    summary:
      'Öğrenilenler öğrencilere özetletilir. Bir çıkış sorusuyla desteğe ihtiyaç duyanlar belirlenir, sonraki ders için kısa bir görev verilir.',
    occasions: 'Belirli gün ve haftalar: {{occasions}}',
    checking:
      'Öğrenme; gözlem, sözlü sorular ve çalışma kâğıdıyla izlenir, ders içinde geri bildirim verilir.',
    enrichment:
      'Zenginleştirme: Hızlı ilerleyen öğrencilere {{theme}} ile ilgili açık uçlu bir görev verilir ve çalışmalarını sınıfa sunmaları sağlanır.',
    support:
      'Destekleme: Görevler küçük adımlara bölünür; somut örnekler, görseller, ek süre ve akran desteği sunulur. BEP’i olan öğrenciler kendi planlarındaki amaçlar doğrultusunda çalışır.',
  },
});
