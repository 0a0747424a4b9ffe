import { randomUUID } from 'node:crypto';
import { httpTransport } from '@divit/mobile-app/src/lib/api/httpTransport';
import { Session } from '@divit/mobile-app/src/lib/session/session';
import { memoryStorage, memoryVault, plantToken } from './phoneParts';

/**
 * The app's real session, ledger and sync against a server, with no screens and no socket.
 * `network` is 'up', 'down', or 'losesAnswers', where calls arrive but their answers do not.
 */
export async function headlessPhone(
  server,
  token,
  { storage = memoryStorage(), watched = (send) => send, network = 'up' } = {},
) {
  const send = watched(httpTransport(server.url));
  const services = {
    serverUrl: 'https://divit.example.test',
    async transport(call) {
      const { network } = phone;
      const reply = network !== 'down' && (await send(call));
      if (network !== 'up') throw new Error('No answer');
      return reply;
    },
    openSocket: () => ({ on: () => () => undefined, close: () => undefined }),
    storage,
    vault: memoryVault(),
    clock: server.clock,
    newId: randomUUID,
    deviceLanguage: 'en',
    deviceName: 'Test phone',
    clearFiles: async () => undefined,
  };

  const phone = {
    network,
    services,
    storage,
    session: undefined,
    get desk() {
      return phone.session.desk.get();
    },
    get records() {
      return phone.desk.ledger.records;
    },
    save: (edits) => phone.desk.save(edits),
    /** Twice, since the first may only join an attempt that began on another network. */
    async sync() {
      await phone.desk?.courier.syncNow();
      if (phone.desk?.courier.fault.get()) await phone.desk.courier.syncNow();
    },
    /** Kills the app and starts it again, signed in anew if a token is given. */
    async restart(newToken) {
      phone.session?.stop();
      if (newToken) await plantToken(services, newToken);
      phone.session = new Session(services);
      await phone.session.start();
    },
    stop: () => phone.session.stop(),
  };
  await phone.restart(token);
  await phone.sync();
  return phone;
}
