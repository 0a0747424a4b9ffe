import { weekdayName } from '@divit/domain/dates/dayNames';
import { defineStrings } from '@divit/domain/i18n/strings';
import { countFrom } from '@divit/domain/lists';
import {
  anyClass,
  asFormTeacher,
  columnsOf,
  factsToFill,
  headed,
  heading,
  numberedList,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.studentDuty', {
  en: {
    title: 'Student Duty Rota',
    description: 'A month’s rota of class monitors, with their duties.',
    tags: 'duty|class|student',
    period: 'Month|Class President',
    columns: 'DATE|DAY|FIRST MONITOR|SECOND MONITOR',
    dutiesHeading: 'A MONITOR’S DUTIES',
    duties:
      'Gets the board and materials ready before the lesson.|Helps to air the room at breaks, under a teacher’s supervision.|Sets an example in keeping the room clean and tidy.|Tells the teacher on duty at once of any accident, damage or danger.|Turns off the lights at the end of the day and hands lost property to the teacher.',
  },
  tr: {
    title: 'Nöbetçi Öğrenci Çizelgesi',
    description: 'Bir aylık sınıf nöbeti çizelgesi ve nöbetçi öğrencinin görevleri.',
    tags: 'nöbet|sınıf|öğrenci',
    period: 'Ay|Sınıf Başkanı',
    columns: 'TARİH|GÜN|1. NÖBETÇİ ÖĞRENCİ|2. NÖBETÇİ ÖĞRENCİ',
    dutiesHeading: 'NÖBETÇİ ÖĞRENCİNİN GÖREVLERİ',
    duties:
      'Ders başlamadan önce tahtayı ve ders araçlarını hazırlar.|Teneffüslerde sınıfın havalandırılmasına öğretmen gözetiminde yardım eder.|Sınıfın temiz ve düzenli tutulması için arkadaşlarına örnek olur.|Kaza, hasar ve tehlikeli durumları hemen nöbetçi öğretmene bildirir.|Gün sonunda ışıkları kapatır, unutulan eşyaları öğretmene teslim eder.',
  },
});

export const studentDuty = starterForm(strings, (source, t) => {
  const week = countFrom(1, 5).map((day) => ['', weekdayName(day, source.language)]);
  return {
    orientation: 'portrait',
    ...headed(source, t('title'), anyClass(source)),
    blocks: [
      factsToFill(t('period'), 2),
      {
        ...tableToFill(
          columnsOf(t('columns'), [1, 1, 3, 3]),
          countFrom(1, 5).flatMap(() => week),
          16,
        ),
        dense: true,
      },
      heading(t('dutiesHeading')),
      numberedList(t('duties')),
    ],
    signatures: { signers: [asFormTeacher(source)] },
  };
});
