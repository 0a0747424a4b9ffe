import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { importOutcomes, makeOutcomes, outcomesCsv } from '../support/outcomes';
import { onBothServers } from './bothServers';

onBothServers('outcomes', (server) => {
  let admin, teacher;
  beforeAll(async () => void ([admin, teacher] = [await server.admin(), await server.teacher()]));

  const read = (course) => teacher.get(`/outcomes?${new URLSearchParams(course)}`);
  const send = (step, outcomes) =>
    admin.upload(`/admin/outcomes/${step}`, 'k.csv', outcomesCsv(outcomes));

  test('a teacher reads a course in the file’s order, whatever the letter case', async () => {
    const given = await importOutcomes(server, 12, { subject: 'Fizik', grade: 9 });
    const listed = await read({ subject: 'FİZİK', grade: 9 });
    expect(listed).toEqual(given.map((one) => ({ ...one, id: expect.any(String) })));
    expect(await read({ subject: 'Fizik', grade: 10 })).toEqual([]);
    expect(await teacher.get('/outcomes/courses')).toContainEqual({
      subject: 'Fizik',
      grade: 9,
      outcomeCount: 12,
    });
    expect((await teacher.call('GET', '/outcomes?subject=Fizik&grade=')).status).toBe(400);
  });

  test('a preview tells what an import then changes, and outcomes that stay keep their ids', async () => {
    const [course, other] = [9, 10].map((grade) => ({ subject: 'Kimya', grade }));
    await importOutcomes(server, [...makeOutcomes(3, course), ...makeOutcomes(2, other)]);
    const before = await read(course);
    const next = [{ ...course, text: 'Yeni' }, before[0], { ...before[1], text: 'Düzeltildi' }];

    const { data: preview } = await send('preview', next);
    expect(preview.courses).toMatchObject([{ added: 1, changed: 1, removed: 1, unchanged: 1 }]);
    expect(await read(course)).toEqual(before);

    expect((await send('import', next)).data.courses).toEqual(preview.courses);
    expect(await read(course)).toMatchObject(next);
    expect(await read(other)).toHaveLength(2);
  });

  test('the same file sent three times at once leaves each outcome once', async () => {
    const course = { subject: 'Tarih', grade: 9 };
    const answers = await Promise.all([1, 2, 3].map(() => send('import', makeOutcomes(5, course))));
    expect(answers.map(({ data }) => data.courses[0].added).sort()).toEqual([0, 0, 5]);
    expect(await read(course)).toHaveLength(5);
  });

  test('one bad row keeps the whole file out, and is named', async () => {
    const course = { subject: 'Felsefe', grade: 11 };
    const rows = [...makeOutcomes(2, course), { ...course, week: 41, text: 'Geç' }];
    expect((await send('preview', rows)).data).toMatchObject({ courses: [], problemCount: 1 });
    expect(await send('import', rows)).toMatchObject({
      status: 400,
      error: { code: 'bad_rows', message: expect.stringContaining('Row 4') },
    });
    expect(await read(course)).toEqual([]);
  });

  test('what an administrator adds, edits and deletes reaches a teacher', async () => {
    const course = { subject: 'Müzik', grade: 6 };
    await importOutcomes(server, 2, course);
    const [first, last] = await read(course);
    const added = { id: randomUUID(), subject: 'MÜZİK', grade: 6, week: 5, text: 'Ritim tutar.' };
    await Promise.all([admin.post('/admin/outcomes', added), admin.post('/admin/outcomes', added)]);
    await admin.patch(`/admin/outcomes/${last.id}`, { text: 'Koroda söyler.' });
    expect(await read(course)).toMatchObject([
      first,
      { ...added, ...course },
      { ...last, text: 'Koroda söyler.' },
    ]);

    const backwards = await admin.call('PATCH', `/admin/outcomes/${added.id}`, { weekEnd: 2 });
    expect(Object.keys(backwards.error.fields)).toEqual(['weekEnd']);
    await admin.delete(`/admin/outcomes/${first.id}`);
    expect((await admin.call('PATCH', `/admin/outcomes/${first.id}`, {})).status).toBe(404);
    expect(await admin.delete('/admin/outcomes', course)).toMatchObject({ outcomeCount: 2 });
    expect(await teacher.get('/outcomes/courses')).not.toContainEqual(
      expect.objectContaining(course),
    );
  });

  test('a teacher’s own attempt at any of that gets 403', async () => {
    const course = { subject: 'Biyoloji', grade: 9 };
    await importOutcomes(server, 1, course);
    const before = await read(course);
    const file = outcomesCsv([{ ...course, text: 'Benim' }]);
    const answers = await Promise.all([
      teacher.call('POST', '/admin/outcomes', { ...course, text: 'Benim' }),
      teacher.call('PATCH', `/admin/outcomes/${before[0].id}`, { text: 'Benim' }),
      teacher.call('DELETE', `/admin/outcomes/${before[0].id}`),
      teacher.call('DELETE', '/admin/outcomes', course),
      teacher.upload('/admin/outcomes/preview', 'k.csv', file),
      teacher.upload('/admin/outcomes/import', 'k.csv', file),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(403));
    expect(await read(course)).toEqual(before);
  });

  test('her own file gives her a plan that nobody else can ask for', async () => {
    const course = { subject: 'Satranç', grade: 5 };
    const { data } = await teacher.upload(
      '/outcomes/preview',
      'k.csv',
      'Hafta;Kazanım\n2;Rok yapar.',
      course,
    );
    expect(data.outcomes).toMatchObject([{ week: 2, text: 'Rok yapar.' }]);
    await teacher.put('/own-outcomes', { ...course, outcomes: data.outcomes });

    const request = { type: 'annualPlan', params: course };
    expect(await teacher.post('/requests', request)).toMatchObject({ status: 'queued' });
    expect((await admin.call('POST', '/requests', request)).error).toMatchObject({
      code: 'no_outcomes',
      message: expect.stringContaining('Bring my own outcomes'),
    });
  });
});
