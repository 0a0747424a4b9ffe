import { countFrom } from '@divit/domain/lists';
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { callerAt } from '../support/caller';
import { classWith, create, remove, update } from '../support/edits';
import { fullYear } from '../support/fullYear';
import { markedRecords } from '../support/markedAccount';
import { startTestServer } from '../support/server';
import { shelveMany } from '../support/shelveMany';
import { addPastActivity } from './pastActivity';
import { makeCall, routeSamples } from './routeSamples';

// The socket relay has a connection of its own, and speaks when it likes.
const RELAYED = /pg_notify|socket_io_attachments/;

let server;
beforeAll(async () => void (server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } })));
afterAll(() => server.stop());

async function queriesDuring(work) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await work();
  const made = query.mock.calls.filter(([sent]) => !RELAYED.test(sent.text ?? sent));
  query.mockRestore();
  return made.length;
}

async function queriesOfEachRoute({ samples, owner, admin }) {
  const counts = [];
  for (const { route, allowed, callFor } of samples) {
    const caller = callerAt(
      server.url,
      await (allowed === 'admins' ? admin : owner).anotherToken(),
    );
    const call = await callFor(caller);
    const count = await queriesDuring(async () => {
      const { error } = await makeCall(caller, route, call);
      // A school year can be set up only once.
      if (route !== 'POST /admin/calendar-years') expect(error, route).toBeUndefined();
    });
    counts.push({ route, count });
  }
  return counts;
}

/** One more record of every kind, under her class where it belongs under one. */
function moreUnder(classId, marker) {
  const [{ data: own }, ...edits] = markedRecords(marker);
  return JSON.parse(JSON.stringify(edits).replaceAll(own.id, classId));
}

test('no route’s number of queries grows with its rows', async () => {
  const few = await queriesOfEachRoute(await routeSamples(server));

  const world = await routeSamples(server);
  const names = countFrom(1, 20).map(String);
  await world.owner.save([
    ...fullYear({ classes: 3, students: 3 }),
    ...names.flatMap((name) => moreUnder(world.rows.classes.id, name)),
  ]);
  await addPastActivity(server, world, 60);
  await shelveMany(server, names);

  const many = await queriesOfEachRoute(world);
  expect(many.filter(({ count }, at) => count > few[at].count)).toEqual([]);
  expect(many.find(({ route }) => route === 'GET /students').count).toBe(2);
});

test('a sync of thousands of deletes, profile edits and requests takes no more queries than one of hundreds', async () => {
  async function queriesFor(size) {
    const teacher = await server.teacher();
    const { studentIds, edits } = classWith(countFrom(1, size).map(String));
    await teacher.save(edits);
    const changes = studentIds.flatMap((id, at) => [
      remove('students', { id }),
      update('me', { province: `İl ${at + 1}` }),
      create('requests', { type: 'annualPlan', params: { subject: 'Yok', grade: 7 } }),
      create('no such kind', {}),
    ]);
    const count = await queriesDuring(() => teacher.sync(changes));
    expect(await teacher.get('/students')).toEqual([]);
    expect(await teacher.get('/me')).toMatchObject({ province: `İl ${size}` });
    return count;
  }
  const few = await queriesFor(50);
  expect(await queriesFor(1000)).toBeLessThanOrEqual(few);
});
