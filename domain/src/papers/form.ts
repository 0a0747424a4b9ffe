import type { z } from 'zod';
import type { Profile } from '../account/profile';
import type { SharedContent } from '../content/sharedContent';
import type { Day } from '../dates/days';
import type { Language } from '../i18n/language';
import type { Outcome } from '../outcomes/outcome';
import type { RecordReader } from '../records/recordSet';
import type { Course } from '../validation/fields';
import type { Paper } from './paper';

/** Who a paper is for, and when. */
export type PaperOwner = { profile: Profile; language: Language; today: Day };

/** What a phone holds without a connection. */
export type HeldSource = PaperOwner & { records: RecordReader; content: SharedContent };

export type PaperSource = HeldSource & {
  /** The server's outcomes for a course that the form's `courses` asked for. */
  sharedOutcomes: (course: Course) => readonly Outcome[];
};

export type PaperForm<Params extends z.ZodObject = z.ZodObject> = {
  params: Params;
  /**
   * The classes whose contents the form reads, so that the server loads no others.
   * Unless given, that is the one in `params.classId`. The account's own records are always there.
   */
  classes?: (params: z.output<Params>) => readonly string[] | 'all';
  /** The courses whose shared outcomes must be fetched first. */
  courses?: (source: HeldSource, params: z.output<Params>) => Course[];
  /** Pure. Throws a Refusal when what it is asked for does not exist. */
  build: (source: PaperSource, params: z.output<Params>) => Paper;
};

export function defineForm<Params extends z.ZodObject>(form: PaperForm<Params>): PaperForm<Params> {
  return form;
}
