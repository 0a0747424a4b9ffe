import type { PickedFile } from '../files/pickedFile';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type QueryValues = Record<string, string | number | undefined>;

export type ServerCall = {
  method: HttpMethod;
  /** Below /api. */
  path: string;
  headers: Record<string, string>;
  query?: QueryValues;
  body?: unknown;
  upload?: { file: PickedFile; fields: Record<string, string> };
  /** A successful answer is a file, given as bytes. */
  download?: true;
};

export type ServerReply = { status: number; body: unknown; headers: Record<string, unknown> };

/** Carries one call. It rejects only when no answer came. */
export type Transport = (call: ServerCall) => Promise<ServerReply>;
