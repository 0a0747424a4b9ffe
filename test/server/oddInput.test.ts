import { apiRoutes } from '@divit/backend/routes/index';
import { FORM_NAMES } from '@divit/domain/papers/catalogue';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import { TEST_MONDAY } from '../support/defaults';
import { markedAccount } from '../support/markedAccount';
import { startTestServer } from '../support/server';
import { makeCall, routeSamples } from './routeSamples';

const SEED = Number(process.env.SEED || 7);
const TRIES = Number(process.env.TRIES || 12);
const DAY_MS = 24 * 60 * 60 * 1000;

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud83d',
    '%',
    '%ff',
    '_\\',
    "'; drop table users; --",
    '!:*&|(',
    '{{x}} $t(x)',
    '__proto__',
    'constructor',
    'İ'.repeat(3000),
    '0000-00-00',
    '2026-02-30',
    '2000-01-01',
    '2099-12-28',
    '2099-2100',
    '-1',
    '1e309',
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.string({ unit: 'binary' }),
  fc.json({ maxDepth: 1 }).map((json) => Buffer.from(json).toString('base64url')),
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(
    undefined,
    null,
    true,
    0,
    -1,
    1.5,
    2 ** 31,
    2 ** 53,
    1e308,
    [],
    [null],
    {},
    { toString: 1 },
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const placesIn = (value) => [
  [],
  ...Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) =>
    placesIn(inner).map((place) => [key, ...place]),
  ),
];

function replacedAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replacedAt(value[key], rest, replacement),
  });
}

/** A good value with one part of it, or all of it, made odd. */
const spoiled = (value) =>
  fc
    .tuple(fc.constantFrom(...placesIn(value)), oddValue)
    .map(([place, odd]) => replacedAt(value, place, odd));

const oddUpload = (good) =>
  fc
    .tuple(
      fc.constantFrom(
        '',
        'PK\x03\x04',
        '%PDF-1.4\n',
        '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1',
        '<table>',
        '"',
      ),
      fc.uint8Array({ maxLength: 600, size: 'max' }),
      fc.constantFrom('a.xlsx', 'a.XLS', 'a.pdf', 'a.csv', 'a.docx', '../..', 'a'),
      fc.option(oddText, { freq: 2 }),
    )
    .map(([start, bytes, name, text]) => {
      const form = new FormData();
      for (const [field, value] of good) form.set(field, text ?? value);
      form.set('file', new Blob([Buffer.from(start, 'latin1'), bytes]), name);
      return form;
    });

function oddCalls(route, good) {
  const { contract } = apiRoutes.find(
    ({ method, path }) => `${method.toUpperCase()} ${path}` === route,
  );
  const queryFields = Object.keys(contract.query?.shape ?? {});
  const ways = [
    good.ids.length > 0 && {
      weight: 1,
      arbitrary: fc
        .constantFrom('x', '%ff', '%00', '0'.repeat(500))
        .map((id) => ({ ids: [id, id] })),
    },
    queryFields.length > 0 && {
      weight: 5,
      arbitrary: fc
        .dictionary(fc.constantFrom(...queryFields), oddText, { minKeys: 1, maxKeys: 1 })
        .map((odd) => ({ query: { ...good.query, ...odd } })),
    },
    good.body && {
      weight: 9,
      arbitrary: (good.body instanceof FormData ? oddUpload : spoiled)(good.body).map((body) => ({
        body,
      })),
    },
  ].filter(Boolean);
  const numRuns = TRIES * (route === 'POST /sync' ? 5 : 1);
  const seed = SEED + [...route].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return ways.length > 0
    ? fc.sample(fc.oneof(...ways), { seed, numRuns }).map((odd) => ({ ...good, ...odd }))
    : [];
}

let server;
beforeAll(async () => void (server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } })));
afterAll(() => server.stop());

/** Faults that sync turns into a verdict show only here. */
const loggedFaults = () => server.logLines.splice(0).filter((line) => line.includes('"level":50'));

test('odd values in any route’s path, query, body or file never fail the server', async () => {
  const { samples, owner, admin } = await routeSamples(server);
  for (const { route, allowed, callFor } of samples) {
    const caller = callerAt(
      server.url,
      await (allowed === 'admins' ? admin : owner).anotherToken(),
    );
    for (const call of oddCalls(route, await callFor(caller))) {
      // A batch that was seen before would not be judged again.
      if (call.body?.launchId?.length === 36) call.body.launchId = crypto.randomUUID();
      const { status } = await makeCall(caller, route, call);
      expect
        .soft(
          { failed: status >= 500, log: loggedFaults() },
          `${route} ${fc.stringify(call).slice(0, 600)}`,
        )
        .toEqual({ failed: false, log: [] });
    }
    // Past the hourly and daily limits, which would otherwise answer first.
    server.clock.advance(DAY_MS);
  }
});

test('odd parameters for any paper never fail the server', async () => {
  const { owner, rows } = await markedAccount(server);
  const { subject, grade, id: classId } = rows.classes;
  const good = {
    classId,
    subject,
    grade,
    academicYear: '2025-2026',
    weekStart: TEST_MONDAY,
    week: 1,
    assessmentId: rows.assessments.id,
    studentId: rows.students.id,
    dutyListId: rows['duty-lists'].id,
  };
  for (const [at, form] of FORM_NAMES.entries()) {
    const ofForm =
      form === 'groupReport' ? { ...good, meetingType: 'parents', term: 'second' } : good;
    for (const params of [
      ofForm,
      ...fc.sample(spoiled(ofForm), { seed: SEED + at, numRuns: TRIES }),
    ]) {
      const { status } = await owner.call('POST', '/requests', {
        type: 'paper',
        params: { ...params, form },
      });
      expect
        .soft({ failed: status >= 500, log: loggedFaults() }, `${form} ${fc.stringify(params)}`)
        .toEqual({ failed: false, log: [] });
    }
    server.clock.advance(DAY_MS);
  }
});

test('a socket answers every odd message and stays open', async () => {
  const { owner, conversation } = await markedAccount(server);
  const socket = await owner.socket();
  const good = { conversationId: conversation.id, text: 'Merhaba', id: undefined };
  for (const payload of fc.sample(spoiled(good), { seed: SEED, numRuns: 40 })) {
    socket.emit('no such event', payload);
    const { status, error } = await socket.emitWithAck('message:send', payload);
    expect(status ?? error.code).toMatch(/^(sent|invalid|not_found)$/);
  }
  expect([socket.connected, loggedFaults()]).toEqual([true, []]);
  socket.close();
});
