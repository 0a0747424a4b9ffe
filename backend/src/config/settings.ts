import { z } from 'zod';
import { StartupError } from './startupError';

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(URL.parse(url)?.hostname ?? '');
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const address = (pattern: RegExp, example: string) =>
  z.string().refine((url) => pattern.test(url), `must look like ${example}`);
const whole = (min: number, max: number) =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

export const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtp://user:password@host:587').refine(
    (url) => URL.canParse(url),
    'is not a valid address',
  ),
  MAIL_FROM: address(/\S@\S/, 'Divit <divit@example.org>'),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://divit.example.org', abort: true })
    .refine(
      (url) => url.startsWith('https:') || isLoopback(url),
      'must be https, except on loopback',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(4000),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a time zone such as Europe/Istanbul')
    .default('Europe/Istanbul'),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker'], 'must be all, api or worker').default('all'),
  DATABASE_CONNECTIONS: whole(4, 200).default(12),
  TRUSTED_PROXIES: list
    .pipe(
      z.array(
        z.union(
          [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list addresses or subnets, such as loopback,10.0.0.0/8',
        ),
      ),
    )
    .default(['loopback']),
  BROWSER_ORIGINS: list.default([]),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});
export type Settings = z.output<typeof settingsSchema>;

/** Reads `settingsSchema`, or a part of it. An empty setting counts as unset. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `The setting ${name} ${name in given ? message : 'is missing'}.`;
  });
  throw new StartupError(faults.join('\n'));
}
