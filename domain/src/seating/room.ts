import { countFrom } from '../lists';
import {
  LARGEST_DESK,
  MOST_BLOCKS,
  MOST_ROWS,
  MOST_SEATS,
  seatingPlanFields,
  type RoomSide,
  type SeatingPlan,
  type Seats,
} from '../records/kinds/seatingPlans';
import { rosterOf, type Pupil } from '../records/kinds/students';
import type { RecordReader } from '../records/recordSet';
import { changedFields } from '../records/sameValue';
import type { Edit } from '../sync/protocol';

const USUAL = { blocks: 3, fewestRows: 3, mostRows: 8 };

export type Desks = { blocks: number; rows: number; deskSize: number; doorSide: RoomSide };

/** Everyone in `roster` is either in one seat that the desks have, or in `unseated`. */
export type Room = { desks: Desks; seats: Seats; roster: Pupil[]; unseated: Pupil[] };

/** Seat numbers by row from the front, then by desk from the left. */
export function seatRows({ blocks, rows, deskSize }: Desks): number[][][] {
  return countFrom(0, rows - 1).map((row) =>
    countFrom(0, blocks - 1).map((block) => {
      const first = (row * MOST_BLOCKS + block) * LARGEST_DESK;
      return countFrom(first, first + deskSize - 1);
    }),
  );
}

export const seatNumbers = (desks: Desks): number[] => seatRows(desks).flat(2);

export function pupilAt({ roster, seats }: Room, seat: number): Pupil | undefined {
  return roster.find(({ id }) => id === seats[seat]);
}

/** Drops from `wanted` whoever has left the class, sits twice or sits where there is no desk. */
export function furnish(desks: Desks, wanted: Seats, roster: Pupil[]): Room {
  const waiting = new Map(roster.map((pupil) => [pupil.id, pupil]));
  const seats: Seats = Array.from({ length: MOST_SEATS }, () => null);
  for (const seat of seatNumbers(desks)) {
    const id = wanted[seat];
    if (id && waiting.delete(id)) seats[seat] = id;
  }
  return { desks, seats, roster, unseated: [...waiting.values()] };
}

function desksOf(plan: SeatingPlan, pupils: number): Desks {
  const { deskSize, doorSide } = plan;
  const needed = (others: number, fewest: number, most: number) =>
    Math.min(most, Math.max(fewest, Math.ceil(pupils / (others * deskSize))));
  const blocks = plan.blocks ?? needed(USUAL.mostRows, USUAL.blocks, MOST_BLOCKS);
  const rows = plan.rows ?? needed(blocks, USUAL.fewestRows, MOST_ROWS);
  return { blocks, rows, deskSize, doorSide };
}

const planOf = (records: RecordReader, classId: string): SeatingPlan =>
  records.get('seating-plans', classId) ?? seatingPlanFields.parse({ classId });

export function roomOf(records: RecordReader, classId: string): Room {
  const plan = planOf(records, classId);
  const roster = rosterOf(records, classId);
  return furnish(desksOf(plan, roster.length), plan.seats, roster);
}

/** Stores a room. Desks that stand as they were are left out, so that another phone's survive. */
export function roomEdit(records: RecordReader, classId: string, { desks, seats }: Room): Edit {
  const data = { ...changedFields(planOf(records, classId) as Partial<Desks>, desks), seats };
  return { kind: 'seating-plans', op: 'put', data: { ...data, classId } };
}

export const seatedCount = ({ roster, unseated }: Room): number => roster.length - unseated.length;
