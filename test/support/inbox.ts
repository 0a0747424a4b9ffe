import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_MS = 45_000;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(port = 0) {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const taken = new Set();

  const inbox = {
    url: '',
    port,
    mails: [],
    /** Runs before a mail is accepted. Wait in it to be slow, or throw an error with a `responseCode`. */
    beforeAccepting: async (_mail) => undefined,
    /** The same, before its recipient is. */
    beforeRecipient: async () => undefined,
    /** Waits for the next mail to an address that no earlier call has taken. */
    async next(address) {
      const signal = AbortSignal.timeout(WAIT_MS);
      const untaken = () => inbox.mails.find((one) => one.recipient === address && !taken.has(one));
      while (!untaken()) await once(arrivals, 'mail', { signal });
      const mail = untaken();
      taken.add(mail);
      return mail;
    },
    nextCode: async (address) => /\d{8}/.exec((await inbox.next(address)).subject)[0],
    deliver(mail) {
      inbox.mails.push({ ...mail, acceptedAt: performance.now() });
      arrivals.emit('mail');
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, done) => inbox.beforeRecipient().then(() => done(), done),
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(async (parsed) => {
          const mail = {
            ...parsed,
            recipient: envelope.rcptTo.map(({ address }) => address).join(),
          };
          await inbox.beforeAccepting(mail);
          inbox.deliver(mail);
        })
        .then(() => done(), done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  inbox.port = smtp.server.address().port;
  inbox.url = `smtp://127.0.0.1:${inbox.port}`;
  return inbox;
}
