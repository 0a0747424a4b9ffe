import type { SharedContent } from '@divit/domain/content/sharedContent';
import type { Day } from '@divit/domain/dates/days';
import type { RecordReader } from '@divit/domain/records/recordSet';
import type { Edit } from '@divit/domain/sync/protocol';
import type { ServerCalls } from '@divit/mobile-app/src/lib/api/serverCalls';
import type { TEST_LOGINS } from './logins';
import type { Random } from './random';

export type SampleContext = {
  today: Day;
  /** What earlier samplers gave. */
  records: RecordReader;
  content: SharedContent;
  random: Random;
  newId: () => string;
};

/** Gives some of the sample teacher's records. */
export type Sampler = (context: SampleContext) => Edit[];

export type SampleLogins = Record<
  keyof typeof TEST_LOGINS,
  ServerCalls & { id: string; token: string }
>;

/** Adds sample data that is not one teacher's records, through the API of either server. */
export type SharedSampler = (logins: SampleLogins, serverUrl: string) => Promise<void>;
