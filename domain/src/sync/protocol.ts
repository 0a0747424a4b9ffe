import { z } from 'zod';
import type { ProfilePatch } from '../account/profile';
import type { InputOf, RecordKind } from '../records/catalogue';
import type { NewRequest } from '../requests/request';
import { idField, wholeField } from '../validation/fields';
import { problemSchema } from '../validation/refusal';

export const MAX_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_CHANGES_PER_SYNC = 10_000;

/** The socket event that tells a teacher's devices that her records have changed. */
export const RECORDS_CHANGED = 'records:changed';
/** The socket event that tells every device that shared content has changed. */
export const CONTENT_CHANGED = 'content:changed';

/** The record as a form opened it. Left out, it is the record as the phone holds it. */
type Seen<Kind extends RecordKind> = { seen?: Partial<InputOf<Kind>> };

type EditOf<Kind extends RecordKind> =
  | { kind: Kind; op: 'create' | 'put'; data: InputOf<Kind> & Seen<Kind> }
  | { kind: Kind; op: 'update' | 'delete'; data: Partial<InputOf<Kind>> & Seen<Kind> };

/** Whatever a teacher can do without a connection. */
export type Edit =
  | { [Kind in RecordKind]: EditOf<Kind> }[RecordKind]
  | { kind: 'me'; op: 'update'; data: ProfilePatch }
  | { kind: 'requests'; op: 'create'; data: NewRequest & { id: string } };

// Loose on purpose: a change that makes no sense gets its own verdict and spares its batch.
const changeSchema = z.object({
  seq: wholeField(0, 2 ** 31 - 1),
  kind: z.string().max(40),
  op: z.string().max(10),
  data: z.unknown(),
});
export type Change = z.output<typeof changeSchema>;

export const syncRequestSchema = z.object({
  launchId: idField,
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_SYNC).default([]),
  known: z.record(z.string().max(80), z.string().max(80)).default({}),
  /** From the last answer that the phone took. A server that never gave it has been restored. */
  checkpoint: z
    .string()
    .regex(/^[\w.-]{1,40}$/)
    .nullish(),
});
export type SyncRequest = z.output<typeof syncRequestSchema>;

const verdictSchema = z.object({ seq: z.int(), ok: z.boolean(), error: problemSchema.optional() });
export type Verdict = z.output<typeof verdictSchema>;

export const syncAnswerSchema = z.object({
  verdicts: z.array(verdictSchema),
  /** The contents of each bucket whose tag differs from the one in `known`. */
  buckets: z.record(z.string(), z.unknown()),
  /** The tag of every bucket that the account has. */
  manifest: z.record(z.string(), z.string()),
  checkpoint: z.string().nullable(),
  /** The server is behind what this phone has seen, and has applied none of the changes. */
  restored: z.boolean(),
});
export type SyncAnswer = z.output<typeof syncAnswerSchema>;
