import { expect, test } from 'vitest';
import { classWith, create } from '../../../test/support/edits';
import { paperSource } from '../../../test/support/paperSource';
import { addInterview } from './interviews';

test('the first parent met fills an empty roster line, and a later one does not replace her', () => {
  const { studentIds, edits } = classWith(['Ali Kurgu']);
  const { records, apply, today: date } = paperSource({ edits });
  for (const parentName of ['Derya Kurgu', 'Hakan Kurgu']) {
    const fields = { studentId: studentIds[0], date, topic: 'Ödev', parentName };
    addInterview(create('interviews', fields).data, records.all('students')).forEach(apply);
  }
  expect(records.all('students')).toMatchObject([{ parentName: 'Derya Kurgu' }]);
  expect(records.all('interviews')).toHaveLength(2);
});
