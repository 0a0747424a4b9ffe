import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { classWith, create, put, remove, update } from '../../../test/support/edits';
import { fullYear } from '../../../test/support/fullYear';
import { paperSource } from '../../../test/support/paperSource';
import { sumOf } from '../lists';
import { orderPaper } from '../papers/catalogue';
import { carriesInto, carryEdits } from './carryUp';
import { classContents } from './classContents';
import { classesByAge, yearToPrepare } from './classYears';
import { guessCourse } from './guessCourse';

test.each([
  ['7/A', { grade: 7, subject: 'Matematik' }],
  ['AMP 10-İ', { grade: 10, subject: 'Fizik' }],
  ['Hazırlık B', { grade: 0, subject: 'Matematik' }],
  ['Satranç 2026', { grade: undefined, subject: 'Matematik' }],
])('the grade and subject of %s are guessed from its name and her profile', (name, course) => {
  const taught = [
    { subject: 'Matematik', grade: 7 },
    { subject: 'Fizik', grade: 10 },
  ];
  expect(guessCourse(name, taught)).toEqual(course);
});

test('the dialog counts every record that deleting a class takes with it', () => {
  const { records, apply } = paperSource({ edits: fullYear({ classes: 2, students: 2 }) });
  const [{ id }] = records.all('classes');
  const counted = sumOf(classContents(records, id).map(({ count }) => count));
  expect(apply(remove('classes', { id }))).toHaveLength(counted + 1);
});

test('the coming year can be prepared from June', () => {
  const days = ['2026-05-31', '2026-06-01', '2026-08-31', '2026-09-01'];
  expect(days.map(yearToPrepare)).toEqual(['2025-2026', '2026-2027', '2026-2027', '2026-2027']);
});

test('on 2026-09-01 last year’s class prints with its own year, and a new class is 2026-2027', () => {
  const { classId, edits } = classWith(['Ali Kurgu', 'Can Taslak'], { academicYear: '2025-2026' });
  const source = paperSource({ edits, today: '2026-09-01' });
  const criteriaSetId = source.content['criteria-sets'][0].id;
  const task = create('assessments', {
    classId,
    criteriaSetId,
    title: 'Proje',
    date: '2026-03-02',
  });
  source.apply(task);

  for (const name of ['scoreSheet', 'classList', 'parentPhones']) {
    const { form, params } = orderPaper(name, { classId, assessmentId: task.data.id });
    expect(JSON.stringify(form.build(source, params))).toMatch(
      /2025-2026 EĞİTİM.*Ali Kurgu.*Can Taslak/,
    );
  }
  classWith([]).edits.forEach(source.apply);
  expect(classesByAge(source.records, source.today)).toMatchObject({
    archived: [{ id: classId }],
    current: [{ academicYear: '2026-2027' }],
  });
});

test('7/A becomes 8/A with its students and parents, without marks or those who left', () => {
  const {
    classId,
    studentIds: [ali, can],
    edits,
  } = classWith(['Ali Kurgu', 'Can Taslak']);
  const homework = create('homework-items', {
    classId,
    weekStart: '2026-03-02',
    title: 'Kesirler',
  });
  const { records, apply } = paperSource({
    edits: [
      ...edits,
      homework,
      put('marks', { homeworkId: homework.data.id, studentId: ali, status: 'done' }),
      update('students', { id: ali, parentPhone: '05000000001' }),
      update('students', { id: can, active: false }),
    ],
  });
  const lastYear = classContents(records, classId);
  const made = carryEdits(records, carriesInto(records, '2026-2027')[0], randomUUID);
  made.forEach(apply);

  const { id } = made[0].data;
  expect(records.get('classes', id)).toMatchObject({
    name: '8/A',
    grade: 8,
    academicYear: '2026-2027',
  });
  expect(records.under('students', id)).toMatchObject([{ number: 11, parentPhone: '05000000001' }]);
  expect(classContents(records, id)).toEqual([{ kind: 'students', count: 1 }]);
  expect(classContents(records, classId)).toEqual(lastYear);
  expect(carriesInto(records, '2026-2027')).toMatchObject([{ state: 'done' }]);
});

test.each([
  [{ name: '9-B', grade: 9 }, [{ to: { name: '10-B' }, state: 'ready' }]],
  [{ name: 'Hazırlık/A', grade: 0 }, [{ to: { name: '9/A', grade: 9 } }]],
  [
    { name: 'Yıldızlar', grade: 3, subject: 'Hayat Bilgisi' },
    [{ to: { name: 'Yıldızlar', subject: 'Sosyal Bilgiler' } }],
  ],
  [{ name: '8/A', grade: 8 }, [{ state: 'leaving' }]],
  [{ name: '12/A', grade: 12 }, []],
])('%j goes up as its school would have it', (fields, carries) => {
  expect(carriesInto(paperSource(classWith([], fields)).records, '2026-2027')).toMatchObject(
    carries,
  );
});
