import { randomUUID } from 'node:crypto';
import { topicSchema } from '@divit/domain/forum/post';
import { queuedReportSchema } from '@divit/domain/forum/report';
import { expect, test } from 'vitest';
import { listenAs, reportPath, startTopic, teachersOn, topicFields } from '../support/community';
import { onBothServers } from './bothServers';

const MINUTE = 60_000;
const idsOf = (items) => items.map(({ id }) => id);
const statusOf = async (caller, ...call) => (await caller.call(...call)).status;
const search = async (reader, query) =>
  idsOf(await reader.get(`/forum/topics?${new URLSearchParams(query)}`));

onBothServers('The forum', (server) => {
  test('a topic is listed newest first, under its category, with its replies counted', async () => {
    const [author, reader] = await teachersOn(server, 2);
    const older = await startTopic(author, { category: 'parents' });
    const newer = await startTopic(author);
    await reader.post(`/forum/topics/${older.id}/replies`, { body: 'Birinci' });
    await author.post(`/forum/topics/${older.id}/replies`, { body: 'İkinci' });

    expect(idsOf(await reader.get('/forum/topics')).slice(0, 2)).toEqual([newer.id, older.id]);
    const [listed] = await reader.get('/forum/topics?category=parents');
    expect(topicSchema.strict().parse(listed)).toEqual({ ...older, replyCount: 2 });
    expect(await reader.get(`/forum/topics/${older.id}/replies`)).toMatchObject([
      { body: 'Birinci', authorId: reader.id, authorName: 'Işıl Kurgu', topicId: older.id },
      { body: 'İkinci' },
    ]);
  });

  test('titles hold 5 to 120 characters and bodies 1 to 5,000', async () => {
    const author = await server.teacher();
    const bad = [
      { title: ' dört ' },
      { title: 'ş'.repeat(121) },
      { body: ' \n ' },
      { body: 'ş'.repeat(5001) },
      { category: 'spor' },
    ];
    for (const fields of bad) {
      const { status, error } = await author.call('POST', '/forum/topics', topicFields(fields));
      expect([status, Object.keys(error.fields)]).toEqual([400, Object.keys(fields)]);
    }
    const longest = { title: 'ş'.repeat(120), body: 'ş'.repeat(5000) };
    expect(await startTopic(author, longest)).toMatchObject(longest);
  });

  test('search finds İZİN, IŞIK and ÖLÇME however they are typed, with or without suffixes', async () => {
    const author = await server.teacher();
    const { id } = await startTopic(author, {
      category: 'plans',
      title: 'İZİN, IŞIK ve ÖLÇME',
      body: 'İzmir’deki kitabın ödevi',
    });
    const finding = [
      'izin',
      'ışık',
      'isik',
      'IŞIK',
      'ölçme',
      'olcme',
      'ışığı',
      'kitap',
      'ödevler',
      "İzmir'de",
      'izin ölç',
    ];
    for (const q of finding) expect(await search(author, { q }), q).toEqual([id]);
    for (const q of ['izin geometri', '%', "') | !(", 'i'])
      expect(await search(author, { q }), q).toEqual([]);
    expect(await search(author, { q: 'ışık', category: 'general' })).toEqual([]);
  });

  test('search finds a topic by a reply and shows the passage, until that reply is edited or hidden', async () => {
    const [author, admin] = [await server.teacher(), await server.admin()];
    const { id } = await startTopic(author);
    const replies = `/forum/topics/${id}/replies`;
    const reply = await author.post(replies, { body: 'Biz geçen yıl bu iş için İLETKİ aldık.' });
    expect(await admin.get('/forum/topics?q=iletki')).toMatchObject([
      { id, foundInReply: { id: reply.id, passage: '…bu iş için İLETKİ aldık.' } },
    ]);
    expect(await search(admin, { q: 'iletki', category: 'plans' })).toEqual([]);

    await author.patch(`${replies}/${reply.id}`, { body: 'Gönye aldık.' });
    expect([await search(admin, { q: 'iletki' }), await search(admin, { q: 'gönye' })]).toEqual([
      [],
      [id],
    ]);
    for (const postId of [id, reply.id]) {
      await admin.put(`/admin/posts/${postId}`, { hidden: true });
      expect(await search(admin, { q: 'gönye' })).toEqual([]);
      await admin.put(`/admin/posts/${postId}`, { hidden: false });
    }
  });

  test('a teacher with a topic open hears of each reply that is posted, edited, hidden, deleted or erased with an account', async () => {
    const [author, admin] = [await server.teacher(), await server.admin()];
    const { id: topicId } = await startTopic(author);
    const { socket, heard } = await listenAs(await server.teacher());
    await socket.emitWithAck('topic:watch', { topicId });

    const replies = `/forum/topics/${topicId}/replies`;
    const { id } = await author.post(replies, { body: 'İlk' });
    await author.patch(`${replies}/${id}`, { body: 'Son' });
    await admin.put(`/admin/posts/${id}`, { hidden: true });
    await author.delete(`${replies}/${id}`);
    await expect.poll(() => heard('topic:changed')).toEqual(Array(4).fill({ topicId }));

    await author.post(replies, { body: 'Usturlap' });
    await author.delete('/me', { eraseForumText: true });
    expect(await admin.get('/forum/topics?q=usturlap')).toEqual([]);
    await expect.poll(() => heard('topic:changed')).toEqual(Array(6).fill({ topicId }));
  });

  test('only its author edits or deletes a post, and search follows the edit', async () => {
    const [author, other] = await teachersOn(server, 2);
    const path = `/forum/topics/${(await startTopic(author, { title: 'Abaküs kullanımı' })).id}`;
    const replyPath = `${path}/replies/${(await other.post(`${path}/replies`, { body: 'Eski' })).id}`;
    for (const method of ['PATCH', 'DELETE']) {
      expect(await statusOf(other, method, path, { body: 'Başkası' })).toBe(404);
      expect(await statusOf(author, method, replyPath, { body: 'Başkası' })).toBe(404);
    }

    const edited = await author.patch(path, { title: 'Pergel kullanımı' });
    expect(edited).toMatchObject({ body: topicFields().body, editedAt: expect.any(String) });
    expect([await search(other, { q: 'abaküs' }), await search(other, { q: 'pergel' })]).toEqual([
      [],
      [edited.id],
    ]);
    expect((await other.patch(replyPath, { body: 'Yeni' })).body).toBe('Yeni');

    await other.delete(replyPath);
    expect((await other.get(path)).replyCount).toBe(0);
    await author.delete(path);
    expect(await statusOf(other, 'POST', `${path}/replies`, { body: 'Geç' })).toBe(404);
  });

  test('a double-tapped reply is one reply, counted once, and the 11th post says when to try again', async () => {
    const author = await server.teacher();
    const replies = `/forum/topics/${(await startTopic(author)).id}/replies`;
    server.clock.advance(20 * MINUTE);
    const tap = { id: randomUUID(), body: 'Bir kez' };
    await Promise.all([author.post(replies, tap), author.post(replies, tap)]);
    expect(await author.get(replies)).toHaveLength(1);

    for (let post = 3; post <= 10; post++) await author.post(replies, { body: `${post}.` });
    expect(await author.call('POST', replies, { body: '11.' })).toMatchObject({
      status: 429,
      error: { message: 'You can post at most 10 times an hour. Try again in 40 minutes.' },
    });
    expect((await author.post(replies, tap)).id).toBe(tap.id);

    server.clock.advance(40 * MINUTE);
    await author.post(replies, { body: '11.' });
    expect(await statusOf(author, 'POST', replies, { body: '12.' })).toBe(429);
  });

  test('thirty posts at once let exactly ten through, and deleting them returns no allowance', async () => {
    const author = await server.teacher();
    const post = () => author.call('POST', '/forum/topics', topicFields());
    const answers = await Promise.all(Array.from({ length: 30 }, post));
    const posted = answers.filter(({ data }) => data);
    expect([posted.length, answers.filter(({ status }) => status === 429).length]).toEqual([
      10, 20,
    ]);

    for (const { data } of posted) await author.delete(`/forum/topics/${data.id}`);
    expect((await post()).status).toBe(429);
  });

  test('another teacher’s id neither replaces nor reveals her post', async () => {
    const [author, other] = await teachersOn(server, 2);
    const { id } = await startTopic(author);
    expect(await statusOf(other, 'POST', '/forum/topics', topicFields({ id }))).toBe(409);
  });

  test('one person reporting three times hides nothing', async () => {
    const [author, reporter] = await teachersOn(server, 2);
    const { id } = await startTopic(author);
    const reports = await Promise.all([1, 2, 3].map(() => reportPath(reporter, `topics/${id}`)));
    expect(new Set(idsOf(reports)).size).toBe(1);
    expect((await reporter.get(`/forum/topics/${id}`)).hidden).toBe(false);
  });

  test('three reports hide a topic until it is restored, and resolved reports never hide it again', async () => {
    const [admin, [author, reader, ...reporters]] = [
      await server.admin(),
      await teachersOn(server, 5),
    ];
    const { id } = await startTopic(author, { title: 'Ucuz fotokopi' });
    const [targetPath, path] = [`topics/${id}`, `/forum/topics/${id}`];
    const queue = async () =>
      (await admin.get('/admin/reports')).filter(({ post }) => post.id === id);
    await Promise.all(reporters.map((reporter) => reportPath(reporter, targetPath)));

    expect([
      ...(await search(reader, {})),
      ...(await search(reader, { q: 'fotokopi' })),
    ]).not.toContain(id);
    expect(await statusOf(reader, 'GET', path)).toBe(404);
    expect(await statusOf(reader, 'GET', `${path}/replies`)).toBe(404);
    expect(await statusOf(reader, 'POST', `${path}/replies`, { body: 'Yanıt' })).toBe(404);
    expect(await author.get(path)).toMatchObject({ hidden: true, hiddenReason: 'reports' });
    expect(await statusOf(author, 'PATCH', path, { body: 'Masum bir metin' })).toBe(409);
    expect(
      (await queue()).map((report) => queuedReportSchema.strict().parse(report)),
    ).toMatchObject(
      reporters.map(() => ({
        targetPath,
        reason: 'Reklam',
        status: 'open',
        post: { title: 'Ucuz fotokopi' },
      })),
    );

    await admin.put(`/admin/posts/${id}`, { hidden: false });
    await Promise.all([...reporters, reader].map((reporter) => reportPath(reporter, targetPath)));
    expect((await reader.get(path)).hidden).toBe(false);
    expect(await queue()).toMatchObject([{ reporterId: reader.id }]);
  });

  test('a reply that an admin hides leaves the topic and its count, and its author sees why', async () => {
    const [admin, [author, reader]] = [await server.admin(), await teachersOn(server, 2)];
    const topic = await startTopic(reader);
    const replies = `/forum/topics/${topic.id}/replies`;
    const { id } = await author.post(replies, { body: 'Kaba bir söz' });
    for (const [targetPath, status] of [
      [`topics/${id}`, 404],
      [`topics/${randomUUID()}/replies/${id}`, 404],
      [`replies/${id}`, 400],
    ]) {
      expect(await statusOf(reader, 'POST', '/forum/reports', { targetPath, reason: 'Kaba' })).toBe(
        status,
      );
    }
    await reportPath(reader, `topics/${topic.id}/replies/${id}`);
    await admin.put(`/admin/posts/${id}`, { hidden: true });

    expect(await reader.get(replies)).toEqual([]);
    expect((await reader.get(`/forum/topics/${topic.id}`)).replyCount).toBe(0);
    expect(await author.get(replies)).toMatchObject([{ hidden: true, hiddenReason: 'moderator' }]);
    expect(await admin.get('/admin/hidden-posts')).toMatchObject([{ post: { id } }]);
  });

  test('a suspended teacher cannot post or report until it is lifted, and keeps her own records', async () => {
    const [admin, author] = [await server.admin(), await server.teacher()];
    const { id } = await startTopic(author);
    await admin.put(`/admin/suspensions/${author.id}`);

    const refused = { status: 403, error: { code: 'suspended' } };
    expect(await author.call('POST', '/forum/topics', topicFields())).toMatchObject(refused);
    expect(await author.call('PATCH', `/forum/topics/${id}`, { body: 'Yeni' })).toMatchObject(
      refused,
    );
    expect(
      await author.call('POST', '/forum/reports', { targetPath: `topics/${id}`, reason: 'Yok' }),
    ).toMatchObject(refused);
    await author.post('/classes', { name: '7-A', grade: 7, subject: 'Matematik' });
    expect(await admin.get('/admin/suspensions')).toEqual([{ id: author.id, name: 'Işıl Kurgu' }]);

    await admin.delete(`/admin/suspensions/${author.id}`);
    expect((await startTopic(author)).authorId).toBe(author.id);
  });
});
