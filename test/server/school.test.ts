import { CONTENT_KINDS } from '@divit/domain/content/sharedContent';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { filedYear } from '../support/filedYear';
import { importOutcomes } from '../support/outcomes';
import { pdfPages } from '../support/paperText';
import { MINUTES_REQUEST, settledRequest } from '../support/requests';
import { startTestServer } from '../support/server';

const NAME_FIELDS = {
  calendar: 'title',
  'criteria-sets': 'name',
  'inspection-items': 'label',
  templates: 'title',
};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('the teacher’s file arrives as one PDF whose contents point at the right pages', async () => {
  const teacher = await server.teacher();
  await Promise.all([importOutcomes(server), teacher.save(filedYear().edits)]);
  await teacher.post('/requests', { type: 'teacherFile', params: {} });

  const { attachments } = await server.inbox.next(teacher.email);
  expect(attachments.map(({ contentType }) => contentType)).toEqual(['application/pdf']);
  const pages = await pdfPages(attachments[0].content);
  pages.forEach(({ text }, at) => expect(text).toContain(`Sayfa ${at + 1}/${pages.length}`));
  expect(pages[0].text).toMatch(
    /2025-2026.*ÖĞRETMEN DOSYASI.*Bilim Ortaokulu.*Işıl KURGU.*Matematik/,
  );

  for (const [entry, title, landscape] of [
    ['Yıllık Planı', 'ÜNİTELENDİRİLMİŞ YILLIK PLANI', true],
    ['2. Dönem Başı Zümre', '2. DÖNEM BAŞI ZÜMRE', false],
    ['7/B Öğrenci Listesi', '7/B SINIFI ÖĞRENCİ LİSTESİ', false],
    ['Proje Değerlendirme', 'PROJE DEĞERLENDİRME ÖLÇEĞİ', true],
    ['Haftalık Ders Programı', 'HAFTALIK DERS PROGRAMI', true],
  ]) {
    const [, number] = new RegExp(`${entry}\\D+(\\d+)`).exec(pages[1].text);
    const { text, width, height } = pages[number - 1];
    expect(text).toContain(title);
    expect(width > height).toBe(landscape);
  }
});

test('a file cannot be asked for with another teacher’s class', async () => {
  const [teacher, other] = [await server.teacher(), await server.teacher()];
  const { edits, fullClassId } = filedYear();
  await other.save(edits);
  const request = { type: 'teacherFile', params: { classIds: [fullClassId] } };
  expect((await teacher.call('POST', '/requests', request)).status).toBe(404);
});

test('minutes sent at 00:30 in Istanbul are dated that day, not the UTC one', async () => {
  server.clock.set('2026-03-05T00:30:00+03:00');
  const teacher = await server.teacher();
  await settledRequest(teacher, (await teacher.post('/requests', MINUTES_REQUEST)).id);
  expect(await teacher.get('/inspection-sendings')).toMatchObject([{ day: '2026-03-05' }]);
});

test('a restart neither overwrites an administrator’s edit nor brings back what she deleted', async () => {
  const admin = await server.admin();
  const everything = () => Promise.all(CONTENT_KINDS.map((kind) => admin.get(`/admin/${kind}`)));
  const expected = [];
  for (const kind of CONTENT_KINDS) {
    const [changed, deleted, ...others] = await admin.get(`/admin/${kind}`);
    const patch = { [NAME_FIELDS[kind]]: { tr: 'Düzeltildi', en: 'Corrected' } };
    await admin.patch(`/admin/${kind}/${changed.id}`, patch);
    await admin.delete(`/admin/${kind}/${deleted.id}`);
    expected.push([{ ...changed, ...patch }, ...others]);
  }

  await server.restart();
  expect(await everything()).toEqual(expected);
  expect(await server.query('select id from content_items')).toHaveLength(expected.flat().length);
});

test('a server from before the mid-term minutes gets their templates at its next start', async () => {
  await server.query(`with unknown as (delete from content_items where item->>'key' = 'subjectGroup.midTerm' returning id)
    delete from installed_starters where id in (table unknown)`);
  await server.restart();
  const templates = await (await server.admin()).get('/admin/templates');
  expect(templates.slice(-7).map(({ key }) => key)).toEqual(Array(7).fill('subjectGroup.midTerm'));
});
