import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { pipeline } from 'node:stream';
import { countFrom } from '@divit/domain/lists';
import { threadPath } from '@divit/mobile-app/src/features/messages/conversationReads';
import { startMessaging } from '@divit/mobile-app/src/features/messages/startMessaging';
import { socketIoOpener } from '@divit/mobile-app/src/lib/socket/socketIo';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { callerAt } from '../support/caller';
import { listenAs, pairOn, textsIn } from '../support/community';
import { headlessPhone } from '../support/headlessPhone';
import { startTestServer } from '../support/server';
import { startServerProcess } from '../support/serverProcess';

let server;
beforeAll(async () => {
  // The real processes below run on the real clock, and must accept this server's tokens.
  server = await startTestServer({
    now: new Date().toISOString(),
    settings: { PROCESS_ROLE: 'api' },
  });
});
afterAll(() => server.stop());

/** The app's own session, socket and message queue, with one thread open. */
async function chattingPhone(user, { id: conversationId }, { url, connectMs } = server) {
  const phone = await headlessPhone({ url, clock: server.clock }, user.token);
  phone.services.openSocket = socketIoOpener(url, connectMs);
  let messaging, thread;

  async function restart() {
    messaging?.stop();
    await phone.restart();
    const [{ desk }, path] = [phone, threadPath(conversationId)];
    messaging = startMessaging(desk, server.clock);
    thread = new InfiniteQueryObserver(desk.reads, {
      queryKey: [path, {}],
      queryFn: () => desk.server.page(path),
      getNextPageParam: () => null,
    });
    onTestFinished(thread.subscribe(() => undefined));
  }
  await restart();
  await expect.poll(() => phone.desk.connections$.peek()).toBe(1);
  onTestFinished(() => void [messaging.stop(), phone.stop()]);

  return {
    restart,
    storage: phone.storage,
    write: (text) => messaging.queue.add({ id: randomUUID(), conversationId, text }),
    unsent: () => messaging.queue.unsent.get().map(({ text, status }) => [text, status]),
    shown: () =>
      thread
        .getCurrentResult()
        .data?.pages[0].data.map(({ text }) => text)
        .reverse(),
  };
}

test('a message whose acknowledgement is lost three times is in each thread once, and unread once', async () => {
  const { ayse, bora, conversation, his } = await pairOn(server);
  let drops = 0;
  const dropBeforeAcknowledging = (socket) =>
    socket.use((packet, next) => {
      if (drops < 3)
        packet.splice(-1, 1, () => void [drops++, socket.conn.close({ discard: true })]);
      next();
    });
  server.backend.sockets.on('connection', dropBeforeAcknowledging);

  const [phone, hisPhone] = [
    await chattingPhone(ayse, conversation),
    await chattingPhone(bora, conversation),
  ];
  await phone.write('Bir kez');
  await expect.poll(phone.unsent).toEqual([]);

  expect(drops).toBe(3);
  for (const { shown } of [phone, hisPhone]) await expect.poll(shown).toEqual(['Bir kez']);
  expect(await textsIn(bora, conversation)).toEqual(['Bir kez']);
  expect(his.heard('message:new')).toHaveLength(1);
  expect(await bora.get('/conversations/unread')).toEqual({ total: 1 });
});

/** A school's filter: plain HTTP goes through, and `onUpgrade` gets each WebSocket. */
async function schoolNetwork(onUpgrade) {
  const http = createServer((request, response) => {
    const { url, method, headers } = request;
    const onward = forward(server.url + url, { method, headers, agent: false }, (answer) =>
      pipeline(answer, response.writeHead(answer.statusCode, answer.headers), () => undefined),
    );
    request.pipe(onward).on('error', () => response.destroy());
  }).on('upgrade', ({ url }, socket) =>
    onUpgrade(
      socket.on('error', () => undefined),
      url,
    ),
  );
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());
  return { url: `http://127.0.0.1:${http.address().port}` };
}

test('messages pass both ways on networks that refuse WebSockets, or swallow them', async () => {
  const { ayse, bora, conversation } = await pairOn(server);
  let waits = 0;
  function swallow(socket, url) {
    // One that names a session is only an offer to upgrade, and holds nothing up.
    if (!url.includes('sid=')) waits++;
    socket.resume();
  }
  const [hers, his] = await Promise.all([
    chattingPhone(
      ayse,
      conversation,
      await schoolNetwork((socket) => socket.end('HTTP/1.1 403 Forbidden\r\n\r\n')),
    ),
    chattingPhone(bora, conversation, {
      ...(await schoolNetwork(swallow)),
      connectMs: 400,
    }),
  ]);
  await hers.write('Okuldan');
  await expect.poll(his.shown).toEqual(['Okuldan']);

  // As after a restart, the server no longer knows his polling session.
  waits = 0;
  for (const { conn, handshake } of server.backend.sockets.of('/').sockets.values())
    if (handshake.auth.token === bora.token)
      Reflect.deleteProperty(server.backend.sockets.engine.clients, conn.id);
  await his.write('Geldi');
  await expect.poll(hers.shown).toEqual(['Okuldan', 'Geldi']);
  await expect.poll(() => [...hers.unsent(), ...his.unsent()]).toEqual([]);
  expect(waits).toBe(0);
});

test('the server and her phone restart in mid-conversation, and each message appears once, in order', async () => {
  const { ayse, bora, conversation, his } = await pairOn(server);
  const phones = [await chattingPhone(ayse, conversation), await chattingPhone(bora, conversation)];
  const texts = countFrom(1, 20).map(String);

  const firstArrival = new Promise((resolve) => his.socket.once('message:new', resolve));
  for (const text of texts.slice(0, 10)) await phones[0].write(text);
  await firstArrival;
  await server.restart(async () => {
    for (const text of texts.slice(10, 15)) await phones[0].write(text);
    await phones[0].restart();
    for (const text of texts.slice(15)) await phones[0].write(text);
  });

  for (const phone of phones) await expect.poll(phone.shown).toEqual(texts);
  await expect.poll(phones[0].unsent).toEqual([]);
  expect(await bora.get('/conversations/unread')).toEqual({ total: 20 });
});

test('a message that meets a server fault waits, and one that is not delivered holds up no other', async () => {
  const { ayse, bora, conversation } = await pairOn(server);
  const phone = await chattingPhone(ayse, conversation);
  await bora.put(`/me/blocked/${ayse.id}`);
  await phone.write('Engelliyken');
  await expect.poll(phone.unsent).toEqual([['Engelliyken', 'notDelivered']]);
  await bora.delete(`/me/blocked/${ayse.id}`);

  await server.query('alter table messages rename to messages_away');
  const linesBefore = server.logLines.length;
  await phone.write('Arıza varken');
  await expect.poll(() => server.logLines.slice(linesBefore).join()).toContain('a call failed');
  await server.query('alter table messages_away rename to messages');

  await expect.poll(phone.shown).toEqual(['Arıza varken']);
  await phone.restart();
  await expect.poll(phone.unsent).toEqual([['Engelliyken', 'notDelivered']]);
});

test('a full phone refuses a message rather than show it as pending', async () => {
  const { ayse, conversation } = await pairOn(server);
  const phone = await chattingPhone(ayse, conversation);
  phone.storage.full = true;
  await expect(phone.write('Sığmaz')).rejects.toMatchObject({ code: 'storage_full' });
  expect(phone.unsent()).toEqual([]);
});

describe('with two server processes', () => {
  let first, second;
  beforeAll(async () => {
    [first, second] = await Promise.all([1, 2].map(() => startServerProcess(server.environment)));
  });
  afterAll(() => Promise.all([first.stop(), second.stop()]));

  const listenOn = ({ url }, { token }) => listenAs(callerAt(url, token));
  const cutRelays = () =>
    server.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query ~ '^(LISTEN|SELECT pg_notify)'`);

  test('messages cross in order, the longest too, and a sign-out on one closes the socket on the other', async () => {
    const { ayse, bora, conversation } = await pairOn(server);
    const [hers, his] = [await listenOn(first, ayse), await listenOn(second, bora)];
    const texts = [...countFrom(1, 30).map(String), '😀'.repeat(2000)];
    await Promise.all(texts.map((text) => hers.say(conversation, text)));
    await expect.poll(() => his.heard('message:new').map(({ text }) => text)).toEqual(texts);
    await expect
      .poll(() => his.heard('unread:update').map(({ unread }) => unread))
      .toEqual(countFrom(1, 31));

    await callerAt(first.url, bora.token).post('/auth/signout');
    await expect.poll(() => his.socket.connected).toBe(false);
  });

  test('a process that stopped hearing the other makes up for the messages and sign-outs it missed', async () => {
    const { ayse, bora, conversation, his } = await pairOn(server);
    const [hers, phone] = [
      await listenOn(first, ayse),
      await chattingPhone(bora, conversation, second),
    ];
    const leaver = await server.teacher();
    const { socket } = await listenOn(second, leaver);

    expect((await cutRelays()).length).toBeGreaterThan(3);
    await Promise.all([hers.say(conversation, 'Arada'), leaver.post('/auth/signout')]);

    await expect.poll(phone.shown).toEqual(['Arada']);
    await expect.poll(() => socket.connected).toBe(false);

    // Only the new listener is out of the pool: the dead one was given back.
    await expect.poll(() => his.heard('messages:missed')).not.toEqual([]);
    const pool = server.backend.db.$client;
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
  });
});
