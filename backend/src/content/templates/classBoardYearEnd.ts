import { sampleAgenda } from './sampleAgenda';

export const classBoardYearEnd = sampleAgenda('classBoard.yearEnd', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{className}} sınıfı şube öğretmenler kurulunun {{academicYear}} eğitim-öğretim yılı sene sonu toplantısı kurul başkanı tarafından açıldı. Yoklama alındı; görüşmelerde e-Okul kayıtlarının esas alınacağı belirtildi.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The chair opened the year-end meeting of the teachers’ board of class {{className}} for the {{academicYear}} academic year. The roll was taken, and it was noted that e-Okul records would be the basis of discussion.',
    },
  },
  yearDecisions: {
    tr: {
      title: 'Yıl içinde alınan kararların sonuçları',
      text: 'Birinci ve ikinci dönem tutanakları okundu. Başarı, devam ve davranış konularında kararlaştırılan önlemlerin öğrencilere yansıması hakkında üyelerin görüşleri alındı.',
      decision:
        'Sürdürülmesinde yarar görülen önlemler, gelecek yıl şubede ders okutacak öğretmenlere aktarılacaktır.',
    },
    en: {
      title: 'Results of the year’s decisions',
      text: 'Both terms’ minutes were read. Members gave their views on what the measures on attainment, attendance and conduct had meant for the students.',
      decision:
        'Measures worth continuing will be passed on to those who teach the class next year.',
    },
  },
  results: {
    stage: 'secondary',
    tr: {
      title: 'Yıl sonu başarı ve devam durumu',
      text: 'Öğrencilerin yıl sonu puanları ve devamsızlıkları, ilgili yönetmeliğin sınıf geçme hükümleri çerçevesinde incelendi. Durumu kurulca görüşülmesi gereken öğrenciler ayrı ayrı ele alındı.\nDoğrudan geçen öğrenci sayısı: ..............................\nDurumu görüşülen öğrenciler ve sonuç: ..............................',
      decision:
        'Sınıf geçmeye ilişkin işlemler yönetmeliğe göre tamamlanacak; sonuçlar e-Okul’a işlenerek velilere bildirilecektir.',
    },
    en: {
      title: 'Year-end results and attendance',
      text: 'Year-end scores and absences were examined under the promotion rules for this type of school. Students whose cases need the board’s attention were taken one by one.\nStudents promoted directly: ..............................\nCases discussed and their outcome: ..............................',
      decision:
        'Promotion will be settled as the regulation requires. Results will be entered in e-Okul and reported to parents.',
    },
  },
  readiness: {
    stage: 'primary',
    tr: {
      title: 'Öğrencilerin gelişimi ve bir üst sınıfa hazır oluşu',
      text: 'Yıl boyunca tutulan gözlem formları, ürün dosyaları ve devam kayıtları incelendi. Öğrencilerin bir üst sınıfın gerektirdiği temel becerilere ne ölçüde sahip olduğu görüşüldü.\nGelecek yıl desteklenecek öğrenci sayısı: ..............................',
      decision:
        'Desteğe ihtiyacı süren öğrencilerin velileriyle tatilden önce görüşülecek ve yaz için çalışma önerileri verilecektir.',
    },
    en: {
      title: 'Progress and readiness for the next grade',
      text: 'The year’s observation forms, portfolios and attendance records were examined. The board discussed how far the children have the basic skills that the next grade needs.\nChildren to be supported next year: ..............................',
      decision:
        'Parents of children who still need support will be met before the holiday and given suggestions for the summer.',
    },
  },
  inclusion: {
    tr: {
      title: 'BEP uygulamalarının yıl sonu değerlendirmesi',
      text: 'Özel eğitim ihtiyacı olan öğrencilerin uzun dönemli amaçlara ulaşma durumu ders ders ele alındı. Gelecek yıl sürdürülmesi gereken uyarlamalar ve destek eğitim ihtiyacı görüşüldü.',
      decision:
        'BEP yıl sonu değerlendirmeleri, gelecek yıla ilişkin önerilerle birlikte BEP geliştirme birimine teslim edilecektir.',
    },
    en: {
      title: 'Year-end review of individualised plans (BEP)',
      text: 'Progress towards long-term goals was taken subject by subject for students with special educational needs. The adaptations and support lessons needed next year were discussed.',
      decision:
        'Year-end BEP reviews will be handed to the BEP unit with recommendations for next year.',
    },
  },
  growth: {
    tr: {
      title: 'Sosyal gelişim, davranışlar ve etkinliklere katılım',
      text: 'Öğrencilerin yıl içindeki sosyal gelişimi ile kulüp, toplum hizmeti, sanat ve spor çalışmalarına katılımı değerlendirildi. Çabası ve örnek davranışlarıyla öne çıkan öğrenciler için öneriler alındı.\nÖdüllendirilmesi önerilen öğrenciler: ..............................',
      decision:
        'Sosyal etkinlik kayıtları karneler dağıtılmadan önce tamamlanacak; ödül önerileri okul yönetimine sunulacaktır.',
    },
    en: {
      title: 'Social growth, conduct and activities',
      text: 'The students’ social growth and their part in clubs, community service, arts and sport were reviewed. Nominations were taken for students who stood out in effort and conduct.\nStudents proposed for an award: ..............................',
      decision:
        'Records of social activities will be completed before report cards, and the nominations will go to the school management.',
    },
  },
  handover: {
    tr: {
      title: 'Ailelerin bilgilendirilmesi ve gelecek yıla devir',
      text: 'Karnenin aileye nasıl açıklanacağı ve öğrencilerin ilgilerine uygun yaz etkinlikleri görüşüldü. Sağlık ve rehberlik bilgilerinin yalnızca ilgili öğretmenlere aktarılması gerektiği hatırlatıldı.',
      decision:
        'Şube dosyası güncellenerek kişisel verilerin gizliliğine uygun biçimde okul yönetimine teslim edilecektir.',
    },
    en: {
      title: 'Informing families and handing over',
      text: 'How to explain the report card to families, and summer activities that suit the students’ interests, were discussed. Health and guidance information is to be passed only to the teachers concerned.',
      decision:
        'The class file will be brought up to date and handed to the school management with due care for personal data.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Kurul başkanı şubeye emek veren öğretmenlere teşekkür etti. Kararlar okundu ve toplantı iyi tatil dilekleriyle kapatıldı.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'The chair thanked the teachers for their work with the class. The decisions were read, and the meeting closed with wishes for a good holiday.',
    },
  },
});
