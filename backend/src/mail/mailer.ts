import { createTransport, type SendMailOptions } from 'nodemailer';
import { isLoopback, type Settings } from '../config/settings';

type OutgoingMail = Pick<SendMailOptions, 'attachments' | 'messageId'> & {
  to: string;
  subject: string;
  text: string;
};

export type Mailer = { send: (mail: OutgoingMail) => Promise<void>; close: () => void };

export function openMailer(settings: Settings, timeoutMs: number): Mailer {
  const local = isLoopback(settings.SMTP_URL);
  const transport = createTransport(
    {
      url: settings.SMTP_URL,
      pool: true,
      // Retries belong to the job queue, which backs off.
      maxRequeues: 0,
      requireTLS: !local,
      ignoreTLS: local,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    { from: settings.MAIL_FROM },
  );

  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, to: { name: '', address: to } });
    },
    close: () => transport.close(),
  };
}
