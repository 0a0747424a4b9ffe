import { TEST_MONDAY } from '@divit/test/support/defaults';
import { create, put, update } from '@divit/test/support/edits';
import { paperSource } from '@divit/test/support/paperSource';
import { htmlText } from '@divit/test/support/paperText';
import { assessedClass } from '@divit/test/support/scoring';
import { expect, test } from 'vitest';
import { orderPaper } from '../papers/catalogue';
import { renderHtml } from '../papers/html/renderHtml';

const NUMBERS = [7012, 7031];

const work = assessedClass(['Ali Kurgu', 'Ali Kurgu'], { kind: 'exam' });
const { classId, studentIds } = work;
const interview = create('interviews', {
  studentId: studentIds[1],
  date: TEST_MONDAY,
  topic: 'Ödevler',
});
const source = paperSource({
  edits: [
    ...work.edits,
    ...studentIds.flatMap((id, at) => [
      update('students', { id, number: NUMBERS[at] }),
      work.score(at, { a: 30, b: 50 }),
    ]),
    create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Okuma' }),
    put('seating-plans', { classId, seats: studentIds }),
    interview,
  ],
});

function numbersOn(name) {
  const { form, params } = orderPaper(name, {
    ...work,
    weekStart: TEST_MONDAY,
    interviewId: interview.data.id,
  });
  const text = htmlText(renderHtml(form.build(source, params)));
  return NUMBERS.filter((number) => text.includes(number));
}

test.each([
  'classList',
  'parentPhones',
  'checklist',
  'homeworkSummary',
  'scoreSheet',
  'scoreForms',
  'examAnalysis',
  'heightWeight',
  'seatingPlan',
  'studentSummary',
])('two students of one name are told apart by number on the %s', (name) =>
  expect(numbersOn(name)).toEqual(NUMBERS),
);

test('an interview form says which of the two it is about', () => {
  expect(numbersOn('interviewForm')).toEqual([NUMBERS[1]]);
});
