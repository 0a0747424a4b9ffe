import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { onBothServers } from './bothServers';

const ADMIN = '/admin/library-files';

onBothServers('the file library', (server) => {
  let admin, teacher;
  beforeAll(async () => void ([admin, teacher] = [await server.admin(), await server.teacher()]));

  const shelve = async (title, fields = {}, bytes = 'x') =>
    (await admin.upload(ADMIN, `${title}.pdf`, bytes, fields)).data;
  const search = (query) => teacher.get(`/library-files?${new URLSearchParams(query)}`);
  const titles = async (query) => (await search(query)).map(({ title }) => title);
  const send = (fileIds) =>
    teacher.call('POST', '/requests', { type: 'libraryFiles', params: { fileIds } });

  test('a category lists its files in the reader’s language', async () => {
    expect(await search({ category: 'additionalPlan' })).toHaveLength(7);
    const { data } = await teacher.call('GET', '/library-files?category=plan&q=telafi', undefined, {
      'accept-language': 'tr',
    });
    expect(data).toMatchObject([
      {
        title: 'Telafi Planı',
        category: 'plan',
        tags: expect.arrayContaining(['telafi']),
        fileUrl: expect.stringContaining(data[0].id),
      },
    ]);
    expect(await titles({ q: 'telafi' })).toEqual(['Make-up Plan']);
  });

  test('search ignores case and Turkish accents, and reads signs as text', async () => {
    await shelve('İZİN IŞIK ÖLÇME');
    for (const q of ['izin', 'ışık', 'ölçme', 'OLCME isik'])
      expect(await titles({ q })).toContain('İZİN IŞIK ÖLÇME');
    for (const q of ['%', '.*', "' or 1=1"]) expect(await titles({ q })).toEqual([]);
  });

  test('files come in Turkish order, fifty to a page', async () => {
    const inOrder = [
      'Can',
      'Çağla',
      'Irmak',
      'İpek',
      ...Array.from({ length: 48 }, (_, at) => `Zeynep ${at}`),
    ];
    await Promise.all(inOrder.toReversed().map((title) => shelve(title, { tags: 'sayfalama' })));
    const first = await teacher.call('GET', '/library-files?q=sayfalama');
    const second = await teacher.call(
      'GET',
      `/library-files?q=sayfalama&cursor=${first.nextCursor}`,
    );
    expect([first.data.length, second.nextCursor]).toEqual([50, null]);
    expect([...first.data, ...second.data].map(({ title }) => title)).toEqual(inOrder);
  });

  test('an upload sent twice is one file, which can be retitled, moved, tagged and removed', async () => {
    const id = randomUUID();
    await Promise.all([shelve('Yinelenen', { id }), shelve('Yinelenen', { id })]);
    expect(await titles({ q: 'yinelenen' })).toEqual(['Yinelenen']);

    await admin.patch(`${ADMIN}/${id}`, { title: 'Yeni Ad', category: 'meeting' });
    await admin.patch(`${ADMIN}/${id}`, { tags: ['özgün', 'özgün'] });
    await admin.patch(`${ADMIN}/${id}`, {});
    expect(await search({ q: 'ozgun' })).toMatchObject([
      { id, title: 'Yeni Ad', category: 'meeting', tags: ['özgün'] },
    ]);

    await admin.delete(`${ADMIN}/${id}`);
    expect(await search({ q: 'ozgun' })).toEqual([]);
    expect((await send([id])).status).toBe(404);
    expect((await admin.call('PATCH', `${ADMIN}/${id}`, { title: 'Geri' })).status).toBe(404);
  });

  test('a teacher cannot change the library', async () => {
    const [{ id }] = await search({});
    const answers = await Promise.all([
      teacher.call('GET', ADMIN),
      teacher.upload(ADMIN, 'a.pdf', 'x'),
      teacher.call('PATCH', `${ADMIN}/${id}`, { title: 'Benim' }),
      teacher.call('DELETE', `${ADMIN}/${id}`),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });

  test('an empty file, an unknown category and too many tags are refused by field', async () => {
    const answers = await Promise.all([
      admin.upload(ADMIN, 'a.pdf', ''),
      admin.upload(ADMIN, 'a.pdf', 'x', { category: 'other' }),
      admin.upload(ADMIN, 'a.pdf', 'x', { tags: [...'abcdefghijklm'].join() }),
    ]);
    expect(answers.map(({ error }) => Object.keys(error.fields))).toEqual([
      ['file'],
      ['category'],
      ['tags'],
    ]);
  });

  test('a selection too large for one mail is refused before it is queued', async () => {
    const bytes = Buffer.alloc(9 * 1024 * 1024);
    const files = [await shelve('Büyük 1', {}, bytes), await shelve('Büyük 2', {}, bytes)];
    expect(await send(files.map(({ id }) => id))).toMatchObject({
      status: 413,
      error: { message: expect.stringContaining('17 MB') },
    });
    expect(await teacher.get('/requests')).toEqual([]);
  });
});
