import { randomUUID } from 'node:crypto';
import { TEST_MONDAY, TEST_TODAY } from './defaults';
import { classWith, create, put } from './edits';

/** 7/A with one record of each kind that an inspector asks for, and 7/B with only a roster. */
export function filedYear() {
  const [full, bare] = [classWith(['Ali Kurgu']), classWith(['Ece Taslak'], { name: '7/B' })];
  const {
    classId,
    studentIds: [studentId],
  } = full;
  const date = TEST_TODAY;
  full.edits[1].data.parentPhone = '05000000001';

  const criterion = { id: randomUUID(), label: 'Doğruluk', maxScore: 100, outcome: 'Kesirler' };
  const assessment = (fields) =>
    create('assessments', { title: 'Çalışma', date, criteriaSnapshot: [criterion], ...fields });
  const scored = ['performance', 'project', 'exam'].flatMap((kind) => {
    const made = assessment({ classId, kind });
    return [
      made,
      put('scores', { assessmentId: made.data.id, studentId, values: { [criterion.id]: 85 } }),
    ];
  });

  const edits = [
    ...full.edits,
    ...bare.edits,
    ...scored,
    assessment({ classId: bare.classId, kind: 'performance' }),
    create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Alıştırma' }),
    create('measurements', { studentId, date, heightCm: 150, weightKg: 45.5 }),
    create('interviews', { studentId, date, topic: 'Aile içi durum' }),
    put('seating-plans', { classId, seats: [studentId] }),
    put('lessons', { academicYear: '2025-2026', day: 1, period: 1, classId }),
  ];
  return { edits, fullClassId: classId, bareClassId: bare.classId };
}
