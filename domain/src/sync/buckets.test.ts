import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { cellKey, keyOf } from '../records/catalogue';
import { RecordSet } from '../records/recordSet';
import { loadBucket, packBucket, recordsIn } from './buckets';

const homeworkId = fc.constantFrom('h1', 'h2', 'h3', 'h4');
const studentId = fc.constantFrom('s1', 's2', 's3');
const mark = fc.record(
  { homeworkId, studentId, status: fc.constantFrom('done', 'missing') },
  { noNullPrototype: true },
);
const keyOfMark = (row) => keyOf('marks', row);
const sorted = (rows) => rows.toSorted((a, b) => keyOfMark(a).localeCompare(keyOfMark(b)));

const step = fc.oneof(
  mark.map((row) => (records) => records.get('marks', keyOfMark(row))),
  mark.map((row) => (records) => records.write('marks', keyOfMark(row), row)),
  mark.map((row) => (records) => records.write('marks', keyOfMark(row), undefined)),
  homeworkId.map((id) => (records) => sorted(records.under('marks', id))),
  studentId.map((id) => (records) => sorted(records.pointingAt('marks', 'studentId', id))),
  fc.constant((records) => records.count('marks')),
);

test('marks that wait packed read and change exactly as unpacked ones do', () => {
  const shelved = fc.uniqueArray(fc.tuple(mark, fc.nat(2)), {
    selector: ([row]) => keyOfMark(row),
  });
  fc.assert(
    fc.property(shelved, fc.array(step), (marks, steps) => {
      const onShelf = (shelf) => marks.filter(([, at]) => at === shelf).map(([row]) => row);
      const waiting = recordsIn([0, 1, 2].map((shelf) => packBucket({ marks: onShelf(shelf) })));
      const unpacked = new RecordSet();
      unpacked.load('marks', [0, 1, 2].flatMap(onShelf));

      for (const take of steps) expect(take(waiting)).toEqual(take(unpacked));
      expect(sorted(waiting.all('marks'))).toEqual(sorted(unpacked.all('marks')));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('looking at this month’s homework leaves the other months packed', () => {
  const records = new RecordSet();
  const [march, april] = ['h1', 'h2'].map((id) => {
    const unpack = vi.fn(() => [{ homeworkId: id, studentId: 's1', status: 'done' }]);
    records.loadLater('marks', { count: 1, ids: [id, 's1'], unpack });
    return unpack;
  });
  expect(records.get('marks', cellKey('h2', 's1')).status).toBe('done');
  expect([march.mock.calls.length, april.mock.calls.length]).toEqual([0, 1]);
});

test.each([
  { homeworkId: ['h1'], studentId: ['s1', 's2'], status: ['done'] },
  { homeworkId: ['h1'], studentId: null, status: ['done'] },
  { homeworkId: ['h1'], status: ['done'] },
])('damaged marks are noticed at the start, not when she opens them: %j', (marks) => {
  expect(() => loadBucket(new RecordSet(), { marks })).toThrow();
});
