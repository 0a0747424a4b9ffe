import { teacherProfileSchema, type Profile } from '@divit/domain/account/profile';
import { NO_CONTENT, type HeldContent } from '@divit/domain/content/sharedContent';
import { keyOf } from '@divit/domain/records/catalogue';
import { RecordSet, type RowWrite } from '@divit/domain/records/recordSet';
import { sameValue } from '@divit/domain/records/sameValue';
import {
  CONTENT_BUCKET,
  loadBucket,
  PROFILE_BUCKET,
  unpackBucket,
  type PackedBucket,
} from '@divit/domain/sync/buckets';
import { syncRequestSchema, type SyncAnswer } from '@divit/domain/sync/protocol';
import { z } from 'zod';
import type { Locker } from '../storage/locker';

const FOLDER = 'buckets/';
const CHECKPOINT = 'checkpoint';
const NOTHING_HELD = [null, new Map<string, unknown>()] as const;

const bucketSchema = z.object({
  tag: z.string().max(80),
  contents: z.record(z.string(), z.unknown()),
});
type Bucket = { tag: string; contents: unknown };

export const STORED_PROFILE = FOLDER + PROFILE_BUCKET;

export async function storedProfile(locker: Locker): Promise<Profile | undefined> {
  const { data: bucket } = bucketSchema.safeParse(await locker.read(STORED_PROFILE));
  return teacherProfileSchema.safeParse(bucket?.contents).data;
}

function packedIn(name: string, bucket: Bucket | undefined): PackedBucket {
  if (!bucket || name === PROFILE_BUCKET || name === CONTENT_BUCKET) return {};
  return bucket.contents as PackedBucket;
}

const rowsIn = (name: string, bucket: Bucket | undefined) => unpackBucket(packedIn(name, bucket));

/** The account as the server last described it. */
export class Snapshot {
  checkpoint: string | null = null;
  private readonly buckets = new Map<string, Bucket>();
  /** Buckets that storage does not have as they are here. */
  private readonly unsaved = new Set<string>();

  /** Fills `records` from storage. What is damaged or unreadable is left out, so the next sync brings it anew. */
  async load(locker: Locker, records: RecordSet): Promise<void> {
    const [checkpoint, buckets] = await Promise.all([
      locker.read(CHECKPOINT),
      locker.readFolder(FOLDER),
    ]).catch(() => NOTHING_HELD);
    this.checkpoint = syncRequestSchema.shape.checkpoint.safeParse(checkpoint).data ?? null;
    for (const [name, stored] of buckets) {
      try {
        const bucket = bucketSchema.parse(stored);
        if (name === PROFILE_BUCKET) teacherProfileSchema.parse(bucket.contents);
        loadBucket(records, packedIn(name, bucket));
        this.buckets.set(name, bucket);
      } catch {
        this.unsaved.add(name);
      }
    }
  }

  get profile(): Profile | undefined {
    return this.buckets.get(PROFILE_BUCKET)?.contents as Profile | undefined;
  }

  get content(): HeldContent {
    return (this.buckets.get(CONTENT_BUCKET)?.contents as HeldContent | undefined) ?? NO_CONTENT;
  }

  tags(): Record<string, string> {
    return Object.fromEntries([...this.buckets].map(([name, { tag }]) => [name, tag]));
  }

  /** A fresh copy of the records: as held, or as they would be with an answer taken. */
  copyRecords(answer?: SyncAnswer): RecordSet {
    const records = new RecordSet();
    for (const name of answer ? Object.keys(answer.manifest) : this.buckets.keys()) {
      const contents = answer?.buckets[name];
      const bucket = contents ? { tag: '', contents } : this.buckets.get(name);
      loadBucket(records, packedIn(name, bucket));
    }
    return records;
  }

  /** Brings `records` in line with an answer, leaving equal rows alone so that screens need not redraw. */
  take({ buckets, manifest, checkpoint }: SyncAnswer, records: RecordSet): RowWrite[] {
    const names = [
      ...Object.keys(buckets),
      ...[...this.buckets.keys()].filter((name) => !manifest[name]),
    ];
    const before = names.flatMap((name) => rowsIn(name, this.buckets.get(name)));
    for (const name of names) {
      const tag = manifest[name];
      if (tag) this.buckets.set(name, { tag, contents: buckets[name] });
      else this.buckets.delete(name);
      this.unsaved.add(name);
    }
    this.checkpoint = checkpoint;

    const writes: RowWrite[] = [];
    const arrived = new Set<string>();
    for (const [kind, rows] of names.flatMap((name) => rowsIn(name, this.buckets.get(name)))) {
      for (const row of rows) {
        const key = keyOf(kind, row);
        arrived.add(kind + key);
        if (!sameValue(records.get(kind, key), row)) writes.push(records.write(kind, key, row));
      }
    }
    for (const [kind, rows] of before) {
      for (const key of rows.map((row) => keyOf(kind, row))) {
        if (!arrived.has(kind + key)) writes.push(records.write(kind, key, undefined));
      }
    }
    return writes;
  }

  async save(locker: Locker, receipt: readonly [string, unknown]): Promise<void> {
    const names = [...this.unsaved];
    if (names.length === 0) return;
    const held = names.filter((name) => this.buckets.has(name));
    await locker.remove(
      names.filter((name) => !this.buckets.has(name)).map((name) => FOLDER + name),
    );
    await locker.write([
      ...held.map((name) => [FOLDER + name, this.buckets.get(name)] as const),
      [CHECKPOINT, this.checkpoint],
      receipt,
    ]);
    this.unsaved.clear();
  }
}
