import { randomUUID } from 'node:crypto';
import { countFrom } from '@divit/domain/lists';
import { conversationSchema } from '@divit/domain/messages/conversation';
import { chatMessageSchema } from '@divit/domain/messages/message';
import { expect, test } from 'vitest';
import {
  listenAs,
  pairOn,
  readAllPages,
  startTopic,
  teachersOn,
  textsIn,
} from '../support/community';
import { onBothServers } from './bothServers';

const NOT_DELIVERED = { status: 'notDelivered' };

onBothServers('Private messages', (server) => {
  test('a message reaches the other teacher once, however often it is sent, and raises his count by one', async () => {
    const { ayse, bora, conversation, hers, his } = await pairOn(server);
    const id = randomUUID();
    const first = await hers.say(conversation, ' Merhaba ', id);
    expect(await hers.say(conversation, 'Merhaba', id)).toEqual(first);
    expect(chatMessageSchema.strict().parse(first.message)).toMatchObject({
      id,
      senderId: ayse.id,
      text: 'Merhaba',
    });

    const update = { conversationId: conversation.id, unread: 1 };
    await expect.poll(() => his.heard('unread:update')).toEqual([update, update]);
    expect(his.heard('message:new')).toEqual([first.message]);
    const [listed] = await bora.get('/conversations');
    expect(conversationSchema.strict().parse(listed)).toMatchObject({
      memberIds: [ayse.id, bora.id].sort(),
      partner: { id: ayse.id, name: 'Ayşe Kurgu' },
      lastMessage: 'Merhaba',
      lastAt: first.message.createdAt,
      unread: { [ayse.id]: 0, [bora.id]: 1 },
    });
    expect((await his.say(conversation, 'Başka metin', id)).error.code).toBe('conflict');
  });

  test('a pair has one conversation, even when both start it at once', async () => {
    const [one, other] = await teachersOn(server, 2);
    const started = await Promise.all(
      countFrom(1, 5).flatMap(() => [
        one.post('/conversations', { userId: other.id }),
        other.post('/conversations', { userId: one.id }),
      ]),
    );
    expect(new Set(started.map(({ id }) => id)).size).toBe(1);
    expect(await one.get('/conversations')).toHaveLength(1);
    expect((await one.call('POST', '/conversations', { userId: one.id })).status).toBe(400);
    expect((await one.call('POST', '/conversations', { userId: randomUUID() })).status).toBe(404);
  });

  test('messages sent without waiting keep their order, and the thread is paged backwards', async () => {
    const { bora, conversation, hers } = await pairOn(server);
    const texts = countFrom(1, 55).map(String);
    await Promise.all(texts.map((text) => hers.say(conversation, text)));
    const { items, lengths } = await readAllPages(
      bora,
      `/conversations/${conversation.id}/messages`,
    );
    expect([items.map(({ text }) => text), lengths]).toEqual([texts.toReversed(), [50, 5]]);
  });

  test('the read position only moves forward, and both of his phones agree on the count', async () => {
    const { bora, conversation, hers } = await pairOn(server);
    const tablet = await listenAs(bora);
    const readTo = async (seq) =>
      (await bora.put(`/conversations/${conversation.id}/read`, { seq })).unread[bora.id];
    for (const text of ['Bir', 'İki', 'Üç']) await hers.say(conversation, text);

    expect([await readTo(2), await readTo(1), await readTo(1000)]).toEqual([1, 1, 0]);
    await hers.say(conversation, 'Dört');
    expect(await bora.get('/conversations/unread')).toEqual({ total: 1 });
    await expect
      .poll(() => tablet.heard('unread:update').map(({ unread }) => unread))
      .toEqual([1, 2, 3, 1, 1, 0, 1]);
  });

  test('after a block nothing is delivered either way, and nothing arrives late when it is lifted', async () => {
    const { ayse, bora, conversation, hers, his } = await pairOn(server);
    const before = await hers.say(conversation, 'Önce');
    expect((await bora.put(`/me/blocked/${ayse.id}`)).blocked).toEqual([ayse.id]);
    expect(await bora.get('/me/blocked')).toEqual([{ id: ayse.id, name: 'Ayşe Kurgu' }]);

    expect(await hers.say(conversation, 'Engelliyken')).toEqual(NOT_DELIVERED);
    expect(await his.say(conversation, 'Engelleyenden')).toEqual(NOT_DELIVERED);
    expect(await hers.say(conversation, 'Önce', before.message.id)).toEqual(before);
    expect(await ayse.call('POST', '/conversations', { userId: bora.id })).toMatchObject({
      status: 403,
      error: { message: 'The message could not be delivered.' },
    });

    await bora.delete(`/me/blocked/${ayse.id}`);
    await hers.say(conversation, 'Sonra');
    expect(await textsIn(bora, conversation)).toEqual(['Önce', 'Sonra']);
    await expect
      .poll(() => his.heard('message:new').map(({ text }) => text))
      .toEqual(['Önce', 'Sonra']);
  });

  test('a teacher who has turned private messages off gets none', async () => {
    const { bora, conversation, hers } = await pairOn(server);
    await bora.put('/me', { acceptsMessages: false });
    expect(await hers.say(conversation, 'Merhaba')).toEqual(NOT_DELIVERED);
    const stranger = await server.teacher();
    expect((await stranger.call('POST', '/conversations', { userId: bora.id })).status).toBe(403);
  });

  test('a suspension stops messages on a socket that was already open', async () => {
    const { ayse, conversation, hers } = await pairOn(server);
    await (await server.admin()).put(`/admin/suspensions/${ayse.id}`);
    expect((await hers.say(conversation, 'Merhaba')).error.code).toBe('suspended');
  });

  test('a message holds 1 to 2,000 characters, and is refused in the socket’s language', async () => {
    const { conversation, hers } = await pairOn(server);
    expect((await hers.say(conversation, ' ')).error.fields).toEqual({ text: 'This is required.' });
    expect((await hers.say(conversation, 'ğ'.repeat(2001))).error.message).toBe(
      'Write at most 2000 characters.',
    );
    expect((await hers.say(conversation, 'ğ'.repeat(2000))).status).toBe('sent');
  });

  test('an admin can neither read nor join a conversation, and nobody sees an e-mail address', async () => {
    const { ayse, bora, conversation, hers, his } = await pairOn(server);
    const admin = await server.admin();
    const path = `/conversations/${conversation.id}`;
    await hers.say(conversation, 'Aramızda');
    for (const call of [
      ['GET', path],
      ['GET', `${path}/messages`],
      ['PUT', `${path}/read`],
    ]) {
      expect((await admin.call(...call)).status).toBe(404);
    }
    expect((await (await listenAs(admin)).say(conversation, 'Ben de')).error.code).toBe(
      'not_found',
    );

    await startTopic(ayse);
    await bora.put(`/me/blocked/${ayse.id}`);
    const paths = ['/forum/topics', '/conversations', `${path}/messages`, '/me/blocked'];
    const seen = JSON.stringify([
      await Promise.all(paths.map((each) => bora.get(each))),
      his.events,
    ]);
    expect(seen).toContain('Ayşe Kurgu');
    expect(seen).not.toContain('@');
  });
});
