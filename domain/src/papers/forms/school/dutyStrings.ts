import { defineStrings } from '../../../i18n/strings';

export const dutyPaperStrings = defineStrings('dutyPaper', {
  en: {
    name: 'Teacher Duty List {{period}}',
    title: 'TEACHER DUTY LIST ({{period}})',
    date: 'DATE',
    day: 'DAY',
    shift: 'SHIFT',
    administrator: 'DUTY ADMINISTRATOR',
    vicePrincipal: 'Vice Principal',
    tasksHeading: 'DUTIES OF THE TEACHER ON DUTY',
    tasks: [
      'Takes up the post before the first lesson, at the hour set by the school, and leaves it only when the students have gone.',
      'Looks over the lighting, heating, cleanliness and safety of the area each morning, and reports any fault to the duty administrator.',
      'Stays with the students during breaks, and sees that they go to their classrooms when the bell rings.',
      'Reports any class that has no teacher, and arranges for it to be supervised.',
      'Directs visitors to the administration, and lets no student leave the school without permission.',
      'In an accident, a sudden illness or a fight, first makes the students safe and then informs the administration at once.',
      'Tells the administration beforehand when unable to keep the duty, and exchanges it only with permission.',
      'Writes the day’s events in the duty book, and signs it at the end of the day.',
    ].join('\n'),
  },
  tr: {
    name: '{{period}} Öğretmen Nöbet Çizelgesi',
    title: 'ÖĞRETMEN NÖBET ÇİZELGESİ ({{period}})',
    date: 'TARİH',
    day: 'GÜN',
    shift: 'DEVRE',
    administrator: 'NÖBETÇİ İDARECİ',
    vicePrincipal: 'Müdür Yardımcısı',
    tasksHeading: 'NÖBETÇİ ÖĞRETMENİN GÖREVLERİ',
    tasks: [
      'İlk dersten önce, okul yönetiminin belirlediği saatte nöbet yerinde bulunur; öğrenciler dağılmadan okuldan ayrılmaz.',
      'Nöbet yerinin aydınlatma, ısınma, temizlik ve güvenlik durumunu gözden geçirir; eksikleri nöbetçi idareciye bildirir.',
      'Teneffüslerde öğrencilerin yanında bulunur, zil çaldığında sınıflarına girmelerini sağlar.',
      'Öğretmeni gelmeyen sınıfları yönetime bildirir ve bu sınıfların gözetimsiz kalmaması için önlem alır.',
      'Ziyaretçileri yönetime yönlendirir; öğrencilerin izinsiz olarak okul dışına çıkmasını önler.',
      'Kaza, ani rahatsızlık ya da kavga durumunda önce öğrencilerin güvenliğini sağlar, ardından yönetime hemen haber verir.',
      'Nöbetine gelemeyecekse yönetimi önceden bilgilendirir; izin almadan nöbet değişikliği yapmaz.',
      'Gün içindeki olayları nöbet defterine yazar ve nöbetin sonunda defteri imzalar.',
    ].join('\n'),
  },
});
