import { randomUUID } from 'node:crypto';
import { countFrom } from '@divit/domain/lists';
import { expect, test } from 'vitest';
import { TEST_MONDAY } from '../support/defaults';
import { classWith, create } from '../support/edits';
import { MINUTES_REQUEST, settledRequest } from '../support/requests';
import { onBothServers } from './bothServers';

onBothServers('Document requests', (server) => {
  async function teacherWithClass(fields = {}) {
    const teacher = await server.teacher();
    const { classId, edits } = classWith(['Ali Kurgu'], fields);
    await teacher.save(edits);
    return {
      teacher,
      classId,
      classList: { type: 'paper', params: { form: 'classList', classId } },
    };
  }

  test('a request goes from queued to sent, and its subject names school, principal and year', async () => {
    const teacher = await server.teacher();
    const made = await teacher.post('/requests', MINUTES_REQUEST);
    expect(made).toMatchObject({
      ...MINUTES_REQUEST,
      userId: teacher.id,
      toEmail: teacher.email,
      status: 'queued',
      error: null,
    });

    expect(await settledRequest(teacher, made.id)).toEqual({ ...made, status: 'sent' });
    const { subject } = await server.inbox.next(teacher.email);
    for (const fact of ['Bilim Ortaokulu', 'İlker Şablon', '2025-2026'])
      expect(subject).toContain(fact);
  });

  test('last year’s class is mailed under its own year', async () => {
    const { teacher, classList } = await teacherWithClass({ academicYear: '2024-2025' });
    await teacher.post('/requests', classList);
    expect((await server.inbox.next(teacher.email)).subject.match(/\d{4}-\d{4}/g)).toEqual([
      '2024-2025',
    ]);
  });

  test('nothing can be asked for until the principal’s name is set', async () => {
    const teacher = await server.teacher({ principalName: '' });
    expect(await teacher.call('POST', '/requests', MINUTES_REQUEST)).toMatchObject({
      status: 409,
      error: { code: 'profile_incomplete' },
    });
    expect(await teacher.get('/requests')).toEqual([]);
  });

  test('a double tap makes one request and counts once, by either road', async () => {
    const teacher = await server.teacher();
    const edit = create('requests', MINUTES_REQUEST);
    await Promise.all([
      teacher.post('/requests', edit.data),
      teacher.post('/requests', edit.data),
      teacher.save([edit]),
    ]);
    expect(await teacher.get('/requests')).toMatchObject([{ id: edit.data.id }]);
    expect(await teacher.get('/requests/allowance')).toEqual({ limit: 20, left: 19 });
  });

  test('another teacher can neither read a request nor ask for its class', async () => {
    const { teacher, classList } = await teacherWithClass();
    const { id } = await teacher.post('/requests', classList);
    const other = await server.teacher();
    expect((await other.call('GET', `/requests/${id}`)).status).toBe(404);
    expect((await other.call('POST', '/requests', { ...classList, id })).status).toBe(404);
    expect(await other.post('/requests', { ...MINUTES_REQUEST, id })).toMatchObject({
      type: 'groupReport',
      userId: other.id,
    });
  });

  test('a request that makes no sense is refused and costs nothing', async () => {
    const { teacher, classId } = await teacherWithClass();
    const statusOf = async (type, params) =>
      (await teacher.call('POST', '/requests', { type, params })).status;
    expect(await statusOf('poem', {})).toBe(400);
    expect(await statusOf('paper', { form: 'constructor' })).toBe(400);
    expect(await statusOf('checklist', { classId, weekStart: 'soon' })).toBe(400);
    expect(
      await statusOf('libraryFiles', { fileIds: countFrom(1, 11).map(() => randomUUID()) }),
    ).toBe(400);
    expect(await statusOf('checklist', { classId: randomUUID(), weekStart: TEST_MONDAY })).toBe(
      404,
    );
    expect((await teacher.get('/requests/allowance')).left).toBe(20);
  });

  test('of 60 requests at once, 20 are taken and the rest are told why not', async () => {
    const { teacher, classList } = await teacherWithClass();
    const answers = await Promise.all(
      countFrom(1, 60).map(() => teacher.call('POST', '/requests', classList)),
    );
    const refused = answers.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(40);
    expect(refused[0].error.message).toContain('all 20 e-mail requests');
    expect(await teacher.get('/requests')).toHaveLength(20);
    const { verdicts } = await teacher.sync([create('requests', classList)]);
    expect(verdicts).toMatchObject([{ ok: false, error: { code: 'daily_limit' } }]);
  });
});
