import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

export const topicFields = (fields = {}) => ({
  category: 'general',
  title: 'Zümre tutanağı hakkında',
  body: 'Siz nasıl yazıyorsunuz?',
  ...fields,
});

export const startTopic = (author, fields) => author.post('/forum/topics', topicFields(fields));

export const reportPath = (reporter, targetPath, reason = 'Reklam') =>
  reporter.post('/forum/reports', { targetPath, reason });

export const teachersOn = (server, count) =>
  Promise.all(Array.from({ length: count }, () => server.teacher()));

/** Every item of a paged list, and the length of each page. */
export async function readAllPages(reader, path) {
  const [items, lengths] = [[], []];
  for (let cursor = ''; cursor !== null;) {
    const page = await reader.call(
      'GET',
      `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`,
    );
    items.push(...page.data);
    lengths.push(page.data.length);
    cursor = page.nextCursor;
  }
  return { items, lengths };
}

/** A socket that keeps what it hears and closes when the test ends. */
export async function listenAs(user) {
  const socket = await user.socket();
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((event, payload) => events.push([event, payload]));
  return {
    socket,
    events,
    heard: (name) => events.filter(([event]) => event === name).map(([, payload]) => payload),
    say: ({ id: conversationId }, text, id = randomUUID()) =>
      socket.emitWithAck('message:send', { id, conversationId, text }),
  };
}

/** Two teachers with a conversation and a socket each. */
export async function pairOn(server) {
  const ayse = await server.teacher({ displayName: 'Ayşe Kurgu' });
  const bora = await server.teacher({ displayName: 'Bora Şablon' });
  const conversation = await ayse.post('/conversations', { userId: bora.id });
  return { ayse, bora, conversation, hers: await listenAs(ayse), his: await listenAs(bora) };
}

/** A conversation's texts, oldest first. */
export async function textsIn(reader, { id }) {
  const { items } = await readAllPages(reader, `/conversations/${id}/messages`);
  return items.map(({ text }) => text).reverse();
}
