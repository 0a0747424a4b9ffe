import { withName } from '@divit/domain/duty/posts';
import { setSeat } from '@divit/domain/seating/moves';
import { roomEdit, roomOf } from '@divit/domain/seating/room';
import { expect, onTestFinished, test } from 'vitest';
import { dutiesIn, dutyListOf } from '../support/duties';
import { classWith, put, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { startTestServer } from '../support/server';

test('seats, duties and pluses from two offline phones all arrive, once each', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const [teacher, week] = [await server.teacher(), dutyListOf([])];
  const { classId, studentIds, edits } = classWith(['Ali Kurgu', 'Ece Taslak']);
  const { id } = week.data;
  await teacher.save([...edits, week]);

  const phones = [];
  for (const [at, colleague] of ['Can', 'Nil'].entries()) {
    const phone = await headlessPhone(server, await teacher.anotherToken());
    onTestFinished(phone.stop);
    phones.push(Object.assign(phone, { network: 'down' }));
    const { records } = phone;
    const post = { weekday: at + 1, location: 'Bahçe' };
    await phone.save([
      roomEdit(records, classId, setSeat(roomOf(records, classId), at, studentIds[at])),
      update('duty-lists', {
        id,
        ...withName(records.need('duty-lists', id), post, '', colleague),
      }),
      put('participation', { studentId: studentIds[0], date: '2026-03-04', plus: 1 }),
    ]);
    await phone.restart();
  }
  for (const network of ['losesAnswers', 'up'])
    for (const phone of phones) await Object.assign(phone, { network }).sync();

  for (const { records } of phones) {
    expect(roomOf(records, classId).seats.slice(0, 2)).toEqual(studentIds);
    expect(records.all('participation')).toMatchObject([{ plus: 2 }]);
  }
  expect(dutiesIn(await teacher.get(`/duty-lists/${id}`))).toEqual([
    [1, 'Bahçe', 'Can'],
    [2, 'Bahçe', 'Nil'],
  ]);
});
