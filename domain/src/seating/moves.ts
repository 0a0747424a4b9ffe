import type { Pupil } from '../records/kinds/students';
import { inRandomOrder, type Chance } from './chance';
import { furnish, seatNumbers, type Desks, type Room } from './room';

function withSeats({ desks, seats, roster }: Room, changes: Map<number, string | null>): Room {
  const wanted = [...seats];
  for (const [seat, id] of changes) wanted[seat] = id;
  return furnish(desks, wanted, roster);
}

/** Gives the free seats, from the front, to as many of these unseated students as they can take. */
function fillFreeSeats(room: Room, pupils: readonly Pupil[]): Room {
  const free = seatNumbers(room.desks).filter((seat) => !room.seats[seat]);
  return withSeats(room, new Map(free.map((seat, at) => [seat, pupils[at]?.id ?? null])));
}

/** Seats an unseated student, or with null empties the seat. */
export function setSeat(room: Room, seat: number, studentId: string | null): Room {
  return withSeats(room, new Map([[seat, studentId]]));
}

/** With an empty seat, this is a move. */
export function swapSeats(room: Room, one: number, other: number): Room {
  const [first = null, second = null] = [room.seats[one], room.seats[other]];
  return withSeats(
    room,
    new Map([
      [one, second],
      [other, first],
    ]),
  );
}

export const emptyRoom = ({ desks, roster }: Room): Room => furnish(desks, [], roster);

export function shuffleSeats(room: Room, chance: Chance): Room {
  return fillFreeSeats(emptyRoom(room), inRandomOrder(room.roster, chance));
}

/** A student whose desk goes is `moved` to a free seat, or left `standing` when there is none. */
export function changeDesks(before: Room, desks: Desks) {
  const kept = furnish(desks, before.seats, before.roster);
  const displaced = kept.unseated.filter(({ id }) => before.seats.includes(id));
  const room = fillFreeSeats(kept, displaced);
  return {
    room,
    moved: displaced.filter(({ id }) => room.seats.includes(id)),
    standing: displaced.filter(({ id }) => !room.seats.includes(id)),
  };
}
