import type { z } from 'zod';
import type { SharedContent } from '../content/sharedContent';
import type { Day } from '../dates/days';
import type { RecordKind } from './catalogue';
import type { Merger } from './merge';
import type { RecordReader } from './recordSet';

export type AnyRow = Readonly<Record<string, unknown>>;

/** A record with an id also knows when it first reached the server. */
export type Stamped<Fields> = Fields & { createdAt: string };

/** What rules may know besides the records. The caller owns the clock and randomness. */
export type RuleContext = { today: Day; now: Date; content: SharedContent; newId: () => string };

export type Reference = {
  field: string;
  kind: RecordKind;
  /** Set when the row only uses its target: it may do without, and it blocks the target's deletion. */
  borrowed?: true;
};

export type KindDefinition<Schema extends z.ZodObject = z.ZodObject, Row = AnyRow> = {
  /** What a client may send. */
  fields: Schema;
  /** Set for a cell: these fields name it instead of an id, and it is written with `put`. */
  cellKey?: readonly (keyof Row & string)[];
  /** What the row hangs under. The first is its parent, by which rows are listed. */
  references?: readonly Reference[];
  /**
   * A field that holds an id in some rows only. Such a row needs that record and is deleted with it,
   * but stays in the account's buckets, and no foreign key guards it.
   */
  tiedTo?: Reference;
  /** Fields that never change once stored. An id record's references never do. */
  fixed?: readonly (keyof Row & string)[];
  /** Fields in which two phones' changes are joined. In any other, the later replaces the earlier. */
  merge?: { [Field in keyof z.output<Schema>]?: Merger<z.output<Schema>[Field]> };
  /** What the merging fields count as while a cell is empty. */
  empty?: Partial<z.output<Schema>>;
  /** How many one account may hold. Left out only where the key allows few. */
  limit?: number;
  /** Keeps the rows in the bucket of the classes themselves, for a kind that is read across classes. */
  besideClasses?: true;
  /** Splits the rows of one class, or of the account, into buckets that sync on their own. */
  shelf?: (row: Row, records: RecordReader) => string;
  /**
   * Checks what the schema cannot and derives the rest of the row; null leaves a cell empty.
   * On the server, `records` holds only the row and what it refers to, directly or not.
   */
  settle?: (
    draft: z.output<Schema>,
    context: RuleContext & { records: RecordReader; previous: Row | undefined },
  ) => Omit<Row, 'createdAt'> | null;
};
