import { randomUUID } from 'node:crypto';
import { unpackBucket } from '@divit/domain/sync/buckets';
import { expect, test } from 'vitest';
import { TEST_MONDAY, TEST_TODAY } from '../support/defaults';
import { classWith, create, put, remove, update } from '../support/edits';
import { onBothServers } from './bothServers';

onBothServers('a teacher’s own records', (server) => {
  async function teacherWithHomework() {
    const teacher = await server.teacher();
    const {
      classId,
      studentIds: [studentId],
      edits,
    } = classWith(['Ali Kurgu', 'Ece Taslak']);
    const item = create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Kesirler' });
    const mark = { homeworkId: item.data.id, studentId, status: 'done' };
    const measurement = create('measurements', {
      studentId,
      date: TEST_TODAY,
      heightCm: 150,
      weightKg: 45.5,
    });
    await teacher.save([...edits, item, put('marks', mark), measurement]);
    return { teacher, classId, studentId, mark, edits };
  }

  test('a class takes the current year, and a double tap makes only one', async () => {
    const teacher = await server.teacher();
    const fields = { id: randomUUID(), name: '7/A', grade: 7, subject: 'Matematik' };
    await Promise.all([teacher.post('/classes', fields), teacher.post('/classes', fields)]);
    expect(await teacher.get('/classes')).toMatchObject([
      { ...fields, academicYear: '2025-2026', ownerId: teacher.id },
    ]);
  });

  test('an edit changes only the fields that it names', async () => {
    const { teacher, studentId } = await teacherWithHomework();
    await teacher.patch(`/students/${studentId}`, { parentPhone: '+90 (500) 000 00 01' });
    await teacher.patch(`/students/${studentId}`, { notes: 'Ön sıra' });
    expect(await teacher.get(`/students/${studentId}`)).toMatchObject({
      fullName: 'Ali Kurgu',
      parentPhone: '05000000001',
      notes: 'Ön sıra',
    });
  });

  test('a list for one class leaves the other classes out', async () => {
    const { teacher, classId, mark } = await teacherWithHomework();
    const other = classWith(['Can Örnek']);
    await teacher.save(other.edits);
    expect(await teacher.get(`/marks?classId=${classId}`)).toMatchObject([mark]);
    expect(await teacher.get(`/measurements?classId=${classId}`)).toMatchObject([
      { date: TEST_TODAY, weightKg: 45.5 },
    ]);
    expect(await teacher.get(`/marks?classId=${other.classId}`)).toEqual([]);
    expect(
      (await teacher.call('PUT', '/marks', { ...mark, studentId: other.studentIds[0] })).status,
    ).toBe(400);
  });

  test('two classes whose ids end alike share a bucket, and neither lists the other’s marks', async () => {
    const { teacher, classId, studentId, mark } = await teacherWithHomework();
    const id = randomUUID().slice(0, -8) + classId.slice(-8);
    await teacher.post('/classes', { id, name: '7/"B"\\', grade: 7, subject: 'Matematik' });
    expect(await teacher.get(`/marks?classId=${id}`)).toEqual([]);
    expect(await teacher.get(`/marks?studentId=${studentId}`)).toEqual([mark]);
    expect(await teacher.get('/classes')).toContainEqual(await teacher.get(`/classes/${id}`));
  });

  test('deleting a class takes all under it, and its buckets', async () => {
    const { teacher, classId } = await teacherWithHomework();
    await teacher.delete(`/classes/${classId}`);
    for (const kind of ['students', 'homework-items', 'marks', 'measurements']) {
      expect(await teacher.get(`/${kind}`)).toEqual([]);
    }
    expect(Object.keys((await teacher.sync([])).manifest).join()).not.toContain(classId.slice(-8));
  });

  test('another teacher’s class is as good as missing', async () => {
    const [{ classId, mark }, other] = [await teacherWithHomework(), await server.teacher()];
    const answers = await Promise.all([
      other.call('GET', `/students?classId=${classId}`),
      other.call('POST', '/students', { classId, number: 1, fullName: 'Can Örnek' }),
      other.call('PUT', '/marks', mark),
      other.call('DELETE', `/classes/${classId}`),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('a refused change spares the rest of its batch', async () => {
    const { teacher, classId } = await teacherWithHomework();
    const { verdicts } = await teacher.sync([
      create('students', { classId, number: 1, fullName: 'Bir' }),
      create('students', { classId, number: 2, fullName: 'İki', parentPhone: '12' }),
      { kind: 'constructor', op: 'create', data: null },
      create('students', { classId, number: 3, fullName: 'Üç\0\ud83d' }),
    ]);
    expect(verdicts.map(({ ok }) => ok)).toEqual([true, false, false, true]);
    expect(verdicts[1].error.fields).toEqual({
      parentPhone: 'A phone number has 10 or 11 digits.',
    });
    expect((await teacher.get('/students')).map(({ fullName }) => fullName).sort()).toEqual([
      'Ali Kurgu',
      'Bir',
      'Ece Taslak',
      'Üç',
    ]);
  });

  test('a batch sent again changes nothing, though a newer edit came between', async () => {
    const { teacher, mark } = await teacherWithHomework();
    const launch = { launchId: randomUUID() };
    await teacher.sync([put('marks', { ...mark, status: 'partial' })], launch);
    await teacher.put('/marks', { ...mark, status: 'missing' });
    const again = await teacher.sync([put('marks', { ...mark, status: 'partial' })], launch);
    expect(again.verdicts).toEqual([{ seq: 1, ok: true }]);
    expect(await teacher.get('/marks')).toMatchObject([{ status: 'missing' }]);
  });

  test('an edit never brings a deleted student back, and adding her anew brings no marks back', async () => {
    const { teacher, studentId: id, edits } = await teacherWithHomework();
    const { verdicts } = await teacher.sync([
      remove('students', { id }),
      update('students', { id, notes: 'Geç' }),
      edits[1],
    ]);
    expect(verdicts.map(({ error }) => error?.code)).toEqual([undefined, 'not_found', undefined]);
    expect(await teacher.get('/marks')).toEqual([]);
  });

  test('a deleted class takes its minutes, and an offline phone’s later edit does not bring them back', async () => {
    const { teacher, classId } = await teacherWithHomework();
    const minutes = (meetingType, circle) =>
      put('meeting-drafts', { meetingType, term: 'first', academicYear: '2025-2026', circle });
    const ofClass = [minutes('parents', classId), minutes('classBoard', classId)];
    const { manifest: known } = await teacher.sync([...ofClass, minutes('subjectGroup', 'Fizik')]);
    expect(await teacher.get('/meeting-drafts')).toHaveLength(3);

    await teacher.delete(`/classes/${classId}`);
    const { verdicts, manifest } = await teacher.sync(ofClass, { known });
    expect(verdicts.map(({ error }) => error.code)).toEqual(['not_found', 'not_found']);
    expect(manifest['account/parents2025']).not.toBe(known['account/parents2025']);
    expect(await teacher.get('/meeting-drafts')).toMatchObject([{ circle: 'Fizik' }]);
  });

  test('a sync sends only the buckets that differ', async () => {
    const { teacher, mark } = await teacherWithHomework();
    const { manifest: known } = await teacher.sync([]);
    expect((await teacher.sync([], { known })).buckets).toEqual({});

    const { buckets } = await teacher.sync([put('marks', { ...mark, status: 'missing' })], {
      known,
    });
    expect(Object.values(buckets).map(unpackBucket)).toEqual([
      [['marks', [{ ...mark, status: 'missing' }]]],
    ]);
  });

  test('her other device hears that something changed', async () => {
    const { teacher, mark } = await teacherWithHomework();
    const [socket, heard] = [await teacher.socket(), []];
    socket.onAny((event) => heard.push(event));
    await teacher.put('/marks', { ...mark, status: 'partial' });
    await expect.poll(() => heard).toContain('records:changed');
    socket.close();
  });
});
