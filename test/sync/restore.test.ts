import { databaseUrl, dropDatabase } from '@divit/dev/server/postgres';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_MONDAY } from '../support/defaults';
import { classWith, create, put, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { startTestServer } from '../support/server';

async function copyDatabase(from, to) {
  await dropDatabase(to);
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  await client.query(`create database ${to} template ${from}`).finally(() => client.end());
}

test('after the database is restored, a phone keeps what it holds and offers to send it back', async () => {
  const server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } });
  const [{ live }] = await server.query('select current_database() as live');
  const backup = `${live}_backup`;
  const [
    teacher,
    {
      classId,
      studentIds: [studentId],
      edits,
    },
  ] = [await server.teacher(), classWith(['Ali Kurgu'])];
  await teacher.save(edits);
  await server.restart(() => copyDatabase(live, backup));

  const phone = await headlessPhone(server, teacher.token);
  onTestFinished(() => Promise.all([phone.stop(), server.stop(), dropDatabase(backup)]));
  const item = create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Kesirler' });
  await phone.save([item, update('students', { id: studentId, notes: 'Yedekten sonra' })]);
  await phone.sync();
  phone.network = 'down';
  await phone.save(put('marks', { homeworkId: item.data.id, studentId, status: 'done' }));

  await server.restart(() => copyDatabase(backup, live));
  // Her other device moves the restored account on before this phone is back.
  await teacher.save([create('students', { classId, number: 99, fullName: 'Su Örnek' })]);
  phone.network = 'up';
  await phone.restart();
  await phone.sync();
  expect(phone.desk.courier.setback.get().changes).toHaveLength(2);
  expect(phone.records.all('homework-items')).toHaveLength(1);

  await phone.desk.courier.resolveSetback('sendBack');
  expect(await teacher.get('/students')).toMatchObject([
    { notes: 'Yedekten sonra' },
    { fullName: 'Su Örnek' },
  ]);
  expect(await teacher.get('/marks')).toMatchObject([{ status: 'done' }]);
  expect(phone.records.all('students')).toHaveLength(2);
  expect(phone.desk.ledger.notSaved.items.get()).toEqual([]);
});
