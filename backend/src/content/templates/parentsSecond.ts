import { sampleAgenda } from './sampleAgenda';

export const parentsSecond = sampleAgenda('parents.second', {
  opening: {
    tr: {
      title: 'Açılış ve yoklama',
      text: '{{className}} sınıfının {{academicYear}} eğitim-öğretim yılı ikinci dönem veli toplantısı açıldı. İmza sirküsüyle yoklama alındı; ilk toplantıda alınan kararlar hatırlatıldı.',
    },
    en: {
      title: 'Opening and roll call',
      text: 'The second-term parents’ meeting of class {{className}} in the {{academicYear}} academic year was opened. Attendance was taken on the signature list, and the first meeting’s decisions were recalled.',
    },
  },
  results: {
    stage: 'secondary',
    tr: {
      title: 'Birinci dönem sonuçları ve ikinci dönem sınavları',
      text: 'Sınıfın birinci dönemdeki genel durumu, öğrenci adı verilmeden paylaşıldı ve ders öğretmenlerinin önerileri aktarıldı. İkinci dönem sınav haftaları, proje teslim tarihleri ve okulun destekleme çalışmaları hakkında bilgi verildi.\nDaha çok çalışılması gereken dersler: ..............................',
      decision:
        'Güçlük yaşanan derslerde veliler, ilk sınavlardan önce ders öğretmeniyle görüşecektir.',
    },
    en: {
      title: 'First-term results and second-term exams',
      text: 'The class’s first term was described without naming students, and subject teachers’ advice was passed on. Parents were told of this term’s exam weeks, project deadlines and the support that the school offers.\nSubjects that need more work: ..............................',
      decision:
        'Where a subject is proving hard, parents will meet its teacher before the first exams.',
    },
  },
  progress: {
    stage: 'primary',
    tr: {
      title: 'Birinci dönemdeki gelişim ve ikinci dönemin hedefleri',
      text: 'Sınıfın birinci dönemdeki gelişimi, öğrenci adı verilmeden paylaşıldı. İkinci dönemde ele alınacak beceriler ile bunların evde oyun, sohbet ve günlük işler yoluyla nasıl desteklenebileceği anlatıldı.\nEvde desteklenecek beceriler: ..............................',
      decision: 'Öğretmenin önerdiği pekiştirme etkinlikleri evde düzenli olarak uygulanacaktır.',
    },
    en: {
      title: 'First-term progress and second-term goals',
      text: 'The class’s progress in the first term was described without naming children. The skills of the second term were introduced, with ways to support them at home through play, talk and daily chores.\nSkills to support at home: ..............................',
      decision: 'The practice activities that the teacher suggests will be done regularly at home.',
    },
  },
  studyHabits: {
    tr: {
      title: 'Çalışma düzeni ve teknoloji kullanımı',
      text: 'Yarıyıl tatilinden sonra uyku ve çalışma düzeninin yeniden kurulması görüşüldü. Güvenli internet kullanımı, yaşa uygun oyun ve içerik seçimi ile ailece kitap okumanın yararı üzerinde duruldu.',
      decision:
        'Ekran süresi için her aile çocuğuyla birlikte kural belirleyecek; günlük okuma sürdürülecektir.',
    },
    en: {
      title: 'Study routine and use of technology',
      text: 'Restoring sleep and study routines after the mid-year break was discussed, with safe use of the internet, games and content that suit the child’s age, and reading as a family.',
      decision:
        'Each family will agree a screen-time rule with their child, and daily reading will continue.',
    },
  },
  attendance: {
    tr: {
      title: 'Devam durumu ve sağlık',
      text: 'Devamsızlığın yıl boyunca toplanarak izlendiği hatırlatıldı; bahar aylarında ve son haftalarda da derslerin sürdüğü belirtildi. Mevsim hastalıklarından korunma ile göz ve diş kontrollerinin önemi anlatıldı.',
      decision:
        'Devamsızlık bilgileri e-Okul’dan düzenli olarak izlenecek; öğrencilerin ders yılının son gününe kadar okula devamı sağlanacaktır.',
    },
    en: {
      title: 'Attendance and health',
      text: 'Parents were reminded that absences add up over the year, and that lessons go on through spring and the final weeks. Guarding against seasonal illness, and eye and dental checks, were discussed.',
      decision:
        'Parents will check absences in e-Okul regularly and see that students attend until the last day of the year.',
    },
  },
  friendships: {
    tr: {
      title: 'Arkadaşlık ilişkileri ve okul kurallarına uyum',
      text: 'Bu yaş grubunun gelişim özellikleri, arkadaş etkisi ve çocukla etkili iletişim ele alındı. İçe kapanma, okula gitmek istememe ya da ani davranış değişikliklerinin önemsenmesi istendi.',
      decision:
        'Çocuğunda belirgin bir davranış değişikliği gören veli, öğretmene ya da rehberlik servisine başvuracaktır.',
    },
    en: {
      title: 'Friendships and keeping school rules',
      text: 'The development of this age group, the influence of friends and talking well with one’s child were considered. Parents were asked to take withdrawal, reluctance to go to school or sudden changes of behaviour seriously.',
      decision:
        'A parent who sees a marked change in a child’s behaviour will contact the teacher or the guidance service.',
    },
  },
  activities: {
    tr: {
      title: 'İkinci dönem etkinlikleri ve okul-aile iş birliği',
      text: 'İkinci dönemde yapılması düşünülen tören, gezi ve sergiler tanıtıldı. Katılımın gönüllü olduğu belirtildi; velilerin meslek tanıtımı ve okuma etkinliklerine nasıl katkı sunabileceği görüşüldü.',
      decision:
        'Okul dışı etkinlikler için veli izin belgeleri, bildirilen tarihe kadar imzalanarak okula gönderilecektir.',
    },
    en: {
      title: 'Second-term activities and home–school cooperation',
      text: 'The ceremonies, trips and exhibitions planned for the term were introduced. Taking part is voluntary. Ways for parents to help with career talks and reading events were discussed.',
      decision:
        'Consent forms for activities outside school will be signed and returned by the date given.',
    },
  },
  closing: {
    tr: {
      title: 'Dilek, temenniler ve kapanış',
      text: 'Velilerin soruları yanıtlandı, önerileri not edildi. Bireysel görüşme isteyen velilere görüşme saatleri hatırlatılarak toplantı kapatıldı.',
    },
    en: {
      title: 'Wishes and closing',
      text: 'Parents’ questions were answered and their suggestions noted. Those who wanted a private talk were reminded of the meeting hours, and the meeting was closed.',
    },
  },
});
