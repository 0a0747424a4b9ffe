import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { takingTurns } from './turns';

test('work waits only for its own lane, in order, and a failure frees its place', async () => {
  const [inTurn, started] = [takingTurns(1), []];
  let fail;
  const first = inTurn(() => new Promise((_, reject) => (fail = reject)), 'hers');
  const waiting = ['second', 'third'].map((name) => inTurn(async () => started.push(name), 'hers'));
  await inTurn(async () => started.push('other'), 'his');
  await settle();
  expect(started).toEqual(['other']);

  fail(new Error('Refused'));
  await expect(first).rejects.toThrow('Refused');
  await Promise.all(waiting);
  expect(started).toEqual(['other', 'second', 'third']);
});
