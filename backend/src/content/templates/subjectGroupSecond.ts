import { sampleAgenda } from './sampleAgenda';

export const subjectGroupSecond = sampleAgenda('subjectGroup.second', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{academicYear}} eğitim-öğretim yılı {{subject}} zümresi ikinci dönem başı toplantısı zümre başkanı tarafından açıldı. Yoklama alındı; gündem okunarak eklenmek istenen madde olup olmadığı soruldu.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The head of group opened the {{subject}} group’s second-term meeting of the {{academicYear}} academic year. The roll was taken, the agenda was read and members were asked for any additions.',
    },
  },
  firstTermDecisions: {
    tr: {
      title: 'Birinci dönem kararlarının değerlendirilmesi',
      text: 'Sene başı toplantısının tutanağı okundu. Planlama, yöntem, ölçme-değerlendirme ve iş birliğine ilişkin kararlar sırayla ele alınarak hangilerinin tamamlandığı, hangilerinin sürdüğü gözden geçirildi.',
      decision:
        'Sene başında alınan ve süreklilik taşıyan kararlar ikinci dönemde de uygulanacak; tamamlanmayan işler için sorumlu ve tarih belirlenecektir.',
    },
    en: {
      title: 'Review of the first term’s decisions',
      text: 'The minutes of the first meeting were read. The decisions on planning, methods, assessment and cooperation were taken in turn, to see which are complete and which continue.',
      decision:
        'The standing decisions of the first meeting will also apply in the second term. Unfinished work will be given an owner and a date.',
    },
  },
  coverage: {
    tr: {
      title: 'Öğretim programının uygulanma durumu',
      text: 'Yıllık planlar sınıf defterleriyle karşılaştırılarak her şubede gelinen yer gözden geçirildi. Tatil, tören ve benzeri nedenlerle yapılamayan derslerin nasıl telafi edileceği görüşüldü.\nPlanın gerisinde kalan şube ve konular: ..............................',
      decision:
        'İşlenemeyen konu varsa telafi planı hazırlanacak; bu konular ikinci dönemin ilk haftalarında tamamlanacaktır.',
    },
    en: {
      title: 'Coverage of the curriculum',
      text: 'Annual plans were compared with the class registers to see where each class stands. The group discussed how to make up lessons lost to closures, ceremonies and the like.\nClasses and topics behind the plan: ..............................',
      decision:
        'Any topic not yet taught will be completed in the first weeks of the second term, under a make-up plan.',
    },
  },
  examAnalyses: {
    stage: 'secondary',
    tr: {
      title: 'Sınav analizleri ve eylem planı',
      text: 'Birinci dönem ortak sınavlarının analizleri şube ve soru düzeyinde incelendi. Başarı oranı %50’nin altında kalan öğrenme çıktıları için tekrar, akran desteği ve kurslara yönlendirme seçenekleri görüşüldü.\nBirinci dönem başarı oranı: ..............................\nYeniden ele alınacak öğrenme çıktıları: ..............................',
      decision:
        'Başarı oranı düşük olan öğrenme çıktıları için eylem planı hazırlanacak; planın etkisi kısa izleme çalışmalarıyla ölçülecektir.',
    },
    en: {
      title: 'Exam analyses and the action plan',
      text: 'The analyses of the first term’s common exams were examined by class and by question. Reteaching, peer support and referral to courses were discussed for outcomes with a success rate under 50%.\nFirst-term success rate: ..............................\nOutcomes to be taught again: ..............................',
      decision:
        'An action plan will be written for the weak outcomes, and its effect will be measured with short follow-up tasks.',
    },
  },
  observationResults: {
    stage: 'primary',
    tr: {
      title: 'Gözlem formlarının değerlendirilmesi ve destek planı',
      text: 'Birinci dönemde doldurulan gözlem formları ve öğrenci ürün dosyaları incelendi. Temel becerilerde desteğe ihtiyaç duyan öğrenciler için küçük grup çalışması, oyunla tekrar ve aile desteği seçenekleri görüşüldü.\nDesteklenecek beceriler: ..............................',
      decision:
        'Desteğe ihtiyaç duyan öğrenciler için çalışma planı hazırlanacak; gelişimleri aylık olarak kaydedilip velileriyle paylaşılacaktır.',
    },
    en: {
      title: 'Observation forms and the support plan',
      text: 'The first term’s observation forms and portfolios were examined. Small-group work, practice through games and help at home were discussed for children who need support in basic skills.\nSkills to be supported: ..............................',
      decision:
        'A work plan will be written for children who need support. Their progress will be recorded monthly and shared with their parents.',
    },
  },
  individualPlans: {
    tr: {
      title: 'BEP uygulamalarının gözden geçirilmesi',
      text: 'Bireyselleştirilmiş eğitim programı uygulanan öğrencilerin birinci dönem kayıtları, kişisel bilgilerin gizliliği gözetilerek ele alındı. Kısa dönemli amaçların, kullanılan materyallerin ve uyarlamaların öğrenciye uygunluğu görüşüldü.',
      decision:
        'Ulaşılamayan amaçlar BEP geliştirme birimiyle yeniden düzenlenecek ve veliye bilgi verilecektir.',
    },
    en: {
      title: 'Review of individualised education plans (BEP)',
      text: 'The first-term records of students with individualised plans were considered in confidence. The group discussed whether the short-term goals, materials and adaptations suit each student.',
      decision:
        'Goals that were not reached will be revised with the BEP unit, and parents will be informed.',
    },
  },
  peerVisits: {
    tr: {
      title: 'Ders ziyaretlerine ilişkin geri bildirimler',
      text: 'Birinci dönem için kararlaştırılan ders ziyaretlerinin durumu gözden geçirildi. Derse giriş, soru sorma, süreyi kullanma ve öğrenciye geri bildirim verme konularında üyelerin deneyimleri dinlendi.',
      decision:
        'İkinci dönem ders ziyaretleri mart ve nisan aylarında yapılacak; yararlı bulunan etkinlikler zümre dosyasında toplanacaktır.',
    },
    en: {
      title: 'Feedback from lesson visits',
      text: 'The visits agreed for the first term were reviewed. Members spoke of their experience with opening a lesson, questioning, use of time and giving feedback.',
      decision:
        'The second term’s visits will take place in March and April, and activities found useful will be collected in the group’s file.',
    },
  },
  examDates: {
    stage: 'secondary',
    tr: {
      title: 'İkinci dönem sınav ve proje takvimi',
      text: 'İlan edilen sınav haftaları ile ülke ve il geneli ortak sınavlar dikkate alınarak yazılı sınav tarihleri görüşüldü. Proje alan öğrencilerin ara kontrolleri, teslim ve sunum zamanı ele alındı.\n1. sınav: ..............................   2. sınav: ..............................',
      decision:
        'Sınav tarihleri ve konu soru dağılım tabloları öğrencilere önceden duyurulacak; sonuçlar süresi içinde e-Okul’a işlenecektir.\nProjeler mart ayında ara kontrolden geçirilecek, mayıs ayının ilk haftasında teslim alınacaktır.',
    },
    en: {
      title: 'Second-term exam and project dates',
      text: 'Exam dates were discussed in view of the announced exam weeks and the national and provincial common exams. Interim checks, delivery and presentation of projects were considered.\nExam 1: ..............................   Exam 2: ..............................',
      decision:
        'Exam dates and question distribution tables will be announced in advance, and results will be entered in e-Okul on time.\nProjects will have an interim check in March and be handed in during the first week of May.',
    },
  },
  activities: {
    tr: {
      title: 'İkinci dönem etkinliklerinin planlanması',
      text: 'İkinci döneme rastlayan belirli gün ve haftalar, okul temelli planlama çalışmaları, geziler ve yıl sonu sergisi görüşüldü. Hazırlıkların dersleri aksatmaması ve her öğrenciye görev alma fırsatı verilmesi üzerinde duruldu.',
      decision: 'Etkinlik takvimi ve görev dağılımı şubat ayı içinde okul yönetimine sunulacaktır.',
    },
    en: {
      title: 'Planning the second term’s activities',
      text: 'The term’s commemorative days and weeks, school-based work, trips and the year-end exhibition were discussed. Preparations should not disrupt lessons, and every student should have the chance of a part.',
      decision:
        'The calendar of activities and the division of duties will go to the school management in February.',
    },
  },
  families: {
    tr: {
      title: 'Devam durumu ve velilerle iş birliği',
      text: 'Devamsızlığın ve çalışma alışkanlıklarının öğrenmeye etkisi görüşüldü. Velilerle yalnızca sorun yaşandığında değil, olumlu gelişmelerde de iletişim kurulmasının yararı belirtildi.',
      decision:
        'Devamsızlığı artan ya da derslerinde gerileme görülen öğrencilerin velileriyle görüşülecek, görüşmeler kayıt altına alınacaktır.',
    },
    en: {
      title: 'Attendance and cooperation with parents',
      text: 'The effect of absence and study habits on learning was discussed. It helps to contact parents about good progress, and not only about problems.',
      decision:
        'Parents of students whose attendance or work declines will be interviewed, and the interviews will be recorded.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Üyelerin dilek ve önerileri alındı. Kararlar okunduktan sonra toplantı, ikinci dönemin verimli geçmesi dileğiyle sona erdirildi.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'Members’ wishes and suggestions were heard. The decisions were read out, and the meeting ended with wishes for a fruitful second term.',
    },
  },
});
