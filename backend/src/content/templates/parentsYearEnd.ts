import { sampleAgenda } from './sampleAgenda';

export const parentsYearEnd = sampleAgenda('parents.yearEnd', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{className}} sınıfının {{academicYear}} eğitim-öğretim yılı sene sonu veli toplantısı açıldı. İmza sirküsüyle yoklama alındı ve gündem okundu.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The year-end parents’ meeting of class {{className}} in the {{academicYear}} academic year was opened. Attendance was taken on the signature list and the agenda was read.',
    },
  },
  results: {
    stage: 'secondary',
    tr: {
      title: 'Yılın başarı ve devam yönünden değerlendirilmesi',
      text: 'Sınıfın yıl içindeki genel başarı ve devam durumu, öğrenci adı verilmeden paylaşıldı. Yıl sonu puanının nasıl hesaplandığı, sınıf geçme koşulları ve sonuçların nereden öğrenileceği açıklandı.\nSınıfın genel durumu: ..............................',
      decision:
        'Puan ve devamsızlık bilgileri, karneler dağıtılmadan önce velilerce e-Okul’dan kontrol edilecek; tereddüt edilen hususlar okula iletilecektir.',
    },
    en: {
      title: 'The year’s results and attendance',
      text: 'The class’s results and attendance over the year were described without naming students. How the year-end score is worked out, the conditions for promotion and where to find the results were explained.\nThe class in general: ..............................',
      decision:
        'Parents will check scores and absences in e-Okul before report cards, and bring any doubt to the school.',
    },
  },
  progress: {
    stage: 'primary',
    tr: {
      title: 'Öğrencilerin yıl içindeki gelişimi',
      text: 'Yıl boyunca ele alınan beceriler ve sınıfça yapılan çalışmalar özetlendi. Ürün dosyalarının çocukla birlikte incelenmesi, yıl başındaki ve sonundaki çalışmaların karşılaştırılarak çabasının takdir edilmesi önerildi.\nSınıfın genel durumu: ..............................',
      decision: 'Öğrenci ürün dosyaları ders yılının son haftasında velilere teslim edilecektir.',
    },
    en: {
      title: 'The children’s progress over the year',
      text: 'The year’s skills and class projects were summed up. Parents were advised to look through the portfolio with their child, compare early and late work, and praise the effort.\nThe class in general: ..............................',
      decision: 'Portfolios will be handed to parents in the last week of the school year.',
    },
  },
  reportCard: {
    tr: {
      title: 'Karneye yaklaşım',
      text: 'Karnenin çocuğun kişiliğini değil, bir dönemdeki öğrenme durumunu gösterdiği anlatıldı. Cezalandırma ve kıyaslamadan kaçınılması, güçlü yönlerin konuşulması ve eksikler için birlikte hedef belirlenmesi önerildi.',
      decision: 'Karne, evde çocukla birlikte ve yapıcı bir dille değerlendirilecektir.',
    },
    en: {
      title: 'Receiving the report card',
      text: 'A report card shows learning over a period, not a child’s character. Parents were advised to avoid punishment and comparison, to talk about strengths, and to set goals together for what is lacking.',
      decision: 'The report card will be talked over with the child at home, constructively.',
    },
  },
  summer: {
    tr: {
      title: 'Yaz tatilinin verimli ve güvenli geçirilmesi',
      text: 'Dinlenme, oyun, spor ve okumanın dengelendiği bir tatil düzeni görüşüldü. Halk kütüphaneleri ve yaz etkinlikleri tanıtıldı; güneşten korunma, su ve trafik güvenliği ile internet kullanımında yetişkin gözetimi hatırlatıldı.',
      decision:
        'Öğrencilere düzeylerine uygun bir okuma listesi verilecek; tatilde okuma alışkanlığı velilerce desteklenecektir.',
    },
    en: {
      title: 'A safe and rewarding summer',
      text: 'A holiday that balances rest, play, sport and reading was discussed. Public libraries and summer activities were introduced, with reminders on sun, water and road safety and on adult supervision online.',
      decision:
        'Students will be given a reading list at their level, and parents will encourage reading over the holiday.',
    },
  },
  nextYear: {
    tr: {
      title: 'Gelecek eğitim-öğretim yılına hazırlık',
      text: 'Bir üst sınıfta ya da öğrenim kademesinde öğrencileri bekleyen değişiklikler anlatıldı. Kayıt, nakil ve ders seçimi gibi işlemlerin okulun ve Bakanlığın duyurularından izlenmesi gerektiği belirtildi.',
      decision:
        'Ödünç alınan kitap ve araçlar tatilden önce iade edilecek; yaz aylarında okulun duyuruları izlenecektir.',
    },
    en: {
      title: 'Preparing for next year',
      text: 'The changes that await students in the next grade or school were described. Enrolment, transfer and subject choice should be followed through the announcements of the school and the Ministry.',
      decision:
        'Borrowed books and equipment will be returned before the holiday, and parents will follow the school’s announcements over the summer.',
    },
  },
  cooperation: {
    tr: {
      title: 'Okul-aile iş birliğinin değerlendirilmesi',
      text: 'Yıl içindeki toplantılar, bireysel görüşmeler ve duyuru yolları hakkında velilerin görüşleri soruldu.\nVelilerin gelecek yıl için önerileri: ..............................',
      decision: 'Velilerin önerileri yazılı olarak okul yönetimine iletilecektir.',
    },
    en: {
      title: 'Review of home–school cooperation',
      text: 'Parents were asked for their views on the year’s meetings, private interviews and announcements.\nParents’ suggestions for next year: ..............................',
      decision: 'The parents’ suggestions will be passed to the school management in writing.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Velilere ve sınıf veli temsilcisine yıl boyunca verdikleri destek için teşekkür edildi. Toplantı, sağlıklı bir tatil dileğiyle kapatıldı.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'The parents and their representative were thanked for their support over the year. The meeting closed with wishes for a healthy holiday.',
    },
  },
});
