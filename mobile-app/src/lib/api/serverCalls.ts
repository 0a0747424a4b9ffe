import { RENEWED_TOKEN_HEADER } from '@divit/domain/account/signIn';
import type { Language } from '@divit/domain/i18n/language';
import type { Page } from '@divit/domain/paging';
import { DATA_FORMAT, DATA_FORMAT_HEADER } from '@divit/domain/sync/format';
import { problemSchema, Refusal } from '@divit/domain/validation/refusal';
import type { PickedFile } from '../files/pickedFile';
import { commonStrings } from '../i18n/commonStrings';
import type { HttpMethod, QueryValues, ServerCall, ServerReply, Transport } from './transport';

/** Stands for "no answer from Divit's server". */
export const unreachable = () => new Refusal(0, 'unreachable', commonStrings.phrase('unreachable'));

export type Credentials = {
  token: () => string;
  onRenewed: (token: string) => void;
  onRejected: (refusal: Refusal) => void;
};

function refusalIn({ status, body }: ServerReply): Refusal {
  const { data: problem } = problemSchema.safeParse((body as { error?: unknown } | null)?.error);
  // A proxy or a school's captive portal answered. Its 401 must not sign anyone out.
  if (!problem) return unreachable();
  const fields = Object.entries(problem.fields ?? {}).map(
    ([name, text]) => [name, () => text] as const,
  );
  return new Refusal(status, problem.code, () => problem.message, fields, problem.detail);
}

/** A filter or a proxy can answer 200 in the server's place, and nothing has been done then. */
function isFromDivit({ body, headers }: ServerReply): boolean {
  if (ArrayBuffer.isView(body)) return !String(headers['content-type']).startsWith('text/html');
  return typeof body === 'object' && body !== null && 'data' in body;
}

/** The API as features use it. Every failure is a Refusal. */
export function serverCalls(
  transport: Transport,
  language: () => Language,
  credentials?: Credentials,
) {
  async function call<Body>(request: Omit<ServerCall, 'headers'>): Promise<Body> {
    const headers = {
      'accept-language': language(),
      [DATA_FORMAT_HEADER]: String(DATA_FORMAT),
      ...(credentials && { authorization: `Bearer ${credentials.token()}` }),
    };
    const reply = await transport({ ...request, headers }).catch(() => {
      throw unreachable();
    });

    if (reply.status >= 400) {
      const refusal = refusalIn(reply);
      if (refusal.status === 401) credentials?.onRejected(refusal);
      throw refusal;
    }
    if (!isFromDivit(reply)) throw unreachable();
    const renewed = reply.headers[RENEWED_TOKEN_HEADER];
    if (typeof renewed === 'string') credentials?.onRenewed(renewed);
    return reply.body as Body;
  }

  const dataOf = async <Data>(request: Omit<ServerCall, 'headers'>) =>
    (await call<{ data: Data }>(request)).data;

  return {
    get: <Data>(path: string, query?: QueryValues) => dataOf<Data>({ method: 'GET', path, query }),
    page: <Item>(path: string, query?: QueryValues) =>
      call<Page<Item>>({ method: 'GET', path, query }),
    send: <Data>(method: HttpMethod, path: string, body?: unknown) =>
      dataOf<Data>({ method, path, body }),
    upload: <Data>(path: string, file: PickedFile, fields: Record<string, string> = {}) =>
      dataOf<Data>({ method: 'POST', path, upload: { file, fields } }),
    download: (path: string) => call<Uint8Array>({ method: 'GET', path, download: true }),
  };
}

export type ServerCalls = ReturnType<typeof serverCalls>;
