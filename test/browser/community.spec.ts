import { countFrom } from '@divit/domain/lists';
import { expect, test } from './support/fixtures';

const startTopic = (author, title) =>
  author.post('/forum/topics', { category: 'general', title, body: 'Siz ne yapıyorsunuz?' });

const twoTeachers = (server) =>
  Promise.all(['Ayşe Kurgu', 'Bora Şablon'].map((displayName) => server.teacher({ displayName })));

async function send(phone, text) {
  await phone.fill('Write a message', text);
  await phone.tap('Send');
  await expect(phone.byRole('textbox', 'Write a message')).toHaveValue('');
}

test('acceptance check 10: a message raises the other teacher’s unread count and appears live in his thread', async ({
  server,
  open,
}) => {
  const [ayse, bora] = await twoTeachers(server);
  const topic = await startTopic(bora, 'Ortak yazılı hazırlığı');
  const [hers, his] = [await open(ayse, { path: `/topic/${topic.id}` }), await open(bora)];
  await expect(his.byRole('tab', 'Forum')).toBeVisible();

  await hers.tap('Message author');
  await send(hers, 'Merhaba hocam');
  await expect(hers.text('Sent')).toBeVisible();
  await his.tap(/^Forum, 1 unread/, 'tab');
  await his.tap('Messages, 1 unread');
  await his.tap(/^Ayşe Kurgu .* Merhaba hocam 1 unread$/);

  await send(hers, 'Yarın müsait misiniz?');
  await expect(his.text('Yarın müsait misiniz?')).toBeInViewport();
  await send(his, 'Müsaitim');
  await expect(hers.text('Müsaitim')).toBeInViewport();

  await expect.poll(() => bora.get('/conversations/unread')).toEqual({ total: 0 });
  await his.tap('Back');
  await expect(his.byRole('button', /^Ayşe Kurgu .* You: Müsaitim$/)).toBeVisible();
});

test('acceptance check 11: a blocked teacher is told that her message could not be delivered', async ({
  server,
  open,
}) => {
  const [ayse, bora] = await twoTeachers(server);
  const { id } = await ayse.post('/conversations', { userId: bora.id });
  const path = `/messages/${id}`;
  const [hers, his] = [await open(ayse, { path }), await open(bora, { path })];

  await his.tap('More actions');
  await his.tap('Block');
  await expect(his.text('Block Ayşe Kurgu?')).toBeVisible();
  await his.tap('Block');
  await his.tap('You have blocked this teacher. Unblock them to write.');

  await send(hers, 'Orada mısınız?');
  await expect(hers.text('The message could not be delivered.')).toBeVisible();
  expect(await bora.get(`/conversations/${id}/messages`)).toEqual([]);

  await his.tap('Unblock');
  await expect(his.text('You have blocked nobody')).toBeVisible();
  await his.tap('Back');
  await expect(his.text('No messages yet')).toBeVisible();
  await hers.tap('Retry');
  await expect(his.text('Orada mısınız?')).toBeVisible();
});

test('a long thread opens at its end, catches up after a cut line and pages back to its start', async ({
  server,
  open,
}) => {
  const [ayse, bora] = await twoTeachers(server);
  const { id: conversationId } = await ayse.post('/conversations', { userId: bora.id });
  const socket = await bora.socket();
  const say = (text) => socket.emitWithAck('message:send', { conversationId, text });
  await Promise.all(countFrom(1, 110).map((n) => say(`Mesaj ${n}`)));
  const phone = await open(ayse, { path: `/messages/${conversationId}` });
  await expect(phone.text('Mesaj 110')).toBeInViewport();

  phone.goOffline();
  await expect(phone.text(/^You are offline/)).toBeVisible();
  await send(phone, 'Bodrum kattan');
  await expect(phone.text('Pending')).toBeInViewport();
  await say('Siz yokken');
  socket.disconnect();
  phone.goOnline();
  await expect(phone.text('Sent')).toBeInViewport();
  await expect(phone.text('Siz yokken')).toBeInViewport();
  await expect(phone.page.getByText('Bodrum kattan')).toHaveCount(1);

  await phone.text('Siz yokken').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -3000);
    expect(await phone.text('Mesaj 1').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test('a topic written offline survives a restart, and is then found, reported and hidden', async ({
  server,
  open,
}) => {
  const [ayse, bora] = await twoTeachers(server);
  const hers = await open(ayse, { path: '/forum' });
  await hers.tap('New topic');
  hers.goOffline();
  await hers.tap('Assessment', 'radio');
  await hers.fill('Title', 'IŞIK ünitesi için sorular');
  await hers.fill('Text', 'Elinde örnek olan var mı?');
  await hers.tap('Post');
  await expect(hers.text(/^The server cannot be reached/)).toBeVisible();
  hers.goOnline();
  await hers.page.reload();
  await expect(hers.byRole('radio', 'Assessment')).toBeChecked();
  await hers.tap('Post');
  await expect(hers.text('No replies yet')).toBeVisible();

  const his = await open(bora, { path: '/forum' });
  await his.byRole('searchbox', 'Search topics').fill('isik');
  await his.tap(/IŞIK ünitesi için sorular .* Ayşe Kurgu 0 replies/);
  await his.fill('Write a reply', 'Bende var');
  await his.byRole('button', 'Send reply').dblclick();
  await expect(hers.text('Bende var')).toBeVisible();
  await expect(hers.text('1 reply')).toBeVisible();
  await his.tap('Report');
  await his.fill('Reason', 'Yanlış kategoride');
  await his.tap('Send report');
  await expect(his.text(/^Thank you/)).toBeVisible();

  const admins = await open(await server.admin(), { path: '/admin' });
  await admins.tap(/reported posts? waits? for your review/);
  await expect(admins.text('“Yanlış kategoride”')).toBeVisible();
  await admins.page
    .getByRole('group', { name: 'IŞIK ünitesi için sorular' })
    .getByRole('button', { name: 'Hide' })
    .click();
  await expect(admins.text('The post is hidden.')).toBeVisible();

  await Promise.all([hers.page.reload(), his.page.reload()]);
  await expect(hers.text(/^Hidden from other teachers by an administrator/)).toBeVisible();
  await expect(his.text('Nothing here')).toBeVisible();
});

test('a search opens a long topic at the reply that it found, and a new reply is one tap away', async ({
  server,
  open,
}) => {
  const [ayse, bora] = await twoTeachers(server);
  const { id } = await startTopic(bora, 'Uzun bir konu');
  await server.query(
    `insert into forum_posts (id, topic_id, body, words, created_at)
      select gen_random_uuid(), $1, 'Öneri' || n, ('oneri' || n)::tsvector, $2::timestamptz + n * interval '1 ms'
      from generate_series(1, 110) n`,
    [id, server.clock()],
  );
  const phone = await open(ayse, { path: '/forum' });
  await phone.byRole('searchbox', 'Search topics').fill('öneri60');
  await phone.tap(/Uzun bir konu In a reply: Öneri60/);
  await expect(phone.text('Öneri60')).toBeInViewport();

  await bora.post(`/forum/topics/${id}/replies`, { body: 'En yenisi' });
  await phone.tap('1 new reply');
  await expect(phone.text('En yenisi')).toBeInViewport();
  await expect(phone.page.getByText('1 new reply')).toHaveCount(0);
});
