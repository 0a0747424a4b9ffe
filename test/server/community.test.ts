import { inTransaction } from '@divit/backend/db/database';
import { forgetMember, writingsOf } from '@divit/backend/services/membership.service';
import { countFrom } from '@divit/domain/lists';
import { MESSAGES_PER_MINUTE } from '@divit/domain/messages/reach';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { callerAt } from '../support/caller';
import {
  listenAs,
  pairOn,
  readAllPages,
  reportPath,
  startTopic,
  textsIn,
} from '../support/community';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('pages of topics and of search results skip and repeat nothing when times are equal', async () => {
  const reader = await server.teacher();
  // The oldest 120 hold a word that only the index can find, behind 2,100 newer ones.
  await server.query(`
    insert into forum_posts (id, category, title, body, words, created_at)
    select gen_random_uuid(), case when n <= 120 then 'plans' else 'parents' end, 'Başlık', 'Metin',
      case when n <= 120 then 'nadir' else 'yaygin' end::tsvector,
      case when n <= 120 then '2025-01-01' else '2025-02-01' end::timestamptz
    from generate_series(1, 2220) n`);

  const listed = await readAllPages(reader, '/forum/topics?category=plans');
  expect(listed.lengths).toEqual([50, 50, 20]);
  expect(new Set(listed.items.map(({ id }) => id)).size).toBe(120);
  expect(await readAllPages(reader, '/forum/topics?q=nadir')).toEqual(listed);
  expect(await reader.get('/forum/topics?q=yaygın')).toEqual(
    await reader.get('/forum/topics?category=parents'),
  );
  expect((await reader.call('GET', '/forum/topics?cursor=nonsense')).status).toBe(400);
});

test.each([
  ['a common', 2],
  ['a rare', 200],
])(
  'a search for %s word pages through topics and replies alike, each topic once',
  async (_, step) => {
    const [word, reader] = [`w${step}x`, await server.teacher()];
    await server.query(
      `with topics as (
      insert into forum_posts (id, category, title, body, words, created_at)
      select gen_random_uuid(), 'regulations', n, 'Metin', case when n % $2 = 0 then $1 else 'x' end::tsvector,
        '2024-01-01'::timestamptz - n * interval '1 minute'
      from generate_series(1, 60 * $2) n returning id, title::int as n, created_at)
    insert into forum_posts (id, topic_id, body, words, created_at)
    select gen_random_uuid(), id, $1, $1::tsvector, created_at from topics, generate_series(1, 2)
    where n % ($2 * 3 / 2) = 0`,
      [word, step],
    );
    const { items } = await readAllPages(reader, `/forum/topics?q=${word}`);
    expect(items.map(({ title }) => Number(title))).toEqual(
      countFrom(1, 60 * step).filter((n) => n % step === 0 || n % (step * 1.5) === 0),
    );
  },
);

test('a device’s fifth socket closes its oldest with the reason, and none of her other phone', async () => {
  const { ayse, conversation, hers } = await pairOn(server);
  const others = [await listenAs(callerAt(server.url, await ayse.anotherToken()))];
  while (others.length < 5) others.push(await listenAs(ayse));

  await expect.poll(() => hers.socket.connected).toBe(false);
  expect(hers.heard('connection:refused')).toMatchObject([
    { error: { code: 'too_many_sockets', message: expect.stringContaining('4 connections') } },
  ]);
  for (const { say } of others) expect((await say(conversation, 'Açık')).status).toBe('sent');
});

test('a socket hears only of the topic that it watches now', async () => {
  const { ayse, bora, his } = await pairOn(server);
  const topics = [await startTopic(ayse), await startTopic(bora)];
  for (const { id } of topics) await his.socket.emitWithAck('topic:watch', { topicId: id });
  for (const { id } of topics) await ayse.post(`/forum/topics/${id}/replies`, { body: 'Yanıt' });
  await expect.poll(() => his.heard('topic:changed')).toEqual([{ topicId: topics[1].id }]);
  expect(await his.socket.emitWithAck('topic:watch', 'nonsense')).toEqual({ topicId: null });
});

test('a socket survives any payload, and a message with no callback is still delivered', async () => {
  const { bora, conversation, hers } = await pairOn(server);
  const odd = [
    null,
    7,
    'text',
    [],
    {},
    Buffer.from('x'),
    { conversationId: conversation.id, text: { a: 1 } },
    { conversationId: 'x', text: 'a' },
  ];
  for (const payload of odd) {
    hers.socket.emit('message:send', payload, 'not a callback');
    expect((await hers.socket.emitWithAck('message:send', payload)).error.code).toBe('invalid');
  }
  expect((await hers.socket.emitWithAck('message:send')).error.code).toBe('invalid');
  hers.socket
    .emit('error', 'an event that Node treats specially')
    .emit('unknown')
    .emit('message:send');
  hers.socket.emit('message:send', { conversationId: conversation.id, text: 'Sessiz\0' });
  await hers.say(conversation, 'Sesli');
  expect(await textsIn(bora, conversation)).toEqual(['Sessiz', 'Sesli']);
});

test('a flood from two phones is cut off exactly at the limit, and each message gets its answer', async () => {
  const { ayse, bora, conversation, hers } = await pairOn(server);
  const phones = [hers, await listenAs(ayse)];
  const answers = await Promise.all(
    countFrom(1, 260).flatMap((n) => phones.map((phone) => phone.say(conversation, String(n)))),
  );
  const refused = answers.filter(({ error }) => error?.code === 'rate_limited');
  expect(refused).toHaveLength(answers.length - MESSAGES_PER_MINUTE);
  expect(await bora.get('/conversations/unread')).toEqual({ total: MESSAGES_PER_MINUTE });

  expect(await hers.say(conversation, '1', answers[0].message.id)).toEqual(answers[0]);
  server.clock.advance(60_000);
  expect((await hers.say(conversation, 'Bir dakika sonra')).status).toBe('sent');
});

test('signing out closes that session’s socket and leaves her other phone connected', async () => {
  const { ayse, conversation, hers } = await pairOn(server);
  const tablet = await listenAs(callerAt(server.url, await ayse.anotherToken()));
  await ayse.post('/auth/signout');
  await expect.poll(() => hers.socket.connected).toBe(false);
  await expect(ayse.socket()).rejects.toMatchObject({ data: { status: 401 } });
  expect((await tablet.say(conversation, 'Tabletten')).status).toBe('sent');
});

test('a socket whose session has ended unannounced can send nothing', async () => {
  const { ayse, bora, conversation, hers } = await pairOn(server);
  await server.query('delete from sessions where user_id = $1', [ayse.id]);
  expect(await hers.say(conversation, 'Merhaba')).toHaveProperty('error');
  await expect.poll(() => hers.socket.connected).toBe(false);
  expect(await textsIn(bora, conversation)).toEqual([]);
});

describe('a teacher who leaves', () => {
  async function writeEverywhere(marker) {
    const pair = await pairOn(server);
    const { ayse, bora, conversation, hers, his } = pair;
    const topic = await startTopic(ayse, { title: `Konu ${marker}`, body: marker });
    const hisTopic = await startTopic(bora);
    await ayse.post(`/forum/topics/${hisTopic.id}/replies`, { body: marker });
    await reportPath(ayse, `topics/${hisTopic.id}`, marker);
    const { message: hisMessage } = await his.say(conversation, 'Onun yazdığı');
    await hers.say(conversation, marker);
    await bora.put(`/me/blocked/${ayse.id}`);
    return { ...pair, topic, hisTopic, hisMessage };
  }

  const leave = ({ id }, eraseText) =>
    inTransaction(server.backend.db, async (tx) => {
      await forgetMember(tx, id, { eraseText });
      await tx.$client.query('delete from users where id = $1', [id]);
    });

  async function tablesHolding(marker) {
    const holding = [];
    for (const { tablename } of await server.query(
      "select tablename from pg_tables where schemaname = 'public'",
    )) {
      const rows = await server.query(`select from ${tablename} t where t::text ilike $1`, [
        `%${marker}%`,
      ]);
      if (rows.length > 0) holding.push(tablename);
    }
    return holding;
  }

  test('can take with her all that she wrote, and nothing that others wrote', async () => {
    const { ayse } = await writeEverywhere('disaaktar');
    expect(await writingsOf(server.backend.db, ayse.id)).toMatchObject({
      topics: [{ title: 'Konu disaaktar' }],
      replies: [{ body: 'disaaktar' }],
      reports: [{ reason: 'disaaktar' }],
      messages: [{ text: 'disaaktar' }],
    });
  });

  test('becomes a former member, and the other teacher keeps only what he wrote', async () => {
    const { ayse, bora, conversation, his, topic, hisMessage } = await writeEverywhere('kalsin');
    await leave(ayse, false);

    const path = `/forum/topics/${topic.id}`;
    expect(await bora.get(path)).toMatchObject({
      authorId: null,
      authorName: 'Former member',
      body: 'kalsin',
    });
    expect(
      (await bora.call('GET', path, undefined, { 'accept-language': 'tr' })).data.authorName,
    ).toBe('Eski üye');
    expect(await tablesHolding('kalsin')).toEqual(['forum_posts']);
    expect(await bora.get('/conversations')).toMatchObject([
      {
        memberIds: [bora.id],
        partner: { id: null, name: 'Former member' },
        lastMessage: 'Onun yazdığı',
        lastAt: hisMessage.createdAt,
        unread: { [bora.id]: 0 },
      },
    ]);
    expect((await bora.get('/me')).blocked).toEqual([]);
    expect(await his.say(conversation, 'Orada mısınız?')).toEqual({ status: 'notDelivered' });
  });

  test('can have her forum text erased too, from search as well', async () => {
    const { ayse, bora, hisTopic } = await writeEverywhere('silinsin');
    await leave(ayse, true);
    expect(await tablesHolding('silinsin')).toEqual([]);
    expect(await bora.get(`/forum/topics/${hisTopic.id}/replies`)).toMatchObject([
      { authorName: 'Former member', body: 'Erased by its author' },
    ]);
  });
});
