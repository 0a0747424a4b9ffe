import { dayOf } from '@divit/domain/dates/days';
import { orderPaper } from '@divit/domain/papers/catalogue';
import { expect, onTestFinished, test, vi } from 'vitest';
import { classWith, create } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { paperSource } from '../support/paperSource';
import { startTestServer } from '../support/server';

test('a measurement taken at 00:30 in Istanbul is of 2 March on the phone, on a server in UTC and in print', async () => {
  const server = await startTestServer({ now: '2026-03-02T00:30:00+03:00' });
  onTestFinished(server.stop);
  onTestFinished(() => void vi.unstubAllEnvs());
  const [teacher, { classId, studentIds, edits }] = [
    await server.teacher(),
    classWith(['Ali Kurgu']),
  ];
  await teacher.save(edits);
  const phone = await headlessPhone(server, await teacher.anotherToken());
  onTestFinished(phone.stop);

  vi.stubEnv('TZ', 'Europe/Istanbul');
  const taken = { studentId: studentIds[0], date: dayOf(server.clock()) };
  await Object.assign(phone, { network: 'down' }).save(
    create('measurements', { ...taken, heightCm: 150, weightKg: 45 }),
  );
  vi.stubEnv('TZ', 'UTC');
  await Object.assign(phone, { network: 'up' }).sync();

  expect(await teacher.get('/measurements')).toMatchObject([{ date: '2026-03-02' }]);
  expect(phone.records.all('measurements')).toMatchObject([{ date: '2026-03-02' }]);
  const { form, params } = orderPaper('heightWeight', { classId });
  const paper = form.build({ ...paperSource(), records: phone.records }, params);
  expect(JSON.stringify(paper)).toContain('02.03.2026');
});
