import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { TEST_PROFILE } from './defaults';

const CHANGES_PER_SYNC = 2500;

/** Someone using the API. `call` gives any answer; the other verbs give `data` or throw. */
export function callerAt(url, token = '') {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'accept-language': 'en',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answer = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : {};
    return { status: response.status, headers: response.headers, bytes, ...answer };
  }

  const succeeding = (method) => async (path, body) => {
    const { status, data, error } = await call(method, path, body);
    if (status >= 400) throw new Error(`${method} ${path} gave ${status} ${JSON.stringify(error)}`);
    return data;
  };
  const [get, post, put, patch, del] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(succeeding);

  const sync = (edits, rest = {}) =>
    post('/sync', {
      launchId: randomUUID(),
      changes: edits.map((edit, at) => ({ seq: at + 1, ...edit })),
      ...rest,
    });

  return {
    token,
    call,
    get,
    post,
    put,
    patch,
    delete: del,
    sync,
    /** Stores any number of edits, and throws if one is refused. */
    async save(edits) {
      let known = {};
      for (let start = 0; start < edits.length; start += CHANGES_PER_SYNC) {
        const { verdicts, manifest } = await sync(edits.slice(start, start + CHANGES_PER_SYNC), {
          known,
        });
        const refused = verdicts.find(({ ok }) => !ok);
        if (refused) throw new Error(`An edit was refused: ${JSON.stringify(refused)}`);
        known = manifest;
      }
    },
    upload(path, name, contents, fields = {}) {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, value);
      form.append('file', new Blob([contents]), name);
      return call('POST', path, form);
    },
    /** A connected Socket.IO client, which does not reconnect by itself. */
    socket: () =>
      new Promise((resolve, reject) => {
        const socket = io(url, {
          transports: ['websocket'],
          forceNew: true,
          reconnection: false,
          auth: { token, language: 'en' },
        });
        socket.once('connect', () => resolve(socket)).once('connect_error', reject);
      }),
  };
}

export const freshAddress = () => `${randomUUID()}@example.test`;

/** Ways to get new accounts on a server. Each has a full profile unless told otherwise. */
export function accountsAt(url, tokenFor) {
  async function open(profile, isAdmin) {
    const email = freshAddress();
    const caller = callerAt(url, await tokenFor(email, isAdmin));
    const { id } = await caller.put('/me', { ...TEST_PROFILE, ...profile });
    /** A second session of the same account. */
    const anotherToken = async () => tokenFor(email, isAdmin);
    return { ...caller, id, email, anotherToken };
  }
  return {
    nobody: callerAt(url),
    teacher: (profile = {}) => open(profile, false),
    admin: (profile = {}) => open(profile, true),
  };
}
