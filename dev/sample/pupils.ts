import { shiftDay } from '@divit/domain/dates/days';
import { schoolDayFrom } from '@divit/domain/dates/schoolWeeks';
import { distinct } from '@divit/domain/lists';
import { rosterOf } from '@divit/domain/records/kinds/students';
import type { Edit } from '@divit/domain/sync/protocol';
import type { Sampler } from './sampler';
import { schoolDayAgo } from './schoolDays';

const MEASURED_DAYS_AGO = [105, 56, 7];

const INTERVIEWS = [
  {
    mode: 'inPerson',
    topic: 'Ödevlerin düzenli yapılması',
    notes:
      'Son üç haftada ödevlerin yarım kaldığı paylaşıldı. Veli, öğrencinin antrenman günlerinde eve geç geldiğini söyledi.',
    actions:
      'Antrenman günlerinin ödevi hafta sonu tamamlanacak. Veli, ödev defterine cuma günleri bakacak.',
  },
  {
    mode: 'phone',
    topic: 'Sınav kaygısı',
    notes:
      'Derste doğru çözdüğü soruları sınavda boş bıraktığı görüldü. Veli, sınavdan önceki gece uyuyamadığını belirtti.',
    actions: 'Rehberlik servisinden randevu alınacak. Evde süre tutarak kısa denemeler çözülecek.',
  },
] as const;

export const samplePupilRecords: Sampler = (context) => {
  const { records, content, random, newId } = context;
  const measuredOn = distinct(MEASURED_DAYS_AGO.map((days) => schoolDayAgo(context, days)));
  return records.all('classes').flatMap(({ id: classId, grade }) => {
    const roster = rosterOf(records, classId);
    const measurements = roster.flatMap(({ id: studentId }) => {
      const [height, bmi] = [
        110 + grade * 6 + random.between(-8, 8),
        random.between(155, 215) / 10,
      ];
      return measuredOn.map((date, round): Edit => {
        const heightCm = height + round;
        const weightKg = Math.round(2 * bmi * (heightCm / 100) ** 2 + random.between(0, 2)) / 2;
        return {
          kind: 'measurements',
          op: 'create',
          data: { id: newId(), studentId, date, heightCm, weightKg },
        };
      });
    });
    const interviews = INTERVIEWS.map((interview, at): Edit => {
      const { id: studentId, parentName, parentRelation } = random.pick(roster);
      const date = schoolDayAgo(context, 16 + at * 20);
      const data = {
        ...interview,
        id: newId(),
        studentId,
        parentName,
        parentRelation,
        date,
        followUpDate: schoolDayFrom(content.calendar, shiftDay(date, 28)),
      };
      return { kind: 'interviews', op: 'create', data };
    });
    return [...measurements, ...interviews];
  });
};
