import { sampleAgenda } from './sampleAgenda';

export const subjectGroupFirst = sampleAgenda('subjectGroup.first', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{academicYear}} eğitim-öğretim yılı {{subject}} zümresi sene başı toplantısı, zümre başkanının iyi dilekleriyle açıldı. Yoklama alındı, yazman belirlendi; gündem maddeleri okunarak görüşmelere geçildi.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The head of group opened the {{subject}} group’s first meeting of the {{academicYear}} academic year with good wishes for the year. The roll was taken, a secretary was named and the agenda was read out.',
    },
  },
  earlierDecisions: {
    tr: {
      title: 'Bir önceki toplantıda alınan kararların değerlendirilmesi',
      text: 'Geçen eğitim-öğretim yılının sene sonu tutanağı okundu. Kararların ne ölçüde uygulandığı, uygulamada karşılaşılan güçlükler ve bu yıla devreden işler tek tek ele alındı.',
      decision:
        'Geçen yıldan devreden işler bu yılın çalışma takvimine alınacak, kararların uygulanma durumu her toplantının başında gözden geçirilecektir.',
    },
    en: {
      title: 'Review of the previous meeting’s decisions',
      text: 'The minutes of last year’s closing meeting were read. The group went through how far each decision had been carried out, the difficulties met and the work carried over to this year.',
      decision:
        'Work carried over from last year will be added to this year’s calendar, and progress on decisions will be reviewed at the start of each meeting.',
    },
  },
  curriculum: {
    tr: {
      title: 'Mevzuatın ve öğretim programlarının incelenmesi',
      text: 'Millî Eğitim Temel Kanunu’nda belirtilen genel amaçlar ve temel ilkeler ile ilgili yönetmeliğin öğretmenlerin görevlerine ilişkin hükümleri hatırlatıldı. Her sınıf düzeyinde uygulanacak öğretim programı; öğrenme çıktıları, içerik çerçevesi, beceriler ve ayrılan süreler yönünden incelendi.',
      decision:
        'Dersler yürürlükteki öğretim programlarına göre işlenecek; mevzuat ve program değişiklikleri zümre başkanınca izlenerek üyelere duyurulacaktır.',
    },
    en: {
      title: 'Legislation and the curriculum',
      text: 'The general aims and principles of the Basic Law of National Education were recalled, with what the regulation for this type of school says of a teacher’s duties. The curriculum of each grade was examined for its learning outcomes, content, skills and allotted time.',
      decision:
        'Lessons will follow the curricula in force. The head of group will track changes to legislation and curricula and pass them on to the members.',
    },
  },
  annualPlans: {
    tr: {
      title: 'Yıllık planların ve ders planlarının hazırlanması',
      text: 'Çalışma takvimi üzerinde dönem başlangıçları, ara tatiller ve resmî tatiller işaretlendi. Ünite ve temaların haftalara dağılımı; haftalık ders saati ve çevre koşulları ile belirli gün ve haftalar dikkate alınarak görüşüldü. Şubeler arasında konu birliği sağlanmasının önemi vurgulandı.',
      decision:
        'Yıllık planlar zümrece ortak hazırlanacak ve dersler başlamadan önce okul müdürünün onayına sunulacaktır.\nDers planları yıllık plana uygun olarak hazırlanacak ve derslere hazırlıklı girilecektir.',
    },
    en: {
      title: 'Annual plans and lesson plans',
      text: 'Term dates, breaks and public holidays were marked on the working calendar. The spread of units and themes over the weeks was discussed in view of weekly hours, local conditions and the commemorative days and weeks. Keeping parallel classes in step was stressed.',
      decision:
        'Annual plans will be written jointly and submitted for the principal’s approval before lessons begin.\nEvery lesson will have a lesson plan that agrees with the annual plan.',
    },
  },
  ataturk: {
    tr: {
      title: 'Atatürkçülük konularının planlanması',
      text: 'Öğretim programlarında Atatürk ilke ve inkılaplarıyla ilişkilendirilebilecek öğrenme çıktıları gözden geçirildi. Bu konuların öğrencilerin yaşına uygun metin, anı ve örneklerle, dersin doğal akışı içinde işlenmesi üzerinde duruldu.',
      decision:
        'Atatürkçülük konuları yıllık planlarda ilgili haftalarda gösterilecek; millî bayramlar ve Atatürk Haftası ile ilişkilendirilerek işlenecektir.',
    },
    en: {
      title: 'Topics on Atatürk’s principles',
      text: 'The outcomes that can be linked to Atatürk’s principles and reforms were reviewed. These topics should be taught within the natural flow of the lesson, with texts, memoirs and examples suited to the students’ age.',
      decision:
        'These topics will be shown in the relevant weeks of the annual plans and linked to the national holidays and Atatürk Week.',
    },
  },
  schoolBased: {
    tr: {
      title: 'Okul temelli planlama',
      text: 'Öğretim programında okul temelli planlamaya ayrılan sürenin nasıl kullanılacağı görüşüldü. Araştırma ve gözlem, okuma çalışmaları, yerel çevreyi tanıma ve sosyal sorumluluk etkinlikleri, öğrencilerin ihtiyaçları ve okulun imkânları yönünden değerlendirildi.',
      decision:
        'Okul temelli planlama kapsamındaki çalışmalar öğrenci ihtiyaçlarına göre seçilecek ve yıllık planlarda haftalarıyla gösterilecektir.',
    },
    en: {
      title: 'School-based planning',
      text: 'The group discussed how to use the time that the curriculum leaves to school-based planning. Research and observation, reading, local studies and social responsibility work were weighed against the students’ needs and the school’s means.',
      decision:
        'School-based work will be chosen by the students’ needs and shown, with its weeks, in the annual plans.',
    },
  },
  methods: {
    tr: {
      title: 'Öğretim yöntem ve tekniklerinin belirlenmesi',
      text: 'Öğrenciyi etkin kılan iş birlikli öğrenme, problem çözme, tartışma, örnek olay, drama ve eğitsel oyun gibi yöntemlerin hangi konularda kullanılabileceği görüşüldü. Yeni konuya geçmeden önce ön öğrenmelerin yoklanması gerektiği belirtildi.',
      decision:
        'İlk iki hafta içinde öğrencilerin hazırbulunuşluğu belirlenecek; yöntem ve teknikler konuya ve sınıfın düzeyine göre çeşitlendirilecektir.',
    },
    en: {
      title: 'Teaching methods and techniques',
      text: 'The group discussed which topics suit methods that keep students active, such as cooperative learning, problem solving, debate, case study, drama and educational games. Prior learning should be checked before a new topic begins.',
      decision:
        'Students’ readiness will be established in the first two weeks, and methods will be varied to suit the topic and the class.',
    },
  },
  individualPlans: {
    tr: {
      title: 'Bireyselleştirilmiş eğitim programları (BEP) ve farklılaştırma',
      text: 'Kaynaştırma/bütünleştirme yoluyla eğitim alan öğrenciler için performans belirleme ve BEP hazırlama süreci ele alındı. Hızlı ilerleyen öğrencilere yönelik zenginleştirme ile ek zamana ihtiyaç duyan öğrencilere yönelik destekleme çalışmaları görüşüldü.',
      decision:
        'Özel eğitim ihtiyacı olan her öğrenci için BEP geliştirme birimiyle birlikte ayrı plan hazırlanacak, öğrenci kendi planındaki amaçlara göre değerlendirilecektir.',
    },
    en: {
      title: 'Individualised education plans (BEP) and differentiation',
      text: 'The steps for assessing students in inclusive education and writing their plans were reviewed. Enrichment for students who move quickly, and support for those who need more time, were discussed.',
      decision:
        'A separate plan will be written with the BEP unit for each student with special educational needs, and the student will be assessed against its goals.',
    },
  },
  commonExams: {
    stage: 'secondary',
    tr: {
      title: 'Ortak sınavların ve ölçme-değerlendirme esaslarının belirlenmesi',
      text: 'Ölçme ve değerlendirmeye ilişkin yürürlükteki hükümler incelendi. Yazılı sınavların sayısı ve zamanı, konu soru dağılım tabloları, açık uçlu ve kısa cevaplı soruların hazırlanması ile ülke ve il genelinde yapılacak ortak sınavların takvimi görüşüldü.',
      decision:
        'Yazılı sınavlar, ilan edilen sınav haftalarında aynı düzeydeki bütün şubelerde ortak yapılacak; sorular ve cevap anahtarları zümrece hazırlanacaktır.\nKonu soru dağılım tabloları sınavdan önce duyurulacak, her sınavdan sonra soru analizi yapılacaktır.',
    },
    en: {
      title: 'Common exams and the principles of assessment',
      text: 'The assessment rules in force were examined. The number and timing of written exams, question distribution tables, open-ended and short-answer questions, and the calendar of national and provincial common exams were discussed.',
      decision:
        'Written exams will be held in the announced weeks, in common for all classes of a grade. The group will write the questions and answer keys.\nQuestion distribution tables will be announced before each exam, and a question analysis will follow it.',
    },
  },
  observation: {
    stage: 'primary',
    tr: {
      title: 'Öğrenci gelişiminin gözlem formlarıyla izlenmesi',
      text: 'İlkokulda öğrencilerin akademik ve sosyal gelişiminin süreç içinde izlendiği hatırlatıldı. Gözlem formları, oyun temelli değerlendirmeler, kontrol listeleri ve öğrenci ürün dosyalarının ne zaman ve nasıl kullanılacağı görüşüldü.',
      decision:
        'Öğrenci gelişimi zümrece hazırlanan ortak gözlem formlarıyla izlenecek; formlar her tema sonunda doldurulacak ve velilere geri bildirim verilecektir.',
    },
    en: {
      title: 'Following progress with observation forms',
      text: 'It was recalled that in primary school academic and social progress is followed continuously. The group discussed when and how to use observation forms, play-based assessment, checklists and portfolios.',
      decision:
        'Progress will be followed with the group’s common observation forms. They will be completed at the end of each theme, and parents will be given feedback.',
    },
  },
  projects: {
    stage: 'secondary',
    tr: {
      title: 'Proje konularının ve değerlendirme ölçeklerinin belirlenmesi',
      text: 'Öğrencileri araştırmaya ve özgün ürün ortaya koymaya yönelten, aileye mali yük getirmeyen proje konuları görüşüldü. Projelerde ve ders içi çalışmalarda kullanılacak ölçütler ile bunların puan değerleri ele alındı.',
      decision:
        'Proje konuları ekim ayında duyurulacak; çalışmalar, öğrenciye konuyla birlikte verilen 100 puanlık ortak ölçekle değerlendirilecektir.',
    },
    en: {
      title: 'Project topics and scoring scales',
      text: 'The group discussed project topics that lead students to research and original work at no cost to their families. The criteria for projects and class work, and the points of each, were considered.',
      decision:
        'Project topics will be announced in October. Work will be scored on a common 100-point scale that students receive with their topic.',
    },
  },
  reading: {
    stage: 'primary',
    tr: {
      title: 'Okuma alışkanlığı ve ev çalışmaları',
      text: 'Okuma, dinleme ve kendini ifade etme becerilerinin bütün derslerde desteklenmesi görüşüldü. Ev çalışmalarının kısa, öğrencinin kendi başına yapabileceği düzeyde ve oyun zamanını kısıtlamayacak ölçüde olması gerektiği belirtildi.',
      decision:
        'Sınıf kitaplıkları öğrenci düzeyine uygun kitaplarla düzenlenecek; verilen ev çalışmaları kontrol edilerek öğrenciye geri bildirim sağlanacaktır.',
    },
    en: {
      title: 'Reading habits and work at home',
      text: 'Supporting reading, listening and self-expression in every lesson was discussed. Work for home should be short, within what a child can do alone, and leave time for play.',
      decision:
        'Class libraries will be stocked with books at the children’s level, and all work set for home will be checked and given feedback.',
    },
  },
  peerVisits: {
    tr: {
      title: 'Zümre içi ders ziyaretleri',
      text: 'Öğretmenlerin birbirlerinin dersini izlemesinin mesleki gelişime katkısı üzerinde duruldu. Ziyaretlerin denetim amacı taşımadığı, önceden kararlaştırılan bir odak çerçevesinde yapılması gerektiği belirtildi.',
      decision:
        'Her dönem en az bir karşılıklı ders ziyareti yapılacak, gözlemler sonraki toplantıda paylaşılacaktır.',
    },
    en: {
      title: 'Peer lesson visits',
      text: 'The value of watching one another’s lessons was discussed. Visits are not inspections, and each should have a focus agreed beforehand.',
      decision:
        'Members will exchange at least one lesson visit each term and share what they saw at the next meeting.',
    },
  },
  jointWork: {
    tr: {
      title: 'Diğer zümrelerle iş birliği',
      text: 'Başka derslerle ortak olan kavram ve beceriler gözden geçirildi. İlişkili konuların yakın haftalarda işlenmesi, Türkçenin doğru kullanımının her derste gözetilmesi ve rehberlik servisiyle bilgi alışverişi görüşüldü.',
      decision:
        'İlişkili konuların zamanlaması ilgili zümrelerle birlikte belirlenecek, gerektiğinde rehberlik servisinden destek alınacaktır.',
    },
    en: {
      title: 'Joint work with other groups',
      text: 'Concepts and skills shared with other subjects were reviewed. Teaching related topics in neighbouring weeks, attending to correct Turkish in every lesson and keeping in touch with the guidance service were discussed.',
      decision:
        'The timing of related topics will be agreed with the groups concerned, and the guidance service will be asked for support where needed.',
    },
  },
  materials: {
    tr: {
      title: 'Ders araç gereçleri ve öğrenme ortamları',
      text: 'Ders kitapları, EBA içerikleri, etkileşimli tahta ile okul kütüphanesi ve diğer ortak alanların kullanımı görüşüldü. Mevcut araç gereçlerin sayımının yapılması ve eksiklerin belirlenmesi ele alındı.',
      decision:
        'Bakanlıkça dağıtılan ders kitapları ve içerikler esas alınacak; ihtiyaç listesi eylül ayı içinde okul yönetimine bildirilecektir.',
    },
    en: {
      title: 'Materials and learning spaces',
      text: 'The use of textbooks, EBA content, interactive boards, the school library and other shared spaces was discussed, with a count of the materials in hand and of what is lacking.',
      decision:
        'The Ministry’s textbooks and content will be the basis of lessons. A list of needs will go to the school management in September.',
    },
  },
  trips: {
    tr: {
      title: 'Gezi, gözlem ve okul dışı öğrenme etkinlikleri',
      text: 'Yakın çevredeki müze, kütüphane, bilim merkezi ve doğal alanlardan hangi öğrenme çıktıları için yararlanılabileceği görüşüldü. Gezilerden önce tamamlanması gereken izin ve onay işlemleri hatırlatıldı.',
      decision:
        'Geziler yıllık planda gösterilecek; veli izin belgeleri ve gerekli onaylar alındıktan sonra yapılacaktır.',
    },
    en: {
      title: 'Trips and learning outside school',
      text: 'The group discussed which outcomes nearby museums, libraries, science centres and natural sites could serve. The permissions and approvals needed before a trip were recalled.',
      decision:
        'Trips will be shown in the annual plan, and will take place only once parents’ consent and the necessary approvals are in hand.',
    },
  },
  values: {
    tr: {
      title: 'Değerler eğitimi',
      text: 'Saygı, sorumluluk, adalet, dürüstlük, yardımseverlik ve vatanseverlik gibi değerlerin ders içeriğiyle nasıl ilişkilendirileceği görüşüldü. Değerlerin öğüt yoluyla değil, örnek davranış ve yaşantı yoluyla kazanıldığı vurgulandı.',
      decision:
        'Her ünite ya da temada öne çıkarılacak değerler planlarda belirtilecek ve sınıf içi etkinliklerle desteklenecektir.',
    },
    en: {
      title: 'Values education',
      text: 'The group discussed how respect, responsibility, justice, honesty, helpfulness and patriotism can be tied to lesson content. Values are gained through example and experience more than through advice.',
      decision:
        'The values in focus in each unit or theme will be named in the plans and supported by class activities.',
    },
  },
  safety: {
    tr: {
      title: 'İş sağlığı ve güvenliği',
      text: 'Dersliklerde ve uygulamalı çalışmalarda karşılaşılabilecek riskler, okulun acil durum planı ve tahliye yolları gözden geçirildi. Araç gereçlerin öğretmen gözetiminde kullanılması gerektiği hatırlatıldı.',
      decision:
        'Güvenlik kuralları ilk hafta öğrencilere anlatılacak; fark edilen tehlikeler gecikmeden okul yönetimine bildirilecektir.',
    },
    en: {
      title: 'Health and safety',
      text: 'Risks in classrooms and practical work, the school’s emergency plan and the escape routes were reviewed. Equipment is to be used under a teacher’s supervision.',
      decision:
        'Safety rules will be explained to students in the first week, and any hazard will be reported to the school management at once.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Üyelere dilek ve önerileri soruldu. Alınan kararlar okundu; toplantı, {{academicYear}} eğitim-öğretim yılının sağlıklı ve başarılı geçmesi dileğiyle kapatıldı.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'Members were asked for their wishes and suggestions. The decisions were read out, and the meeting closed with wishes for a healthy and successful {{academicYear}} academic year.',
    },
  },
});
