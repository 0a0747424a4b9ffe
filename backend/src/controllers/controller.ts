import type { Language } from '@divit/domain/i18n/language';
import type { Page } from '@divit/domain/paging';
import type { z } from 'zod';
import type { Backend } from '../backend';
import type { Caller } from '../services/sessions.service';

export type Upload = { name: string; bytes: Buffer };
export type Download = { name: string; bytes: Uint8Array };

/** What a route takes and gives. Input is checked against it, and OpenAPI is made from it. */
export type Contract = {
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Shown in OpenAPI in place of `body`, where the service does the checking. */
  documentedBody?: z.ZodType;
  /** Takes multipart form data: one `file` of at most this size, and `body` as text fields. */
  uploadBytes?: number;
} & (
  | { answer: z.ZodType; created?: true }
  | { page: z.ZodType }
  /** An item of a list of any length, whose controller gives the whole answer gzipped. */
  | { list: z.ZodType }
  /** The media type of a file that is sent as it is. */
  | { download: string }
);

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export type Call<Of extends Contract = Contract> = {
  backend: Backend;
  language: Language;
  ip: string;
  /** Not to be read on a route that is open to anyone. */
  caller: Caller;
  /** The id in the path's `:id`, or in another of its parameters. A malformed one is a 404. */
  pathId: (name?: string) => string;
  query: Parsed<Of['query']>;
  body: Parsed<Of['body']>;
  file: Of['uploadBytes'] extends number ? Upload : Upload | undefined;
};

type Result<Of extends Contract> = Of extends { answer: z.ZodType }
  ? z.output<Of['answer']>
  : Of extends { page: z.ZodType }
    ? Page<z.output<Of['page']>>
    : Of extends { list: z.ZodType }
      ? Buffer
      : Download;

export type Controller = { contract: Contract; handle: (call: never) => unknown };

export function controller<Of extends Contract>(
  contract: Of,
  handle: (call: Call<Of>) => Promise<Result<Of>> | Result<Of>,
): Controller {
  return { contract, handle };
}
