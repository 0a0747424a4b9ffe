import { mondayOf, shiftDay } from '@divit/domain/dates/days';
import { rosterOf } from '@divit/domain/records/kinds/students';
import type { Edit } from '@divit/domain/sync/protocol';
import type { Sampler } from './sampler';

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

export const samplePupilRecords: Sampler = ({ today, records, random, newId }) =>
  records.all('classes').flatMap(({ id: classId, grade }) => {
    const roster = rosterOf(records, classId);
    const measurements = roster.flatMap(({ id: studentId }) => {
      const [height, bmi] = [
        110 + grade * 6 + random.between(-8, 8),
        random.between(155, 215) / 10,
      ];
      return MEASURED_DAYS_AGO.map((daysAgo, round): Edit => {
        const heightCm = height + round;
        const weightKg = Math.round(2 * bmi * (heightCm / 100) ** 2 + random.between(0, 2)) / 2;
        const date = mondayOf(shiftDay(today, -daysAgo));
        return {
          kind: 'measurements',
          op: 'create',
          data: { id: newId(), studentId, date, heightCm, weightKg },
        };
      });
    });
    const interviews = INTERVIEWS.map((interview, at): Edit => {
      const { id: studentId, parentName, parentRelation } = random.pick(roster);
      const date = mondayOf(shiftDay(today, -14 - at * 21));
      const data = {
        ...interview,
        id: newId(),
        studentId,
        parentName,
        parentRelation,
        date,
        followUpDate: shiftDay(date, 28),
      };
      return { kind: 'interviews', op: 'create', data };
    });
    return [...measurements, ...interviews];
  });
