import { defineStrings } from '../i18n/strings';

export const rosterStrings = defineStrings('rosterReading', {
  en: {
    no_number: 'Left out: there is no school number.',
    bad_number: 'Left out: a school number is a whole number of at most 8 digits, and not 0.',
    unclear_number: 'Left out: it is not clear which number is the school number.',
    no_name: 'Left out: there is no name.',
    long_name: 'Left out: the name is too long.',
    garbled: 'Left out: Turkish letters are garbled. Copy the list again, or save it as UTF-8.',
    repeated: 'Left out: this student is already in the list.',
    number_taken: 'Left out: another student above has the same number.',
    bad_phone: 'The phone was left out: it must have 10 digits, or 11 with a leading 0.',
    bad_parent: 'The parent’s name was left out: it is too long.',
    maybe_counter:
      'The numbers run 1, 2, 3 and may only count the rows. If so, write “School No” above the right column.',
    short_of_total: 'The list’s own total is higher than the number of students found in it.',
    more_problems: 'From this row on there are {{count}} more problems.',
    noStudents:
      'No students were found. Each student needs a line with a school number and a name, such as 12;Ali Kurgu.',
    tooMany:
      'A list may hold at most {{students}} students and {{classes}} classes. Split it and try again.',
    fileTooLarge:
      'The file is larger than {{limit}} MB. Save only your own classes’ pages or sheets, and try again.',
    pasteTooLong: 'This is more than {{limit}} characters. Import it as a file instead.',
    mother: 'Mother',
    father: 'Father',
  },
  tr: {
    no_number: 'Alınmadı: okul numarası yok.',
    bad_number: 'Alınmadı: okul numarası en çok 8 haneli, sıfırdan büyük bir tam sayı olmalı.',
    unclear_number: 'Alınmadı: hangi sayının okul numarası olduğu anlaşılmıyor.',
    no_name: 'Alınmadı: ad soyad yok.',
    long_name: 'Alınmadı: ad soyad çok uzun.',
    garbled:
      'Alınmadı: Türkçe harfler bozuk. Listeyi yeniden kopyalayın ya da UTF-8 olarak kaydedin.',
    repeated: 'Alınmadı: bu öğrenci listede zaten var.',
    number_taken: 'Alınmadı: yukarıda aynı numaralı başka bir öğrenci var.',
    bad_phone: 'Telefon alınmadı: 10 haneli ya da başında 0 ile 11 haneli olmalı.',
    bad_parent: 'Veli adı alınmadı: çok uzun.',
    maybe_counter:
      'Numaralar 1, 2, 3 diye gidiyor; sıra numarası olabilir. Öyleyse doğru sütunun üstüne “Okul No” yazın.',
    short_of_total: 'Listede yazan toplam, bulunan öğrenci sayısından fazla.',
    more_problems: 'Bu satırdan başlayarak {{count}} sorun daha var.',
    noStudents:
      'Öğrenci bulunamadı. Her öğrenci için okul numarası ve ad soyad içeren bir satır gerekir: 12;Ali Kurgu gibi.',
    tooMany:
      'Bir listede en fazla {{students}} öğrenci ve {{classes}} sınıf olabilir. Listeyi bölüp yeniden deneyin.',
    fileTooLarge:
      'Dosya {{limit}} MB’tan büyük. Yalnızca kendi sınıflarınızın sayfalarını kaydedip yeniden deneyin.',
    pasteTooLong: 'Metin {{limit}} karakterden uzun. Dosya olarak aktarın.',
    mother: 'Annesi',
    father: 'Babası',
  },
});
