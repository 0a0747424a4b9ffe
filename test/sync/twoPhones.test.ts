import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import { TEST_MONDAY } from '../support/defaults';
import { classWith, create, put, remove, update } from '../support/edits';
import { headlessPhone } from '../support/headlessPhone';
import { startTestServer } from '../support/server';

const KINDS = ['classes', 'students', 'homework-items', 'marks'];
const HALF_A_YEAR_MS = 181 * 24 * 60 * 60 * 1000;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const steps = fc.array(
  fc.record({
    phone: fc.nat(1),
    act: fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom('add', 'rename', 'note', 'mark', 'mark', 'delete') },
      { weight: 6, arbitrary: fc.constantFrom('up', 'losesAnswers', 'down') },
      { weight: 3, arbitrary: fc.constantFrom('restart', 'repeatBatch', 'expireTokens') },
    ),
    pick: fc.nat(50),
  }),
  { minLength: 25, maxLength: 45 },
);

/** What the server must hold if each change counts once, when it first arrives. */
function plainModel() {
  const model = { students: new Map(), marks: new Map(), arrived: new Set(), refused: new Set() };
  function apply({ kind, op, data }) {
    if (op === 'create') return model.students.set(data.id, { notes: '', ...data });
    if (op === 'delete') return [model.students.delete(data.id), model.marks.delete(data.id)];
    if (!model.students.has(data.id ?? data.studentId)) return false;
    if (kind === 'marks') return model.marks.set(data.studentId, data.status);
    return Object.assign(model.students.get(data.id), data);
  }
  model.receive = ({ launchId, changes }) => {
    for (const change of changes) {
      const id = `${launchId}.${change.seq}`;
      if (!model.arrived.has(id) && !apply(change)) model.refused.add(id);
      model.arrived.add(id);
    }
  };
  return model;
}

const comparable = (rows) =>
  Object.fromEntries(rows.map(({ ownerId, ...row }) => [row.id ?? row.studentId, row]));
const namesAndNotes = (rows) =>
  [...rows].map(({ fullName, notes }) => `${fullName}: ${notes}`).sort();

test('two phones end equal to the server, with every edit applied once or shown as not saved', async () => {
  const run = async (script) => {
    const teacher = await server.teacher();
    const { classId, edits } = classWith([], { academicYear: '2025-2026' });
    const item = create('homework-items', { classId, weekStart: TEST_MONDAY, title: 'Kesirler' });
    await teacher.save([...edits, item]);

    const [model, batches] = [plainModel(), []];
    let arrivals = Promise.resolve();
    // Calls take turns, so that the model sees them in the server's order.
    const watched = (send) => (call) =>
      (arrivals = arrivals.then(async () => {
        const reply = await send(call);
        if (reply.status === 200) model.receive(batches[batches.push(call.body) - 1]);
        return reply;
      }));
    const phones = [];
    while (phones.length < 2)
      phones.push(await headlessPhone(server, await teacher.anotherToken(), { watched }));
    const asTeacher = async () => callerAt(server.url, await teacher.anotherToken());

    let made = 0;
    for (const { phone: which, act, pick } of script) {
      const phone = phones[which];
      if (!phone.desk) await phone.restart(await teacher.anotherToken());
      const students = phone.records.under('students', classId);
      const id = students[pick % students.length]?.id;
      const edit = {
        add: create('students', { classId, number: pick + 1, fullName: randomUUID() }),
        rename: id && update('students', { id, fullName: randomUUID() }),
        note: id && update('students', { id, notes: randomUUID() }),
        mark:
          id &&
          put('marks', {
            homeworkId: item.data.id,
            studentId: id,
            status: ['done', 'partial', 'missing'][pick % 3],
          }),
        delete: id && remove('students', { id }),
      }[act];

      if (edit) await phone.save(edit).then(() => made++);
      if (['up', 'losesAnswers', 'down'].includes(act))
        await Object.assign(phone, { network: act }).sync();
      if (act === 'restart') await phone.restart();
      if (act === 'repeatBatch')
        await (await asTeacher()).post('/sync', batches[pick % batches.length]);
      if (act === 'expireTokens') server.clock.advance(HALF_A_YEAR_MS);
    }

    for (const phone of [...phones, ...phones]) {
      phone.network = 'up';
      await phone.restart(await teacher.anotherToken());
      await phone.sync();
    }
    phones.forEach((phone) => phone.stop());

    const reader = await asTeacher();
    for (const kind of KINDS) {
      const stored = comparable(await reader.get(`/${kind}`));
      for (const phone of phones) expect(comparable(phone.records.all(kind))).toEqual(stored);
    }
    expect(model.arrived.size).toBe(made);
    expect(namesAndNotes(await reader.get('/students'))).toEqual(
      namesAndNotes(model.students.values()),
    );
    expect(
      new Map((await reader.get('/marks')).map(({ studentId, status }) => [studentId, status])),
    ).toEqual(model.marks);
    expect(
      new Set(phones.flatMap(({ desk }) => desk.ledger.notSaved.items.get().map(({ id }) => id))),
    ).toEqual(model.refused);
  };
  await fc.assert(fc.asyncProperty(steps, run), {
    seed: 20_260_304,
    numRuns: 20,
    endOnFailure: true,
  });
});
