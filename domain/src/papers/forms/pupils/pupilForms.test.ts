import { expect, test } from 'vitest';
import { classWith, create } from '../../../../../test/support/edits';
import { fullYear } from '../../../../../test/support/fullYear';
import { paperSource } from '../../../../../test/support/paperSource';
import { paperPages } from '../../../../../test/support/paperText';
import { orderPaper } from '../../catalogue';

function build(name, edits, params = {}) {
  const order = orderPaper(name, { classId: edits[0].data.id, ...params });
  return order.form.build(paperSource({ edits }), order.params);
}

test('the height and weight table shows each term’s latest measurement, and nothing for the unmeasured', () => {
  const {
    studentIds: [studentId],
    edits,
  } = classWith(['Ali Kurgu', 'Ece Taslak']);
  const taken = [
    ['2025-12-01', 149],
    ['2025-10-01', 148],
    ['2026-02-02', 150],
  ].map(([date, heightCm]) => create('measurements', { studentId, date, heightCm, weightKg: 45 }));
  expect(build('heightWeight', [...edits, ...taken]).sheets[0].blocks[0].rows).toEqual([
    ['1', '11', 'Ali Kurgu', '01.12.2025', '149', '45', '20,3', '02.02.2026', '150', '45', '20,0'],
    ['2', '12', 'Ece Taslak', '', '', '', '', '', '', '', ''],
  ]);
});

test('two families never share an interview sheet, and a 3,000-character note is printed whole', async () => {
  const { studentIds, edits } = classWith(['Ali Kurgu', 'Ece Taslak']);
  const held = studentIds.map((studentId, at) =>
    create('interviews', {
      studentId,
      date: `2026-02-1${at}`,
      topic: 'Konu',
      notes: 'görüşüldü '.repeat(at * 300),
    }),
  );
  const [first, ...rest] = (await paperPages(build('interviewForm', [...edits, ...held]))).map(
    ({ text }) => text,
  );
  expect([
    first.includes('Ali Kurgu'),
    first.includes('Ece'),
    rest.join().includes('Ali Kurgu'),
  ]).toEqual([true, false, false]);
  expect(rest.join().match(/görüşüldü/g)).toHaveLength(300);
});

test('after a full year, each student’s summary is still one page', async () => {
  expect(
    await paperPages(build('studentSummary', fullYear({ classes: 1, students: 5 }))),
  ).toHaveLength(5);
});
