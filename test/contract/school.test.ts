import { randomUUID } from 'node:crypto';
import { CONTENT_KINDS } from '@divit/domain/content/sharedContent';
import { localize } from '@divit/domain/i18n/language';
import { countFrom } from '@divit/domain/lists';
import { expect, test } from 'vitest';
import { TEST_MONDAY, TEST_TODAY } from '../support/defaults';
import { MINUTES_REQUEST, settledRequest } from '../support/requests';
import { onBothServers } from './bothServers';

const title = { tr: 'Kar tatili', en: 'Snow day' };
const NEXT_YEAR = {
  firstTermStart: '2027-09-13',
  firstTermEnd: '2028-01-21',
  secondTermStart: '2028-02-07',
  secondTermEnd: '2028-06-23',
};

onBothServers('the calendar, duty lists and the checklist', (server) => {
  test('her calendar is the official one in her language, with her own entries and no one else’s', async () => {
    const [teacher, other] = [await server.teacher({ language: 'en' }), await server.teacher()];
    const { id } = await teacher.post('/calendar-entries', { title: 'Gezi', date: TEST_TODAY });

    const calendar = await teacher.get('/calendar');
    expect(calendar.filter(({ ownerId }) => ownerId)).toMatchObject([
      { id, ownerId: teacher.id, kind: 'personal' },
    ]);
    expect(calendar[0]).toMatchObject({
      ownerId: null,
      title: 'First term',
      date: '2025-09-08',
      endDate: '2026-01-16',
    });
    const theirs = await other.get('/calendar?academicYear=2026-2027');
    expect(theirs[0]).toMatchObject({ title: '1. Dönem', date: '2026-09-14' });
    expect((await other.get('/calendar')).some((entry) => entry.id === id)).toBe(false);
  });

  test('a duty list needs only its week and entries, and a bad one is refused by field', async () => {
    const teacher = await server.teacher();
    const entry = { day: 1, location: 'Bahçe', teacher: 'Ali Kurgu' };
    const list = { weekStart: TEST_MONDAY, entries: [entry] };
    const { id } = await teacher.post('/duty-lists', list);

    for (const [field, patch] of [
      ['weekStart', { weekStart: TEST_TODAY }],
      ['entries.0.day', { entries: [{ ...entry, day: 6 }] }],
      [
        'locations',
        { entries: countFrom(0, 100).map((n) => ({ ...entry, location: `Yer ${n}` })) },
      ],
    ]) {
      const { status, error } = await teacher.call('PATCH', `/duty-lists/${id}`, patch);
      expect([status, Object.keys(error.fields)]).toEqual([400, [field]]);
    }
    expect(await teacher.get('/duty-lists')).toMatchObject([list]);
  });

  test('the checklist has 22 items in order, with her ticks of the year asked for', async () => {
    const teacher = await server.teacher();
    const items = await teacher.get('/inspection-items');
    expect(items.map(({ position }) => position)).toEqual(countFrom(1, 22));
    expect(items.filter(({ targetScreen }) => targetScreen)).toHaveLength(19);

    await teacher.put('/inspection-ticks', {
      academicYear: '2025-2026',
      itemId: items[0].id,
      done: true,
    });
    expect((await teacher.get('/inspection-items'))[0]).toMatchObject({
      label: 'Yıllık planlar',
      done: true,
    });
    expect((await teacher.get('/inspection-items?academicYear=2026-2027'))[0].done).toBe(false);
  });

  test.each(['tr', 'en'])(
    'the checklist knows which minutes and library plans were sent in %s',
    async (language) => {
      const teacher = await server.teacher({ language });
      const send = async (request) =>
        settledRequest(teacher, (await teacher.post('/requests', request)).id);
      async function sendCategory(category) {
        const fileIds = (await teacher.get(`/library-files?category=${category}`)).map(
          ({ id }) => id,
        );
        await send({ type: 'libraryFiles', params: { fileIds } });
      }

      await Promise.all([send(MINUTES_REQUEST), sendCategory('inspection')]);
      expect(await teacher.get('/inspection-sendings')).toEqual([
        { target: 'groupReport', about: 'first', day: TEST_TODAY },
      ]);
      await sendCategory('additionalPlan');
      const targets = (await teacher.get('/inspection-sendings')).map(({ target }) => target);
      expect(targets.sort()).toEqual(['clubPlan', 'groupReport', 'guidancePlan', 'individualPlan']);
    },
  );

  test.each([
    ['calendar', 'title', { kind: 'holiday', date: TEST_TODAY }],
    ['inspection-items', 'label', {}],
  ])(
    'what an administrator adds to, changes in and removes from %s reaches a teacher',
    async (kind, field, rest) => {
      const [admin, teacher] = [await server.admin(), await server.teacher()];
      const item = { ...rest, id: randomUUID(), [field]: title };
      const seen = async () =>
        (await teacher.get(`/${kind}`)).filter(({ id }) => id === item.id).map((one) => one[field]);

      await Promise.all([admin.post(`/admin/${kind}`, item), admin.post(`/admin/${kind}`, item)]);
      expect(await seen()).toEqual(['Kar tatili']);
      await admin.patch(`/admin/${kind}/${item.id}`, { [field]: { ...title, tr: 'Düzeltildi' } });
      expect(await seen()).toEqual(['Düzeltildi']);
      await admin.delete(`/admin/${kind}/${item.id}`);
      expect(await seen()).toEqual([]);
      expect((await admin.call('PATCH', `/admin/${kind}/${item.id}`, {})).status).toBe(404);
    },
  );

  test('what an administrator writes in one language stands in for the other', async () => {
    const admin = await server.admin();
    const [tr, en] = [
      { tr: 'Yalnız Türkçe', en: ' ' },
      { tr: '', en: 'English only' },
    ];
    const items = {
      calendar: { title: tr, kind: 'exam', date: TEST_TODAY },
      'inspection-items': { label: en },
      'criteria-sets': {
        kind: 'project',
        name: tr,
        criteria: [{ id: 'a', label: en, maxScore: 100 }],
      },
      templates: { key: 'subjectGroup.midTerm', title: tr, text: en, decision: { tr: '', en: '' } },
    };
    const id = randomUUID();
    for (const kind of CONTENT_KINDS) await admin.post(`/admin/${kind}`, { ...items[kind], id });

    for (const language of ['tr', 'en']) {
      const teacher = await server.teacher({ language });
      const content = localize((await teacher.sync([])).buckets.content, language);
      expect(CONTENT_KINDS.map((kind) => content[kind].at(-1))).toMatchObject([
        { title: tr.tr },
        { name: tr.tr, criteria: [{ label: en.en }] },
        { label: en.en },
        { title: tr.tr, text: en.en, decision: '' },
      ]);
    }
    for (const kind of CONTENT_KINDS) await admin.delete(`/admin/${kind}/${id}`);
  });

  test.each(CONTENT_KINDS)('a teacher gets 403 for changing shared %s', async (kind) => {
    const [admin, teacher] = [await server.admin(), await server.teacher()];
    const path = `/admin/${kind}`;
    const before = await admin.get(path);
    const one = `${path}/${before[0].id}`;
    for (const call of [
      ['GET', path],
      ['POST', path, { ...before[0], id: randomUUID() }],
      ['PATCH', one, {}],
      ['DELETE', one],
    ]) {
      expect((await teacher.call(...call)).status).toBe(403);
    }
    expect(await admin.get(path)).toEqual(before);
  });

  test.each([
    ['calendar', { title, kind: 'term', date: '2026-09-14', endDate: '2062-01-22' }, 'endDate'],
    ['calendar', { title, kind: 'term', date: '2026-02-30' }, 'date'],
    ['inspection-items', { label: { tr: ' ', en: '' } }, 'label.tr'],
    ['inspection-items', { label: { tr: '', en: 'x'.repeat(201) } }, 'label.en'],
    ['inspection-items', { label: title, targetScreen: 'nowhere' }, 'targetScreen'],
    ['calendar-years', { ...NEXT_YEAR, secondTermStart: '2028-01-10' }, 'secondTermStart'],
    ['calendar-years', { ...NEXT_YEAR, secondTermEnd: 'June' }, 'secondTermEnd'],
    ['calendar-years', { ...NEXT_YEAR, firstBreak: '2028-03-06' }, 'firstBreak'],
    ['calendar-years', { ...NEXT_YEAR, ramadan: '2027-03-09' }, 'ramadan'],
  ])('an administrator’s slip in %s is refused by field (%#)', async (kind, body, field) => {
    const { status, error } = await (await server.admin()).call('POST', `/admin/${kind}`, body);
    expect([status, Object.keys(error.fields)]).toEqual([400, [field]]);
  });

  test('four dates set up a further year with all its days and weeks, once', async () => {
    const [admin, teacher] = [await server.admin(), await server.teacher()];
    expect((await teacher.call('POST', '/admin/calendar-years', NEXT_YEAR)).status).toBe(403);
    await admin.post('/admin/calendar-years', NEXT_YEAR);
    expect((await admin.call('POST', '/admin/calendar-years', NEXT_YEAR)).error.code).toBe(
      'year_exists',
    );

    const year = await teacher.get('/calendar?academicYear=2027-2028');
    expect(year.filter(({ kind }) => kind === 'commemoration')).toHaveLength(30);
    expect(year.find((entry) => entry.title === 'Yarıyıl Tatili')).toMatchObject({
      date: '2028-01-24',
      endDate: '2028-02-04',
    });
    expect(year.find((entry) => entry.title === 'Anneler Günü').date).toBe('2028-05-14');
  });
});
