import { sampleAgenda } from './sampleAgenda';

export const classBoardFirst = sampleAgenda('classBoard.first', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{className}} sınıfı şube öğretmenler kurulunun {{academicYear}} eğitim-öğretim yılı birinci dönem toplantısı kurul başkanı tarafından açıldı. Yoklama alındı; öğrencilere ilişkin bilgilerin kurul dışında paylaşılmayacağı hatırlatıldı.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The chair opened the first-term meeting of the teachers’ board of class {{className}} for the {{academicYear}} academic year. The roll was taken, and members were reminded that what is said of students stays within the board.',
    },
  },
  knowingTheClass: {
    tr: {
      title: 'Şubenin ve öğrencilerin tanıtılması',
      text: 'Öğrenci tanıma formlarından ve e-Okul kayıtlarından yararlanılarak şubenin genel yapısı hakkında bilgi verildi. Şubeye yeni katılan öğrencilerin uyumu ile öğrencilerin evdeki çalışma koşulları ele alındı.\nŞube mevcudu: ..............................',
      decision:
        'Eksik öğrenci tanıma formları tamamlanacak; şubeye yeni katılan öğrencilerin uyumu bütün öğretmenlerce izlenecektir.',
    },
    en: {
      title: 'Getting to know the class',
      text: 'The make-up of the class was described from the student information forms and e-Okul records. How newcomers are settling in, and the conditions in which students work at home, were considered.\nNumber of students: ..............................',
      decision:
        'Missing student information forms will be completed, and all teachers will watch how newcomers settle in.',
    },
  },
  attainment: {
    stage: 'secondary',
    tr: {
      title: 'Öğrencilerin başarı durumu',
      text: 'Önceki yılın sonuçları ve hazırbulunuşluk çalışmaları ders ders ele alındı. Ön öğrenme eksiklerinin giderilmesi ile sınavların ve ödevlerin aynı günlerde yığılmaması görüşüldü.\nÖncelikle desteklenecek dersler: ..............................',
      decision:
        'Sınav ve ödev takvimi dersler arasında dengelenecek; eksiği olan öğrenciler destekleme çalışmalarına yönlendirilecektir.',
    },
    en: {
      title: 'Students’ attainment',
      text: 'Last year’s results and the readiness checks were taken subject by subject. Closing gaps in prior learning, and keeping exams and homework from piling up on the same days, were discussed.\nSubjects to support first: ..............................',
      decision:
        'Exams and homework will be balanced across subjects, and students with gaps will be referred for support.',
    },
  },
  basicSkills: {
    stage: 'primary',
    tr: {
      title: 'Öğrencilerin temel becerilerdeki durumu',
      text: 'İlk haftaların gözlem kayıtlarına dayanılarak dinleme, konuşma, okuma, yazma ve sayı becerileri ele alındı. Okula uyum ve öz bakım becerilerinin öğrenmeye etkisi görüşüldü.\nÖncelikle desteklenecek beceriler: ..............................',
      decision:
        'Temel becerilerde desteğe ihtiyaç duyan öğrencilerle küçük grup çalışmaları yapılacak, gelişimleri gözlem formlarına işlenecektir.',
    },
    en: {
      title: 'The children’s basic skills',
      text: 'Listening, speaking, reading, writing and number skills were considered from the first weeks’ observations. The effect of settling in and of self-care skills on learning was discussed.\nSkills to support first: ..............................',
      decision:
        'Children who need support in basic skills will work in small groups, and their progress will be entered on the observation forms.',
    },
  },
  inclusion: {
    tr: {
      title: 'Kaynaştırma/bütünleştirme öğrencileri',
      text: 'Özel eğitim ihtiyacı olan öğrenciler için oturma düzeni, materyal, süre ve değerlendirme uyarlamaları görüşüldü. Güçlük yaşadığı gözlenen öğrencilerin rehberlik servisine yönlendirilmesinde izlenecek yol açıklandı.',
      decision:
        'Kaynaştırma öğrencisi bulunması hâlinde her ders için BEP hazırlanacak, destek eğitim ihtiyacı BEP geliştirme birimine bildirilecektir.',
    },
    en: {
      title: 'Students in inclusive education',
      text: 'Adaptations of seating, materials, time and assessment for students with special educational needs were discussed. The way to refer a struggling student to the guidance service was explained.',
      decision:
        'For any student in inclusive education, a BEP will be written in each subject, and the need for support lessons will be reported to the BEP unit.',
    },
  },
  health: {
    tr: {
      title: 'Sağlık durumu ve sosyal gelişim',
      text: 'Velilerce bildirilen sağlık durumlarında derste ve acil hâllerde nasıl davranılacağı görüşüldü. Beslenme ve temizlik alışkanlıkları, arkadaşlık ilişkileri ve akran zorbalığının belirtileri üzerinde duruldu.',
      decision:
        'Oturma planı görme ve işitme durumları gözetilerek yapılacak; zorbalık ve dışlanma belirtileri aynı gün rehberlik servisine iletilecektir.',
    },
    en: {
      title: 'Health and social growth',
      text: 'The board discussed how to act, in lessons and in an emergency, on health conditions that parents have reported. Eating and hygiene habits, friendships and the signs of bullying were considered.',
      decision:
        'The seating plan will allow for sight and hearing. Signs of bullying or exclusion will be passed to the guidance service on the same day.',
    },
  },
  activities: {
    tr: {
      title: 'Sosyal etkinlikler ve kulüp çalışmaları',
      text: 'Öğrencilerin ilgi ve yeteneklerine göre kulüplere, yarışmalara ve toplum hizmeti çalışmalarına yönlendirilmesi görüşüldü. Şubenin birinci dönemde görev alabileceği tören ve etkinlikler ele alındı.',
      decision: 'Her öğrencinin en az bir sosyal etkinlikte görev alması sağlanacaktır.',
    },
    en: {
      title: 'Social activities and clubs',
      text: 'Guiding students to clubs, competitions and community service by their interests and talents was discussed, with the ceremonies and events in which the class could take part this term.',
      decision: 'Every student will be given a part in at least one social activity.',
    },
  },
  values: {
    tr: {
      title: 'Değerler eğitimi ve sınıf kuralları',
      text: 'Sınıf kurallarının öğrencilerle birlikte belirlenmesi ve bütün derslerde aynı biçimde uygulanması görüşüldü. Saygı, sorumluluk ve dürüstlüğün günlük sınıf yaşamında nasıl pekiştirileceği ele alındı.',
      decision:
        'Öğrencilerle belirlenen sınıf kuralları panoya asılacak ve bütün öğretmenlerce tutarlı biçimde uygulanacaktır.',
    },
    en: {
      title: 'Values and class rules',
      text: 'The board discussed setting class rules with the students and applying them alike in every lesson, and how respect, responsibility and honesty can be reinforced in daily class life.',
      decision:
        'The rules agreed with the students will be displayed in class and applied consistently by all teachers.',
    },
  },
  families: {
    tr: {
      title: 'Ailelerle iletişim',
      text: 'Veli iletişim bilgilerinin güncelliği, öğretmenlerin veli görüşme saatleri ve ilk veli toplantısında ele alınacak konular görüşüldü.',
      decision:
        'Veli görüşme saatleri ailelere duyurulacak; yapılan görüşmeler veli görüşme formuna işlenecektir.',
    },
    en: {
      title: 'Contact with families',
      text: 'Whether parents’ contact details are current, teachers’ hours for meeting parents and the topics for the first parents’ meeting were discussed.',
      decision:
        'Meeting hours will be announced to families, and each interview will be recorded on an interview form.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Üyelerin dilek ve önerileri alındı. Kararlar okundu; toplantı, şube için başarılı bir dönem dileğiyle kapatıldı.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'Members’ wishes and suggestions were heard. The decisions were read, and the meeting closed with wishes for a successful term for the class.',
    },
  },
});
