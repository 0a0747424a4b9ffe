import { act, screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, tap, visit } from '../support/openApp';

const TOPIC = {
  category: 'general',
  title: 'Ortak yazılı hazırlığı',
  body: 'Siz ne yapıyorsunuz?',
};

/** The app, and a colleague who has a conversation with its teacher. */
async function openWithColleague(options) {
  const app = await openApp(options);
  const bora = await app.account('bora@example.test', { displayName: 'Bora Şablon' });
  const { id } = await bora.send('POST', '/conversations', { userId: app.teacher.id });
  const socket = app.memory.connect(bora.token, 'en', () => undefined);
  return {
    ...app,
    bora,
    thread: `/messages/${id}`,
    boraSays: (text) => act(async () => socket.ask('message:send', { conversationId: id, text })),
    boraSees: async () => (await bora.get(`/conversations/${id}/messages`)).map(({ text }) => text),
  };
}

test('acceptance check 10: a message raises her unread count and appears live, and her offline answer waits', async () => {
  const { teacher, boraSays, boraSees, goOffline, goOnline } = await openWithColleague();
  await boraSays('Merhaba hocam');
  await tap(/^Forum, 1 unread/, 'tab');
  await tap('Messages, 1 unread');
  expect(await screen.findByLabelText('1 unread')).toBeOnTheScreen();
  await tap(/Merhaba hocam/);
  await boraSays('Müsait misiniz?');
  expect(await screen.findByText('Müsait misiniz?')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await teacher.get('/conversations/unread')).toEqual({ total: 0 }),
  );

  await goOffline();
  await fill('Write a message', 'Müsaitim');
  await tap('Send');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await goOnline();
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await boraSees()).toEqual(['Müsaitim', 'Müsait misiniz?', 'Merhaba hocam']);
});

test('acceptance check 11: she is told that a message to one who blocked her could not be delivered', async () => {
  const { teacher, bora, thread, boraSees } = await openWithColleague();
  await bora.send('PUT', `/me/blocked/${teacher.id}`);
  await visit(thread);
  await fill('Write a message', 'Orada mısınız?');
  await tap('Send');
  expect(await screen.findByText('The message could not be delivered.')).toBeOnTheScreen();
  expect(await boraSees()).toEqual([]);

  await visit('/blocked');
  await tap('Allow private messages', 'switch');
  await tap('Back');
  expect(await screen.findByText(/^Your private messages are turned off/)).toBeOnTheScreen();
});

test('she edits and deletes her reply, and the one refused by the hourly limit keeps its text', async () => {
  const { teacher, bora } = await openWithColleague();
  for (let post = 1; post <= 9; post++) await teacher.send('POST', '/forum/topics', TOPIC);
  const path = `/topic/${(await bora.send('POST', '/forum/topics', TOPIC)).id}`;
  await visit(path);
  await fill('Write a reply', 'Onuncu');
  await tap('Send reply');

  await tap('Actions for the post by Işıl Kurgu');
  await tap('Edit');
  await fill('Text', 'Düzeltilmiş');
  await tap('Save');
  expect(await screen.findByText('Düzeltilmiş')).toBeOnTheScreen();
  await tap('Actions for the post by Işıl Kurgu');
  await tap('Delete');
  await tap('Delete');
  expect(await screen.findByText('No replies yet')).toBeOnTheScreen();

  await fill('Write a reply', 'On birinci');
  await tap('Send reply');
  expect(await screen.findByText(/10 times an hour. Try again in \d+ minutes/)).toBeOnTheScreen();
  await tap('Back');
  await visit(path);
  expect(await screen.findByDisplayValue('On birinci')).toBeOnTheScreen();
});

test('an admin suspends an author and lifts it, and is told plainly when she is suspended herself', async () => {
  const { teacher, bora, account } = await openWithColleague({ isAdmin: true });
  const { id } = await bora.send('POST', '/forum/topics', TOPIC);
  await teacher.send('POST', '/forum/reports', { targetPath: `topics/${id}`, reason: 'Reklam' });
  await visit('/admin/reports');
  await tap('Suspend author');
  await tap('Suspend author');
  expect(await screen.findByText('Author suspended')).toBeOnTheScreen();
  await tap('Suspended', 'tab');
  await tap('Lift suspension');
  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();

  await visit(`/topic/${id}`);
  const other = await account('admin@example.test', {}, true);
  await act(() => other.send('PUT', `/admin/suspensions/${teacher.id}`));
  expect(await screen.findByText(/^An administrator has suspended you/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});
