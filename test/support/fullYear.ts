import { randomUUID } from 'node:crypto';
import { seededRandom } from '@divit/dev/sample/random';
import { shiftDay } from '@divit/domain/dates/days';
import { countFrom } from '@divit/domain/lists';
import { create, put } from './edits';

const FIRST_MONDAY = '2025-09-08';
const STATUSES = ['done', 'done', 'done', 'done', 'partial', 'missing'];
const week = (number) => shiftDay(FIRST_MONDAY, 7 * number);

function classYear(index, size, random) {
  const grade = 5 + (index % 4);
  const name = `${grade}/${String.fromCharCode(65 + (Math.floor(index / 4) % 26))}`;
  const made = create('classes', { name, grade, subject: 'Matematik', academicYear: '2025-2026' });
  const classId = made.data.id;

  const students = countFrom(1, size).map((seat) =>
    create('students', {
      classId,
      number: index * size + seat,
      fullName: random.fullName(),
      parentName: random.fullName(),
      parentPhone: `0500000${random.between(1000, 9999)}`,
    }),
  );
  const forEachStudent = (edit) => students.flatMap(({ data }) => edit(data.id));

  const homework = countFrom(0, 99).flatMap((position) => {
    const title = `Alıştırma, sayfa ${random.between(10, 250)}`;
    const item = create('homework-items', {
      classId,
      weekStart: week(Math.floor(position * 0.41)),
      title,
      position,
    });
    const mark = (studentId) =>
      put('marks', { homeworkId: item.data.id, studentId, status: random.pick(STATUSES) });
    return [item, ...forEachStudent(mark)];
  });

  const assessments = ['performance', 'exam', 'project', 'exam', 'performance', 'exam'].flatMap(
    (kind, at) => {
      const criteriaSnapshot = countFrom(1, 10).map((n) => ({
        id: randomUUID(),
        label: `Ölçüt ${n}`,
        maxScore: 10,
        ...(kind === 'exam' && { outcome: `Kazanım ${Math.ceil(n / 2)}` }),
      }));
      const task = create('assessments', {
        classId,
        kind,
        criteriaSnapshot,
        title: `Çalışma ${at + 1}`,
        date: week(4 + at * 4),
      });
      const values = () =>
        Object.fromEntries(criteriaSnapshot.map(({ id }) => [id, random.between(2, 10)]));
      return [
        task,
        ...forEachStudent((studentId) =>
          put('scores', { assessmentId: task.data.id, studentId, values: values() }),
        ),
      ];
    },
  );

  const ofStudents = forEachStudent((studentId) => [
    ...[3, 22].map((at) =>
      create('measurements', {
        studentId,
        date: week(at),
        heightCm: random.between(135, 170),
        weightKg: random.between(60, 130) / 2,
      }),
    ),
    ...countFrom(0, 7).map((at) =>
      put('participation', { studentId, date: week(at * 3 + random.between(0, 2)), plus: 1 }),
    ),
  ]);
  const interviews = students.slice(0, 6).map(({ data }) =>
    create('interviews', {
      studentId: data.id,
      date: week(10),
      parentName: data.parentName,
      topic: 'Ödev düzeni',
      notes: 'Haftalık çalışma saatleri birlikte belirlendi.',
    }),
  );
  const lessons =
    index < 12
      ? countFrom(index * 3, index * 3 + 2).map((slot) =>
          put('lessons', {
            academicYear: '2025-2026',
            day: 1 + (slot % 5),
            period: 1 + Math.floor(slot / 5),
            classId,
          }),
        )
      : [];
  return [made, ...students, ...homework, ...assessments, ...ofStudents, ...interviews, ...lessons];
}

/** The edits of a whole 2025-2026. As it comes: 12 classes of 36, with 43,200 homework marks. */
export function fullYear({ classes = 12, students = 36, seed = 1 } = {}) {
  const random = seededRandom(seed);
  return countFrom(0, classes - 1).flatMap((index) => classYear(index, students, random));
}
