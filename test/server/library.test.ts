import { randomBytes } from 'node:crypto';
import { purgeRemovedFiles } from '@divit/backend/services/libraryParcel.service';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { put } from '../support/edits';
import { docxText } from '../support/paperText';
import { MINUTES_REQUEST } from '../support/requests';
import { startTestServer } from '../support/server';
import { wordFile, wordParagraphs } from '../support/wordFile';

const FILES = '/admin/library-files';
const DAY_MS = 24 * 60 * 60 * 1000;

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.admin();
});
afterAll(() => server.stop());

const shelve = async (name, bytes) => (await admin.upload(FILES, name, bytes)).data;
const requestFor = (files) => ({
  type: 'libraryFiles',
  params: { fileIds: files.map(({ id }) => id) },
});

async function mailed(teacher, request) {
  await teacher.post('/requests', request);
  return (await server.inbox.next(teacher.email)).attachments;
}

test('ten starter forms arrive in one mail as Word files with her details', async () => {
  const teacher = await server.teacher();
  const attachments = await mailed(
    teacher,
    requestFor((await teacher.get('/library-files')).slice(0, 10)),
  );
  expect(new Set(attachments.map(({ filename }) => filename)).size).toBe(10);
  for (const { filename, content } of attachments) {
    expect(filename).toMatch(/\.docx$/);
    expect(docxText(content)).toMatch(/BİLİM ORTAOKULU.*Işıl KURGU/);
  }
});

test('an uploaded Word file is filled and keeps its long name; other files arrive byte for byte', async () => {
  const untouched = {
    'Afiş.pdf': randomBytes(5000),
    'Liste.txt': Buffer.from('bir\niki\r\n'),
    'Düz.docx': Buffer.from(wordFile({ document: [['Düz']] })),
  };
  const form = wordFile({ document: [['{{school', 'Name}} · {{academicYear}}']] });
  const files = [await shelve('2025-2026 Türkçe Zümre Öğretmenler Kurulu - Dönem Başı.docx', form)];
  for (const [name, bytes] of Object.entries(untouched)) files.push(await shelve(name, bytes));

  const [filled, ...others] = await mailed(await server.teacher(), requestFor(files));
  expect(filled.filename).toBe('2025-2026-Turkce-Zumre-Ogretmenler-Kurulu-Donem-Basi.docx');
  expect(wordParagraphs(filled.content)).toEqual(['Bilim Ortaokulu · 2025-2026']);
  expect(others.map(({ content }) => content)).toEqual(Object.values(untouched));
});

test('a file’s address gives it filled in for whoever is signed in, and nothing to a stranger', async () => {
  const teacher = await server.teacher({ schoolName: 'Deneme Lisesi' });
  const [{ fileUrl }] = await teacher.get('/library-files?q=telafi');
  const path = new URL(fileUrl).pathname.replace('/api', '');
  const { bytes, headers } = await teacher.call('GET', path);
  expect(docxText(bytes)).toContain('DENEME LİSESİ MÜDÜRLÜĞÜ');
  expect(decodeURIComponent(headers.get('content-disposition'))).toContain('Telafi Planı.docx');
  expect((await server.nobody.call('GET', path)).status).toBe(401);
});

test('an upload may be 10 MB and not a byte more', async () => {
  const limit = 10 * 1024 * 1024;
  expect((await admin.upload(FILES, 'Tam.pdf', Buffer.alloc(limit))).status).toBe(201);
  expect((await admin.upload(FILES, 'Fazla.pdf', Buffer.alloc(limit + 1))).status).toBe(413);
});

test('an unknown placeholder is refused by name, in an upload and in a template', async () => {
  const [{ id }] = await admin.get('/admin/templates');
  const answers = [
    await admin.upload(FILES, 'Form.docx', wordFile({ document: [['{{okul', 'Adı}}']] })),
    await admin.call('PATCH', `/admin/templates/${id}`, { text: { tr: '{{okulAdı}}', en: 'x' } }),
  ];
  for (const answer of answers)
    expect(answer).toMatchObject({
      status: 400,
      error: { message: expect.stringContaining('{{okulAdı}}') },
    });
});

test('an admin’s wording and the teacher’s draft both reach her mail, and she cannot edit the template', async () => {
  const teacher = await server.teacher();
  const { id } = (await admin.get('/admin/templates')).find(
    ({ key }) => key === 'subjectGroup.first',
  );
  const edit = { text: { tr: 'Toplantıyı {{principalName}} açtı.', en: 'Opened.' } };
  expect((await teacher.call('PATCH', `/admin/templates/${id}`, edit)).status).toBe(403);
  await teacher.save([
    put('meeting-drafts', { ...MINUTES_REQUEST.params, place: 'Z-Kütüphane', agenda: [{ id }] }),
  ]);
  await admin.patch(`/admin/templates/${id}`, edit);

  const word = (await mailed(teacher, MINUTES_REQUEST)).find(({ filename }) =>
    filename.endsWith('.docx'),
  );
  expect(docxText(word.content)).toMatch(/Z-Kütüphane.*Toplantıyı İlker Şablon açtı\./);
});

test('a file removed while its request waits is still sent, and is erased a month later', async () => {
  const teacher = await server.teacher();
  const file = await shelve('Geçici.pdf', 'içerik');
  await server.restart(async () => (server.environment.PROCESS_ROLE = 'api'));
  await teacher.post('/requests', requestFor([file]));
  await admin.delete(`${FILES}/${file.id}`);
  await purgeRemovedFiles(server.backend);
  await server.restart(async () => (server.environment.PROCESS_ROLE = 'all'));

  const { attachments } = await server.inbox.next(teacher.email);
  expect(attachments.map(({ content }) => String(content))).toEqual(['içerik']);
  await purgeRemovedFiles({
    ...server.backend,
    clock: () => new Date(server.clock().getTime() + 31 * DAY_MS),
  });
  expect(await server.query('select id from library_files where id = $1', [file.id])).toEqual([]);
});

test('an upgrade adds new starters, keeps an admin’s edits and revives nothing', async () => {
  const [retitled, removed, brandNew] = await admin.get(`${FILES}?category=inspection`);
  const [reworded, dropped] = (await admin.get('/admin/templates')).slice(-2);
  await admin.patch(`${FILES}/${retitled.id}`, { title: 'Bizim Başlık' });
  await admin.delete(`${FILES}/${removed.id}`);
  await admin.patch(`/admin/templates/${reworded.id}`, { title: { tr: 'Bizim', en: 'Ours' } });
  await admin.delete(`/admin/templates/${dropped.id}`);
  const lists = () => Promise.all([admin.get(FILES), admin.get('/admin/templates')]);
  const before = await lists();

  // As if the removed file had since been erased, and the other had first come with this version.
  await server.query('delete from library_files where id = any($1)', [[removed.id, brandNew.id]]);
  await server.query('delete from installed_starters where id = $1', [brandNew.id]);
  await server.restart();
  expect(await lists()).toEqual(before);
});
