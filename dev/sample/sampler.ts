import type { SharedContent } from '@divit/domain/content/sharedContent';
import type { Day } from '@divit/domain/dates/days';
import type { RecordReader } from '@divit/domain/records/recordSet';
import type { Edit } from '@divit/domain/sync/protocol';
import type { ServerCalls } from '@divit/mobile-app/src/lib/api/serverCalls';
import type { TEST_LOGINS } from './logins';
import type { Random } from './random';

/** Gives some of the sample teacher's records. `records` holds what earlier samplers gave. */
export type Sampler = (context: {
  today: Day;
  records: RecordReader;
  content: SharedContent;
  random: Random;
  newId: () => string;
}) => Edit[];

export type SampleLogins = Record<
  keyof typeof TEST_LOGINS,
  ServerCalls & { id: string; token: string }
>;

/** Adds sample data that is not one teacher's records, through the API of either server. */
export type SharedSampler = (logins: SampleLogins, serverUrl: string) => Promise<void>;
