import { sampleAgenda } from './sampleAgenda';

export const subjectGroupYearEnd = sampleAgenda('subjectGroup.yearEnd', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{academicYear}} eğitim-öğretim yılı {{subject}} zümresi sene sonu toplantısı zümre başkanı tarafından açıldı. Yoklama alındı ve yılın genel değerlendirmesini içeren gündem okundu.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The head of group opened the {{subject}} group’s closing meeting of the {{academicYear}} academic year. The roll was taken, and the agenda for the review of the year was read.',
    },
  },
  yearDecisions: {
    tr: {
      title: 'Yıl içinde alınan kararların değerlendirilmesi',
      text: 'Sene başı ve ikinci dönem başı tutanakları okundu. Kararların uygulanma durumu ve öğrenmeye katkısı görüşüldü; sürdürülmesinde yarar görülen uygulamalar ile değiştirilmesi gerekenler ayrı ayrı ele alındı.',
      decision:
        'Yararlı görülen uygulamalar ve tamamlanamayan işler, gelecek yılın sene başı toplantısının gündemine alınacaktır.',
    },
    en: {
      title: 'Review of the year’s decisions',
      text: 'The minutes of both earlier meetings were read. The group discussed how the decisions were carried out and what they did for learning, taking separately the practices to keep and those to change.',
      decision:
        'Practices found useful, and work left unfinished, will be put on the agenda of next year’s first meeting.',
    },
  },
  unmetOutcomes: {
    tr: {
      title: 'Öğretim programının tamamlanma durumu ve ulaşılamayan öğrenme çıktıları',
      text: 'Yıllık planlar, sınıf defterleri ve ders kesim raporları şube şube karşılaştırıldı. Ayrılan sürenin yeterliliği ve bir üst sınıfa temel oluşturan öğrenme çıktıları üzerinde duruldu.\nUlaşılamayan öğrenme çıktıları ve nedenleri: ..............................',
      decision:
        'Ulaşılamayan öğrenme çıktıları varsa listelenecek ve gelecek yılın ilk haftalarındaki tekrar çalışmalarına alınacaktır.',
    },
    en: {
      title: 'Completion of the curriculum and unmet outcomes',
      text: 'Annual plans, class registers and end-of-course reports were compared class by class. The group considered whether the allotted time was enough, and which outcomes the next grade builds on.\nUnmet outcomes and the reasons: ..............................',
      decision:
        'Any unmet outcomes will be listed and included in the revision of next year’s first weeks.',
    },
  },
  results: {
    stage: 'secondary',
    tr: {
      title: 'Yıl sonu başarı durumunun değerlendirilmesi',
      text: 'İki dönemin sınav analizleri, proje ve ders içi çalışma puanları birlikte incelendi. Şubeler arasındaki farklar ile ikinci dönem için kararlaştırılan eylem planının etkisi görüşüldü.\nYıl sonu ortalaması: ..............................   Başarı oranı: ..............................',
      decision:
        'Sınav analizleri zümre dosyasında saklanacak ve gelecek yılın planlamasında kullanılacaktır.',
    },
    en: {
      title: 'The year’s results',
      text: 'Both terms’ exam analyses were examined with the scores for projects and class work. Differences between classes, and the effect of the second term’s action plan, were discussed.\nYear-end mean: ..............................   Success rate: ..............................',
      decision:
        'The exam analyses will be kept in the group’s file and used in planning next year.',
    },
  },
  progress: {
    stage: 'primary',
    tr: {
      title: 'Öğrencilerin yıl içindeki gelişiminin değerlendirilmesi',
      text: 'Gözlem formları ve ürün dosyaları, yıl başındaki hazırbulunuşluk kayıtlarıyla karşılaştırıldı. Öğrencilerin temel becerilerdeki ve sosyal-duygusal alandaki gelişimi görüşüldü.\nGelecek yıl desteklenmesi gereken alanlar: ..............................',
      decision:
        'Gelişim kayıtları gelecek yıl yararlanılmak üzere dosyalanacak; velilere yaz tatili için okuma ve oyun önerileri verilecektir.',
    },
    en: {
      title: 'The children’s progress over the year',
      text: 'Observation forms and portfolios were compared with the readiness records from the start of the year. Progress in basic skills and in social and emotional growth was discussed.\nAreas to support next year: ..............................',
      decision:
        'Progress records will be filed for next year, and parents will be given suggestions for summer reading and play.',
    },
  },
  schoolBased: {
    tr: {
      title: 'Okul temelli planlama çalışmalarının etkisi',
      text: 'Okul temelli planlama kapsamındaki çalışmalar; öğrenci katılımı, ortaya çıkan ürünler ve ayrılan süre yönünden değerlendirildi. Öğrenci ve veli görüşlerinin yeni planlamaya nasıl yansıtılacağı görüşüldü.',
      decision:
        'Okul temelli çalışmalara ilişkin kısa bir değerlendirme raporu hazırlanarak zümre dosyasına konulacaktır.',
    },
    en: {
      title: 'The effect of school-based planning',
      text: 'School-based work was reviewed for student participation, what it produced and the time it took. The group discussed how students’ and parents’ views can shape the next plan.',
      decision:
        'A short report on the school-based work will be written and placed in the group’s file.',
    },
  },
  records: {
    tr: {
      title: 'BEP sonuçları ve yıl sonu işlemleri',
      text: 'Bireyselleştirilmiş eğitim programlarının yıl sonu değerlendirmeleri ele alındı. e-Okul kayıtları, sınıf defterleri, ölçme araçları ve ders kesim raporlarının teslimine ilişkin işlemler hatırlatıldı.',
      decision:
        'BEP değerlendirmeleri ile yıl sonu belgeleri, okul yönetiminin bildirdiği tarihe kadar eksiksiz teslim edilecektir.',
    },
    en: {
      title: 'BEP results and year-end paperwork',
      text: 'The year-end reviews of individualised plans were considered. Members were reminded to complete e-Okul records and to hand in class registers, assessment tools and end-of-course reports.',
      decision:
        'BEP reviews and year-end papers will be handed in, complete, by the date that the school management sets.',
    },
  },
  needs: {
    tr: {
      title: 'Gelecek eğitim-öğretim yılının ihtiyaçları',
      text: 'Ders kitapları, araç gereçler ve öğrenme ortamları yıl içindeki kullanım deneyimine göre değerlendirildi. Üyelerin mesleki gelişim ihtiyaçları soruldu.\nİhtiyaç duyulan araç gereç ve eğitimler: ..............................',
      decision:
        'Araç gereç ve hizmet içi eğitim ihtiyaçları yazılı olarak okul yönetimine bildirilecektir.',
    },
    en: {
      title: 'Next year’s needs',
      text: 'Textbooks, materials and learning spaces were reviewed in the light of the year’s use. Members were asked about their needs for professional development.\nMaterials and training needed: ..............................',
      decision:
        'Needs for materials and in-service training will be reported to the school management in writing.',
    },
  },
  election: {
    tr: {
      title: 'Zümre başkanı ve yedek başkan seçimi',
      text: 'Zümre başkanının görevleri ve görev süresi hatırlatıldı. Yeni dönemde görev yapacak başkan ve yedek başkan için üyelerin önerileri alınarak seçim yapıldı.',
      decision:
        'Zümre başkanlığına .............................., yedek başkanlığa .............................. seçilmiştir. Sonuç okul müdürlüğüne bildirilecektir.',
    },
    en: {
      title: 'Election of the head of group and a deputy',
      text: 'The duties and term of office of the head of group were recalled. Nominations were taken for the next head and deputy, and a vote was held.',
      decision:
        '.............................. was elected head of group and .............................. deputy. The principal’s office will be informed.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Zümre başkanı, yıl boyunca verdikleri emek için üyelere teşekkür etti. Dilek ve öneriler alındı, kararlar okundu ve toplantı iyi tatil dilekleriyle kapatıldı.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'The head of group thanked the members for their work over the year. Wishes and suggestions were heard, the decisions were read, and the meeting closed with wishes for a good holiday.',
    },
  },
});
