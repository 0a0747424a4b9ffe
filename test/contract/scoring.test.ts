import { starterContent } from '@divit/backend/content/starterContent';
import { expect, test } from 'vitest';
import { TEST_TODAY } from '../support/defaults';
import { assessedClass, FORTY_SIXTY } from '../support/scoring';
import { onBothServers } from './bothServers';

const DEFAULT_SETS = starterContent()['criteria-sets'];
const [FORTY, SIXTY] = FORTY_SIXTY;
const EIGHTY_TWENTY = [
  { ...SIXTY, maxScore: 80 },
  { ...FORTY, label: 'Özen', maxScore: 20 },
];

test('a server starts with at least three default sets of each kind', () => {
  for (const kind of ['performance', 'project']) {
    expect(DEFAULT_SETS.filter((set) => set.kind === kind).length).toBeGreaterThanOrEqual(3);
  }
});

onBothServers('criteria and scores', (server) => {
  async function teacherWithWork(fields) {
    const [teacher, work] = [await server.teacher(), assessedClass(['Ali Kurgu'], fields)];
    await teacher.save(work.edits);
    const score = (values, mark) =>
      teacher.call('PUT', '/scores', { ...work.score(0, values, mark).data, total: 1 });
    const stored = () => teacher.get(`/scores?assessmentId=${work.assessmentId}`);
    return { ...work, teacher, score, stored };
  }

  test('scores merge by criterion, null clears one, and the server does the adding', async () => {
    const { score, stored } = await teacherWithWork();
    await score({ a: 30 });
    expect((await score({ b: 50 })).data).toMatchObject({ values: { a: 30, b: 50 }, total: 80 });
    expect((await score({}, 'absent')).data.total).toBeNull();
    expect((await score({ a: null })).data.total).toBe(50);
    expect((await score({ b: 0 })).data.total).toBe(0);
    await score({ b: null });
    expect(await stored()).toMatchObject([{ total: null }]);
  });

  test('a score that is too high, negative, not whole or for no criterion is not stored', async () => {
    const { score, stored } = await teacherWithWork();
    await score({ a: 30 });
    expect((await score({ a: 45, b: 1 })).error.fields).toEqual({
      'values.a': 'Enter a whole number from 0 to 40.',
    });
    for (const values of [{ a: -1 }, { a: 2.5 }, { a: '3' }, { c: 1 }, { constructor: 1 }]) {
      expect((await score(values)).status).toBe(400);
    }
    expect(await stored()).toMatchObject([{ total: 30 }]);
  });

  test('a set is saved only when its maxima add up to 100', async () => {
    const teacher = await server.teacher();
    const post = (...maxima) =>
      teacher.call('POST', '/criteria-sets', {
        kind: 'project',
        name: 'Afiş',
        criteria: maxima.map((maxScore) => ({ label: 'Özen', maxScore })),
      });
    expect((await post(40, 40)).error.message).toBe('The maximum scores must add up to 100.');
    expect((await post(0, 100)).status).toBe(400);
    expect((await post(40, 60)).data.criteria).toHaveLength(2);
  });

  test('changing and reordering a set leaves an old assessment at 35/40, 50/60 and 85', async () => {
    const { teacher, score, stored, setId, assessmentId } = await teacherWithWork();
    await score({ a: 35, b: 50 });
    await teacher.patch(`/criteria-sets/${setId}`, { criteria: EIGHTY_TWENTY });
    const direct = await teacher.call('PATCH', `/assessments/${assessmentId}`, {
      criteriaSnapshot: [{ ...FORTY, label: 'Özen' }, SIXTY],
    });
    expect(direct.status).toBe(400);
    expect(
      (await teacher.patch(`/assessments/${assessmentId}`, { title: 'Yeni' })).criteriaSnapshot,
    ).toEqual(FORTY_SIXTY);
    expect(await stored()).toMatchObject([{ values: { a: 35, b: 50 }, total: 85 }]);
  });

  test('a set in use can be renamed, and deleted only once its assessment is', async () => {
    const { teacher, setId, assessmentId } = await teacherWithWork();
    const path = `/criteria-sets/${setId}`;
    expect(await teacher.call('DELETE', path)).toMatchObject({
      status: 409,
      error: { code: 'in_use' },
    });
    expect((await teacher.patch(path, { name: 'Dosya' })).name).toBe('Dosya');
    await teacher.delete(`/assessments/${assessmentId}`);
    await teacher.delete(path);
    expect((await teacher.call('GET', path)).status).toBe(404);
  });

  test('an exam’s labels and outcomes can be corrected with its scores kept, but not its points', async () => {
    const { teacher, score, stored, assessmentId } = await teacherWithWork({ kind: 'exam' });
    const correct = (criteriaSnapshot) =>
      teacher.call('PATCH', `/assessments/${assessmentId}`, { criteriaSnapshot });
    await score({ a: 35, b: 50 });
    const corrected = [{ ...FORTY, label: '1a', outcome: 'Oran kurar.' }, SIXTY];
    expect((await correct(corrected)).data.criteriaSnapshot).toEqual(corrected);
    for (const unsafe of [
      EIGHTY_TWENTY,
      [FORTY, { ...SIXTY, id: 'c' }],
      [FORTY, { ...SIXTY, id: undefined }],
    ]) {
      expect((await correct(unsafe)).status).toBe(400);
    }
    expect(await stored()).toMatchObject([{ total: 85 }]);
  });

  test('a teacher can change a default set by no route', async () => {
    const teacher = await server.teacher();
    for (const folder of ['/criteria-sets', '/admin/criteria-sets']) {
      const path = `${folder}/${DEFAULT_SETS[0].id}`;
      expect((await teacher.call('PATCH', path, { name: 'Benim' })).status).toBe(403);
      expect((await teacher.call('DELETE', path)).status).toBe(403);
    }
  });

  test('an admin’s edit reaches a teacher’s next assessment, and spares her earlier one', async () => {
    const [{ teacher, classId }, admin] = [await teacherWithWork(), await server.admin()];
    const { id, criteria } = DEFAULT_SETS[1];
    const assess = () =>
      teacher.post('/assessments', { classId, criteriaSetId: id, title: 'Ödev', date: TEST_TODAY });
    const earlier = await assess();
    await admin.patch(`/admin/criteria-sets/${id}`, {
      criteria: [{ id: 'all', label: { tr: 'Emek', en: 'Effort' }, maxScore: 100 }],
    });
    expect((await assess()).criteriaSnapshot).toEqual([
      { id: 'all', label: 'Emek', maxScore: 100 },
    ]);

    await admin.delete(`/admin/criteria-sets/${id}`);
    const renamed = await teacher.patch(`/assessments/${earlier.id}`, { title: 'İlk ödev' });
    expect(renamed.criteriaSnapshot).toHaveLength(criteria.length);
  });
});
