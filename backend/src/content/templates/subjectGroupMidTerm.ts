import { sampleAgenda } from './sampleAgenda';

export const subjectGroupMidTerm = sampleAgenda('subjectGroup.midTerm', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{academicYear}} eğitim-öğretim yılı {{subject}} zümresi ara toplantısı zümre başkanı tarafından açıldı. Yoklama alındı; gündem okunarak eklenmek istenen madde olup olmadığı soruldu.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The head of group opened the {{subject}} group’s mid-term meeting of the {{academicYear}} academic year. The roll was taken, the agenda was read and members were asked for any additions.',
    },
  },
  earlierDecisions: {
    tr: {
      title: 'Dönem başında alınan kararların gözden geçirilmesi',
      text: 'Bir önceki toplantının tutanağı okundu. Kararlardan uygulananlar, sürenler ve henüz başlanmayanlar ayrı ayrı ele alındı.',
      decision:
        'Henüz uygulanmayan kararlar için sorumlu ve tarih belirlenecek, sonuçları bir sonraki toplantıda görüşülecektir.',
    },
    en: {
      title: 'Review of the decisions from the start of term',
      text: 'The minutes of the last meeting were read. Decisions that are carried out, under way and not yet begun were taken in turn.',
      decision:
        'Each decision not yet carried out will be given an owner and a date, and reported on at the next meeting.',
    },
  },
  planProgress: {
    tr: {
      title: 'Yıllık planların uygulanma durumu',
      text: 'İşlenen konular yıllık planlar ve sınıf defterleriyle karşılaştırıldı. Şubeler arasındaki ilerleme farkları ile dönemin kalan haftalarının kalan konulara yetip yetmeyeceği görüşüldü.\nPlanın gerisinde kalan şube ve konular: ..............................',
      decision:
        'Planın gerisinde kalan şube varsa eksik konular telafi planıyla dönem sonuna kadar tamamlanacaktır.',
    },
    en: {
      title: 'Progress against the annual plans',
      text: 'The topics taught were compared with the annual plans and class registers. The group discussed differences of pace between classes, and whether the weeks left in the term are enough for the topics left.\nClasses and topics behind the plan: ..............................',
      decision:
        'Any class that is behind will complete its topics by the end of term, under a make-up plan.',
    },
  },
  examResults: {
    stage: 'secondary',
    tr: {
      title: 'Sınav sonuçlarının değerlendirilmesi',
      text: 'Dönemin ilk ortak yazılı sınavının sonuçları şube ve soru düzeyinde incelendi. Sık yapılan hatalar ve şubeler arasındaki farkların olası nedenleri görüşüldü.\nŞubelerin başarı oranları: ..............................\nBaşarı oranı %50’nin altında kalan öğrenme çıktıları: ..............................',
      decision:
        'Sınav analizleri zümre dosyasında saklanacak; ikinci sınav hazırlanırken bu analizlerden yararlanılacaktır.',
    },
    en: {
      title: 'Exam results',
      text: 'The results of the term’s first common exam were examined by class and by question. Common mistakes and the likely causes of differences between classes were discussed.\nSuccess rates of the classes: ..............................\nOutcomes with a success rate under 50%: ..............................',
      decision:
        'The exam analyses will be kept in the group’s file, and used in preparing the second exam.',
    },
  },
  observationResults: {
    stage: 'primary',
    tr: {
      title: 'Öğrenci gelişiminin değerlendirilmesi',
      text: 'Dönem başından bu yana doldurulan gözlem formları ve öğrenci ürün dosyaları incelendi. Öğrencilerin temel becerilerdeki gelişimi ve zorlandıkları alanlar görüşüldü.\nDesteklenecek beceriler: ..............................',
      decision:
        'Gözlem formları düzenli olarak doldurulacak; öğrencilerin gelişimi dönem sonunda yeniden değerlendirilecektir.',
    },
    en: {
      title: 'Students’ progress',
      text: 'The observation forms and portfolios kept since the start of term were examined. The children’s progress in basic skills and the areas that they find hard were discussed.\nSkills to be supported: ..............................',
      decision:
        'Observation forms will be kept up to date, and progress will be reviewed again at the end of term.',
    },
  },
  remedies: {
    tr: {
      title: 'Öğrenme eksiklerine yönelik tedbirler',
      text: 'Eksik öğrenmelerin giderilmesi için konu tekrarı, küçük grup çalışması ve akran desteği seçenekleri görüşüldü. BEP uygulanan öğrenciler için uyarlamalar ile ileri düzeydeki öğrenciler için zenginleştirme çalışmaları ele alındı.',
      decision:
        'Eksik kalan öğrenme çıktıları farklı etkinliklerle yeniden işlenecek; gelişim kısa izleme çalışmalarıyla takip edilecektir.\nDesteğe ihtiyaç duyan öğrencilerin velileriyle görüşülecek, gerektiğinde rehberlik servisiyle iş birliği yapılacaktır.',
    },
    en: {
      title: 'Remedies for gaps in learning',
      text: 'Reteaching, small-group work and peer support were discussed as ways to close gaps. Adaptations for students with individualised plans and enrichment for advanced students were considered.',
      decision:
        'Weak outcomes will be taught again with different activities, and progress will be followed with short tasks.\nParents of students who need support will be interviewed, and the guidance service will be involved where needed.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Üyelerin dilek ve önerileri alındı. Kararlar okunduktan sonra toplantı, dönemin kalan haftalarının verimli geçmesi dileğiyle sona erdirildi.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'Members’ wishes and suggestions were heard. The decisions were read out, and the meeting ended with good wishes for the rest of the term.',
    },
  },
});
