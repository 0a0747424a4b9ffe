import { sampleAgenda } from './sampleAgenda';

export const classBoardSecond = sampleAgenda('classBoard.second', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{className}} sınıfı şube öğretmenler kurulunun {{academicYear}} eğitim-öğretim yılı ikinci dönem toplantısı kurul başkanı tarafından açıldı. Yoklama alındı ve gündem okundu.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The chair opened the second-term meeting of the teachers’ board of class {{className}} for the {{academicYear}} academic year. The roll was taken and the agenda was read.',
    },
  },
  earlierDecisions: {
    tr: {
      title: 'Birinci dönem kararlarının gözden geçirilmesi',
      text: 'Birinci dönem tutanağı okundu. Öğrenciler için kararlaştırılan destek ve yönlendirmelerin durumu hakkında ders öğretmenlerinin görüşleri alındı.',
      decision:
        'Birinci dönemde başlatılan destek çalışmaları, ihtiyacı süren öğrenciler için devam ettirilecektir.',
    },
    en: {
      title: 'Review of the first term’s decisions',
      text: 'The first term’s minutes were read. Subject teachers gave their views on the support and referrals that had been agreed for students.',
      decision: 'Support begun in the first term will continue for the students who still need it.',
    },
  },
  attainment: {
    stage: 'secondary',
    tr: {
      title: 'Birinci dönem başarı durumunun değerlendirilmesi',
      text: 'Birinci dönem puanları ders ve öğrenci düzeyinde incelendi. Birden çok derste güçlük yaşayan öğrenciler için alınabilecek önlemler ile ileri düzeydeki öğrencilere sunulabilecek çalışmalar görüşüldü.\nŞube ortalaması: ..............................\nÖnlem alınacak dersler: ..............................',
      decision:
        'Birden çok derste güçlük yaşayan öğrenciler için rehberlik servisiyle birlikte bireysel çalışma programı hazırlanacaktır.',
    },
    en: {
      title: 'First-term attainment',
      text: 'First-term scores were examined by subject and by student. Measures for students who struggle in several subjects, and further work for those ahead, were discussed.\nClass mean: ..............................\nSubjects that need measures: ..............................',
      decision:
        'A personal study programme will be drawn up with the guidance service for students who struggle in several subjects.',
    },
  },
  progress: {
    stage: 'primary',
    tr: {
      title: 'Birinci dönem gelişiminin değerlendirilmesi',
      text: 'Gözlem formları ve öğrenci ürünleri üzerinden birinci dönemdeki gelişim incelendi. Okuduğunu anlama, yazılı anlatım ve problem çözmede izlenecek ortak yol görüşüldü.\nDesteği sürdürülecek beceriler: ..............................',
      decision:
        'Gelişimi yakından izlenmesi gereken öğrenciler için aileyle birlikte haftalık çalışma düzeni oluşturulacaktır.',
    },
    en: {
      title: 'First-term progress',
      text: 'The term’s progress was examined through observation forms and the children’s work. A common approach to reading comprehension, writing and problem solving was discussed.\nSkills that need continued support: ..............................',
      decision:
        'A weekly routine will be set up with the families of children whose progress needs close attention.',
    },
  },
  attendance: {
    tr: {
      title: 'Devam-devamsızlık durumu',
      text: 'e-Okul devamsızlık kayıtları ve derse geç kalma durumları incelendi. Devamsızlığın sağlık, ulaşım ve aile kaynaklı olası nedenleri ile veliye yapılacak bildirimler görüşüldü.\nDevam durumu izlenecek öğrenci sayısı: ..............................',
      decision:
        'Yoklamalar her derste düzenli olarak alınacak; devamsızlığı artan öğrencilerin velileri gecikmeden bilgilendirilecektir.',
    },
    en: {
      title: 'Attendance',
      text: 'Absence records in e-Okul and late arrivals were examined. Possible causes in health, transport and family life, and the notices due to parents, were discussed.\nStudents whose attendance will be followed: ..............................',
      decision:
        'The roll will be taken in every lesson, and parents will be told without delay when absences rise.',
    },
  },
  conduct: {
    tr: {
      title: 'Öğrenci davranışları ve değerler',
      text: 'Sınıf kurallarına uyum, arkadaşlık ilişkileri ve teknolojinin sorumlu kullanımı hakkında öğretmenlerin gözlemleri dinlendi. Olumlu davranışların fark edilip pekiştirilmesinin önemi vurgulandı.',
      decision:
        'Olumlu davranışlar takdir edilecek; yinelenen olumsuz davranışlarda öğrenci, veli ve rehberlik servisiyle birlikte çözüm aranacaktır.',
    },
    en: {
      title: 'Conduct and values',
      text: 'Teachers shared what they have seen of respect for class rules, friendships and responsible use of technology. Noticing and reinforcing good conduct was stressed.',
      decision:
        'Good conduct will be recognised. Where poor conduct recurs, a solution will be sought with the student, the parents and the guidance service.',
    },
  },
  inclusion: {
    tr: {
      title: 'Kaynaştırma uygulamaları, sağlık ve sosyal gelişim',
      text: 'BEP uygulanan öğrencilerin dönem değerlendirmeleri ve sınıf içi uyarlamalar ele alındı. Sağlık ya da aile durumunda değişiklik olan öğrencilerin nasıl destekleneceği görüşüldü.',
      decision:
        'BEP amaçları dönem değerlendirmesine göre güncellenecek; sosyal desteğe ihtiyaç duyan öğrenciler gizlilik içinde okul yönetimine bildirilecektir.',
    },
    en: {
      title: 'Inclusion, health and social growth',
      text: 'The term reviews of students with a BEP, and the adaptations made in class, were considered. The board discussed how to support students whose health or family circumstances have changed.',
      decision:
        'BEP goals will be updated from the term review. Students in need of social support will be reported to the school management in confidence.',
    },
  },
  activities: {
    tr: {
      title: 'İkinci dönem etkinlikleri ve ailelerle iletişim',
      text: 'İkinci dönemdeki tören, gezi ve yarışmalara şubenin katılımı görüşüldü. Birinci dönemde etkinliklerde yer almayan öğrencilere ve görüşülemeyen velilere nasıl ulaşılacağı ele alındı.',
      decision:
        'Etkinliklerde henüz görev almamış öğrencilere öncelik verilecek; görüşülemeyen velilere mart ayı sonuna kadar ulaşılacaktır.',
    },
    en: {
      title: 'Second-term activities and contact with families',
      text: 'The class’s part in this term’s ceremonies, trips and competitions was discussed, with ways to reach the students who took no part and the parents not met in the first term.',
      decision:
        'Students who have not yet had a part will come first in activities, and parents not yet met will be contacted by the end of March.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Söz almak isteyen üyeler dinlendi. Kararlar okundu ve toplantı, verimli bir ikinci dönem dileğiyle kapatıldı.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'Members who wished to speak were heard. The decisions were read, and the meeting closed with wishes for a fruitful second term.',
    },
  },
});
