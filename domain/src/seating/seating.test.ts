import { seededRandom } from '@divit/dev/sample/random';
import { classWith, put, remove } from '@divit/test/support/edits';
import { manyNames } from '@divit/test/support/homeworkClass';
import { paperSource } from '@divit/test/support/paperSource';
import { expect, test } from 'vitest';
import { countFrom } from '../lists';
import { pickNext } from './chance';
import { changeDesks, setSeat, shuffleSeats, swapSeats } from './moves';
import { roomOf, seatedCount, seatNumbers } from './room';

const idsOf = (pupils) => pupils.map(({ id }) => id);

function classroom(size) {
  const made = classWith(manyNames(size));
  const source = paperSource(made);
  const random = seededRandom(size);
  return {
    ...made,
    ...source,
    random,
    room: shuffleSeats(roomOf(source.records, made.classId), random.next),
  };
}

test.each([1, 35, 60, 100])('before she sets the desks, the room fits a class of %i', (size) => {
  expect(seatedCount(classroom(size).room)).toBe(size);
});

test('fewer desks move students to free seats, and name those left without one', () => {
  const { room } = classroom(20);
  const changed = changeDesks(room, { ...room.desks, blocks: 2 });
  expect([changed.moved.length, changed.standing.length]).toEqual([2, 4]);
  expect(changed.room.unseated).toEqual(changed.standing);
  expect(changed.room.seats.slice(0, 4)).toEqual(room.seats.slice(0, 4));
});

test('more desks move nobody', () => {
  const { room } = classroom(20);
  expect(changeDesks(room, { ...room.desks, blocks: 5, rows: 9 }).room.seats).toEqual(room.seats);
});

test('deleting a student empties her seat and no other', () => {
  const { room, records, apply, classId } = classroom(20);
  apply(put('seating-plans', { classId, ...room.desks, seats: room.seats }));
  apply(remove('students', { id: room.seats[2] }));
  expect(roomOf(records, classId)).toMatchObject({ seats: room.seats.with(2, null), unseated: [] });
});

test('a stored plan that seats one student twice and another off the desks still shows each once', () => {
  const { records, apply, classId, studentIds } = classroom(2);
  const [twice, outside] = studentIds;
  apply(put('seating-plans', { classId, blocks: 1, rows: 1, seats: [twice, twice, outside] }));
  const room = roomOf(records, classId);
  expect([room.seats.filter(Boolean), idsOf(room.unseated)]).toEqual([[twice], [outside]]);
});

test('whatever she does, each student is in one seat or in the list of the unseated', () => {
  const { random, studentIds, ...start } = classroom(35);
  const anySeat = (room) => random.pick(seatNumbers(room.desks));
  const anyDesks = () => ({
    blocks: random.between(1, 5),
    rows: random.between(1, 10),
    deskSize: random.between(1, 2),
  });
  const moves = [
    (room) => swapSeats(room, anySeat(room), anySeat(room)),
    (room) => setSeat(room, anySeat(room), room.unseated[0]?.id ?? null),
    (room) => shuffleSeats(room, random.next),
    (room) => changeDesks(room, { ...room.desks, ...anyDesks() }).room,
  ];
  let { room } = start;
  for (let step = 0; step < 400; step++) {
    room = random.pick(moves)(room);
    const seated = seatNumbers(room.desks).flatMap((seat) => room.seats[seat] ?? []);
    expect([...seated, ...idsOf(room.unseated)].sort()).toEqual(studentIds.toSorted());
  }
});

test('everyone is picked once in a round, and nobody twice running between rounds', () => {
  const { room, random, studentIds } = classroom(3);
  let round = [];
  const picks = countFrom(1, 90).map(() =>
    (round = pickNext(room.roster, round, random.next)).at(-1),
  );
  for (let start = 0; start < picks.length; start += 3)
    expect(picks.slice(start, start + 3).sort()).toEqual(studentIds.toSorted());
  expect(picks.filter((id, at) => id === picks[at - 1])).toEqual([]);
});

test('a class of one can be picked from again', () => {
  const { room, random, studentIds } = classroom(1);
  expect(pickNext(room.roster, studentIds, random.next)).toEqual(studentIds);
});
