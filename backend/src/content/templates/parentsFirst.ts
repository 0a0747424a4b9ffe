import { sampleAgenda } from './sampleAgenda';

export const parentsFirst = sampleAgenda('parents.first', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{className}} sınıfının {{academicYear}} eğitim-öğretim yılı ilk veli toplantısı, velilere katılımları için teşekkür edilerek açıldı. Tanışmanın ardından imza sirküsü dolaştırıldı ve gündem okundu.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The first parents’ meeting of class {{className}} in the {{academicYear}} academic year opened with thanks to the parents for coming. After introductions the signature list went round and the agenda was read.',
    },
  },
  cooperation: {
    tr: {
      title: 'Okul-aile iş birliği ve iletişim',
      text: 'Çalışma takvimi, ders giriş-çıkış saatleri, veli görüşme saatleri ve e-Okul Veli Bilgilendirme Sistemi tanıtıldı. Sınıf iletişim kanallarının yalnızca duyurular için kullanılması, öğrencilere ait fotoğraf ve bilgilerin izinsiz paylaşılmaması istendi.',
      decision:
        'Öğretmenlerle görüşmeler randevu alınarak yapılacak; telefon ve adres değişiklikleri okula bildirilecektir.',
    },
    en: {
      title: 'Home–school cooperation and contact',
      text: 'The school calendar, lesson times, hours for meeting teachers and the e-Okul parents’ system were introduced. Parents were asked to keep class channels for announcements, and not to share students’ photographs or details without consent.',
      decision:
        'Meetings with teachers will be by appointment, and changes of telephone or address will be reported to the school.',
    },
  },
  assessment: {
    stage: 'secondary',
    tr: {
      title: 'Dersler, sınavlar ve başarının değerlendirilmesi',
      text: 'Bu yıl okutulacak dersler tanıtıldı; ortak yazılı sınavların, projelerin ve ders içi çalışmaların dönem puanına etkisi açıklandı. Öğrencinin başkalarıyla değil, kendi gelişimiyle karşılaştırılması gerektiği belirtildi.',
      decision:
        'Sınav tarihleri ve sonuçları velilerce e-Okul üzerinden izlenecek; öğrenciye özel durumlar bireysel görüşmede ele alınacaktır.',
    },
    en: {
      title: 'Subjects, exams and assessment',
      text: 'This year’s subjects were introduced, with how common written exams, projects and class work count towards the term score. A student should be compared with his or her own progress, not with others.',
      decision:
        'Parents will follow exam dates and results in e-Okul. Matters that concern one student will be taken up in private.',
    },
  },
  progress: {
    stage: 'primary',
    tr: {
      title: 'Öğrenci gelişiminin izlenmesi',
      text: 'Bu yıl kazandırılacak temel beceriler tanıtıldı. Gelişimin gözlem formları, sınıf içi etkinlikler ve ürün dosyalarıyla izleneceği; her çocuğun kendi hızında öğrendiği ve başkalarıyla kıyaslanmaması gerektiği anlatıldı.',
      decision:
        'Öğrencilerin gelişimi hakkında velilere düzenli olarak bilgi verilecek; çocuğa özel durumlar bireysel görüşmede ele alınacaktır.',
    },
    en: {
      title: 'Following the children’s progress',
      text: 'The year’s basic skills were introduced. Progress will be followed through observation forms, class activities and portfolios; each child learns at his or her own pace and should not be compared with others.',
      decision:
        'Parents will be told regularly of their child’s progress. Matters that concern one child will be taken up in private.',
    },
  },
  studyHabits: {
    tr: {
      title: 'Çalışma ve okuma alışkanlıkları',
      text: 'Evde sessiz bir çalışma ortamının, düzenli bir günlük programın ve sınırlı ekran süresinin önemi anlatıldı. Ödevlerin öğrencinin kendisi tarafından yapılması, velinin ise ilgi gösterip takip etmesi gerektiği vurgulandı.',
      decision:
        'Evde her gün tekrar ve kitap okuma için zaman ayrılacak; ödevler velilerce takip edilecektir.',
    },
    en: {
      title: 'Study and reading habits',
      text: 'The value of a quiet place to work, a steady daily routine and limited screen time was explained. Homework is for the student to do, and for the parent to take an interest in.',
      decision:
        'Time will be set aside at home each day for revision and reading, and parents will keep track of homework.',
    },
  },
  attendance: {
    tr: {
      title: 'Okula devam',
      text: 'Düzenli devamın ve derse zamanında gelmenin öğrenmeye etkisi anlatıldı. Devamsızlık, izin ve sağlık raporu işlemleri ile öğrencinin ders saatleri içinde okuldan nasıl alınabileceği açıklandı.',
      decision:
        'Öğrenci okula gelemediğinde aynı gün bilgi verilecek, mazeret belgesi süresi içinde okul yönetimine ulaştırılacaktır.',
    },
    en: {
      title: 'Attendance',
      text: 'The effect of regular and punctual attendance on learning was described. The procedures for absence, leave and medical reports, and for collecting a student during school hours, were explained.',
      decision:
        'When a student cannot come, the school will be told that day and the excuse will be handed in on time.',
    },
  },
  health: {
    tr: {
      title: 'Sağlık, beslenme ve temizlik',
      text: 'Yeterli uyku, kahvaltı, dengeli beslenme ve kişisel temizlik üzerinde duruldu. Süreğen hastalık, alerji ve düzenli ilaç kullanımı gibi durumların okul tarafından bilinmesinin önemi açıklandı.',
      decision:
        'Öğrencinin sağlığına ilişkin özel durumlar, veli tarafından öğretmene yazılı olarak bildirilecektir.',
    },
    en: {
      title: 'Health, nutrition and hygiene',
      text: 'Enough sleep, breakfast, a balanced diet and personal hygiene were discussed. The school needs to know of chronic illness, allergies and regular medication.',
      decision: 'Parents will tell the teacher in writing of any special health condition.',
    },
  },
  rules: {
    tr: {
      title: 'Okul kuralları ve arkadaşlık ilişkileri',
      text: 'Okul ve sınıf kuralları ile kılık kıyafet ve cep telefonuna ilişkin uygulamalar açıklandı. Öğrenciler arasındaki anlaşmazlıklarda ve akran zorbalığı şüphesinde önce öğretmene ya da rehberlik servisine başvurulması istendi.',
      decision:
        'Okul kuralları evde de desteklenecek; öğrenciler arasındaki sorunlar okul aracılığıyla çözülecektir.',
    },
    en: {
      title: 'School rules and friendships',
      text: 'School and class rules were explained, with the practice on dress and mobile phones. In a quarrel between students, or where bullying is suspected, parents were asked to come first to the teacher or the guidance service.',
      decision:
        'School rules will be supported at home, and problems between students will be resolved through the school.',
    },
  },
  representative: {
    tr: {
      title: 'Sınıf veli temsilcisinin seçimi',
      text: 'Okul-aile birliğinin çalışmaları ve sınıf veli temsilcisinin görevleri anlatıldı. Gönüllü veliler arasından seçim yapıldı.',
      decision: 'Sınıf veli temsilciliğine .............................. seçilmiştir.',
    },
    en: {
      title: 'Election of the parents’ representative',
      text: 'The work of the parent–school association and the duties of a class representative were described. A vote was held among those who volunteered.',
      decision: '.............................. was elected parents’ representative.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Velilerin soru, dilek ve önerileri dinlendi. Alınan kararlar okundu; toplantı, başarılı bir yıl dileğiyle sona erdi.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'Parents’ questions, wishes and suggestions were heard. The decisions were read out, and the meeting ended with wishes for a successful year.',
    },
  },
});
