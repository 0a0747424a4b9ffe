import { z } from 'zod';
import { idField, wholeField } from '../../validation/fields';
import type { KindDefinition } from '../definition';

export const MOST_BLOCKS = 5;
export const MOST_ROWS = 10;
export const LARGEST_DESK = 2;
export const MOST_SEATS = MOST_ROWS * MOST_BLOCKS * LARGEST_DESK;
export const MOST_PICKS_REMEMBERED = 1000;

/** Left and right are those of a student who faces the board. */
export const ROOM_SIDES = ['left', 'right'] as const;
export type RoomSide = (typeof ROOM_SIDES)[number];

export const seatingPlanFields = z.object({
  classId: idField,
  /** Desks side by side, and one behind another. Until she sets them, they follow the class's size. */
  blocks: wholeField(1, MOST_BLOCKS).nullable().default(null),
  rows: wholeField(1, MOST_ROWS).nullable().default(null),
  deskSize: wholeField(1, LARGEST_DESK).default(LARGEST_DESK),
  /** The windows are across the room from it. */
  doorSide: z.enum(ROOM_SIDES).default('right'),
  /** Numbered from the front left as in the largest room, so a seat keeps its number in any other. */
  seats: z.array(idField.nullable()).max(MOST_SEATS).default([]),
  /** Who has been picked at random in this round, in order. */
  picked: z.array(idField).max(MOST_PICKS_REMEMBERED).default([]),
});
export type SeatingPlan = z.output<typeof seatingPlanFields>;
export type Seats = SeatingPlan['seats'];

/** Each student whom the later phone moved trades places with whoever sits there by now. */
function mergeSeats(seen: Seats, wanted: Seats, stored: Seats): Seats {
  const seats = Array.from({ length: Math.max(wanted.length, stored.length) }, (_, seat) => {
    const id = stored[seat] ?? null;
    return seen.includes(id) && !wanted.includes(id) ? null : id;
  });
  wanted.forEach((id, seat) => {
    if (!id || id === seen[seat]) return;
    const from = seats.indexOf(id);
    if (from >= 0) seats[from] = seats[seat] ?? null;
    seats[seat] = id;
  });
  return seats;
}

export const seatingPlanKind: KindDefinition<typeof seatingPlanFields, SeatingPlan> = {
  fields: seatingPlanFields,
  cellKey: ['classId'],
  references: [{ field: 'classId', kind: 'classes' }],
  merge: { seats: mergeSeats },
};
