import { EventEmitter } from 'node:events';
import { starterContent } from '@divit/backend/content/starterContent';
import { accessRefusals } from '@divit/domain/account/signIn';
import { missingRecord, Refusal } from '@divit/domain/validation/refusal';
import type { ServerCall, ServerReply } from '@divit/mobile-app/src/lib/api/transport';
import { accountRoutes } from './account';
import { contentRoutes } from './content';
import { forumRoutes } from './forum';
import { libraryRoutes } from './library';
import { messageEvents, messageRoutes } from './messages';
import { outcomeRoutes } from './outcomes';
import { recordRoutes } from './records';
import { requestRoutes } from './requests';
import { rosterRoutes } from './rosters';
import { accountFor, callerOf, openSession, signInRoutes } from './signIn';
import type { MemoryCall, MemoryRoutes, MemoryState } from './state';
import { syncRoutes } from './sync';

const ROUTES = Object.entries<MemoryRoutes[string]>({
  'GET /health': () => ({ status: 'ok' }),
  ...signInRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...recordRoutes,
  ...rosterRoutes,
  ...outcomeRoutes,
  ...requestRoutes,
  ...libraryRoutes,
  ...contentRoutes,
  ...forumRoutes,
  ...messageRoutes,
}).map(([route, handle]) => ({
  pattern: new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`),
  handle,
}));

const OPEN_PATHS = /^\/(health|auth\/code|auth\/signin|terms)$/;

/** As it would be after crossing a network. */
const copied = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value ?? null));

/** A stand-in for Divit's server that runs the domain's rules over maps. */
export function createMemoryServer(options: Partial<Pick<MemoryState, 'clock' | 'onMail'>> = {}) {
  const devices = new EventEmitter();
  const state: MemoryState = {
    clock: () => new Date(),
    onMail: () => undefined,
    ...options,
    content: starterContent(),
    accounts: new Map(),
    sessions: new Map(),
    mailFailure: null,
    emit: (userId, event, payload) => devices.emit(userId, event, copied(payload)),
  };

  const callBy = (
    token: string,
    language: string | undefined,
    { query = {}, body, file }: Partial<MemoryCall>,
  ): MemoryCall => ({
    state,
    language: language?.startsWith('en') ? 'en' : 'tr',
    ids: [],
    query,
    body,
    file,
    get account() {
      return callerOf(state, token).account;
    },
    get sessionId() {
      return callerOf(state, token).sessionId;
    },
  });

  async function answer({
    method,
    path,
    headers,
    query = {},
    body,
    upload,
  }: ServerCall): Promise<ServerReply> {
    const call = callBy(
      headers.authorization?.replace('Bearer ', '') ?? '',
      headers['accept-language'],
      {
        query: Object.fromEntries(
          Object.entries(copied(query)).map(([name, value]) => [name, String(value)]),
        ),
        body: copied(upload?.fields ?? body ?? {}),
        file: upload && {
          name: upload.file.name,
          bytes: new Uint8Array(await (upload.file.part as Blob).arrayBuffer()),
        },
      },
    );
    try {
      const route = ROUTES.find(({ pattern }) => pattern.test(`${method} ${path}`));
      if (!route) throw missingRecord();
      call.ids = route.pattern.exec(`${method} ${path}`)?.slice(1) ?? [];
      const isAdmin = !OPEN_PATHS.test(path) && call.account.profile.isAdmin;
      if (path.startsWith('/admin/') && !isAdmin) throw accessRefusals.adminsOnly();

      const result = await route.handle(call);
      if (result instanceof Uint8Array) return { status: 200, headers: {}, body: result };
      const isPage = typeof result === 'object' && result !== null && 'nextCursor' in result;
      return { status: 200, headers: {}, body: copied(isPage ? result : { data: result }) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, headers: {}, body: { error: error.describe(call.language) } };
    }
  }

  /** One device's socket: an emitter that answers each event with its acknowledgement. */
  function connect(
    token: string,
    language: string | undefined,
    onEvent: (event: string, payload: unknown) => void,
  ) {
    const { id } = callerOf(state, token).account.profile;
    devices.on(id, onEvent);
    return {
      ask(event: string, body: unknown): unknown {
        const call = callBy(token, language, { body: copied(body) });
        try {
          return copied(messageEvents[event]?.(call));
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          return { error: error.describe(call.language) };
        }
      },
      disconnect: () => void devices.off(id, onEvent),
    };
  }

  function tokenFor(email: string, isAdmin: boolean): string {
    const account = accountFor(state, email, 'tr');
    account.profile.isAdmin = isAdmin;
    return openSession(state, account);
  }
  return { state, answer, connect, tokenFor };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
