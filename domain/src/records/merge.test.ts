import { randomUUID } from 'node:crypto';
import { dutiesIn, dutyListOf } from '@divit/test/support/duties';
import { put, update } from '@divit/test/support/edits';
import { paperSource } from '@divit/test/support/paperSource';
import { assessedClass, FORTY_SIXTY } from '@divit/test/support/scoring';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withLocationRenamed, withName } from '../duty/posts';
import { withEntry } from '../meetings/agenda';
import { draftEdit } from '../meetings/draftEdits';
import { meetingOf } from '../meetings/meeting';
import { participationTotals } from '../participation/totals';
import { ownOutcomesEdit, ownOutcomesOf } from '../plans/ownPlan';
import { changeDesks, setSeat, swapSeats } from '../seating/moves';
import { roomEdit, roomOf } from '../seating/room';
import { definitionOf, keyOf } from './catalogue';
import { byItem, withSeen } from './merge';

const NAMES = ['Ali', 'Ece', 'Can', 'Nil'];
const [FORTY, SIXTY] = FORTY_SIXTY;

/** The server's records after each phone, starting from the same ones, has sent one edit. */
function afterPhones(edits, ...phones) {
  const { records, apply } = paperSource({ edits });
  const sent = phones.map((makeEdit) => {
    const { kind, op, data } = makeEdit(records);
    const held = records.get(kind, keyOf(kind, data));
    return JSON.parse(JSON.stringify({ kind, op, data: withSeen(definitionOf(kind), data, held) }));
  });
  sent.forEach(apply);
  return records;
}

test('a list keeps what either phone added, and loses only what one of them removed', () => {
  const list = fc.shuffledSubarray([...'abcdefg']);
  const merge = byItem(String);
  const holds = (seen, wanted, stored) => {
    const isRemoved = (item) =>
      seen.includes(item) && !(wanted.includes(item) && stored.includes(item));
    const kept = [...new Set([...wanted, ...stored])].filter((item) => !isRemoved(item));
    expect(merge(seen, wanted, stored).sort()).toEqual(kept.sort());
    expect([merge(seen, wanted, seen), merge(seen, seen, stored)]).toEqual([wanted, stored]);
  };
  fc.assert(fc.property(list, list, list, holds), { seed: 9, numRuns: 300 });
});

describe('a seating plan changed on two phones', () => {
  const { classId, studentIds, edits } = assessedClass(NAMES);
  const [ali, ece, can, nil] = studentIds;
  const seated = [
    ...edits,
    put('seating-plans', { classId, blocks: 3, rows: 3, seats: studentIds }),
  ];
  const roomAfter = (start, ...moves) => {
    const asPhone = (move) => (records) =>
      roomEdit(records, classId, move(roomOf(records, classId)));
    return roomOf(afterPhones(start, ...moves.map(asPhone)), classId);
  };
  const swap = (one, other) => (room) => swapSeats(room, one, other);
  const seat = (number, id) => (room) => setSeat(room, number, id);

  test('keeps both swaps', () => {
    expect(roomAfter(seated, swap(0, 1), swap(2, 3)).seats.slice(0, 4)).toEqual([
      ece,
      ali,
      nil,
      can,
    ]);
  });

  test('keeps both first students when neither phone had a plan', () => {
    expect(roomAfter(edits, seat(0, ali), seat(1, ece)).seats.slice(0, 2)).toEqual([ali, ece]);
  });

  test('seats a student whom both moved where the later put her', () => {
    const { seats } = roomAfter(seated, swap(0, 4), swap(0, 5));
    expect(seats.slice(0, 6)).toEqual([null, ece, can, nil, null, ali]);
  });

  test('leaves everyone in exactly one seat, whichever seats the two swap', () => {
    const aSwap = fc.tuple(fc.nat(5), fc.nat(5));
    const holds = (first, second) => {
      const { seats } = roomAfter(seated, swap(...first), swap(...second));
      expect(seats.filter(Boolean).sort()).toEqual(studentIds.toSorted());
    };
    fc.assert(fc.property(aSwap, aSwap, holds), { seed: 9, numRuns: 100 });
  });

  test('takes out the student whom one phone unseated, not the one who sits there by now', () => {
    const { seats } = roomAfter(seated, swap(0, 1), seat(0, null));
    expect(seats.slice(0, 4)).toEqual([ece, null, can, nil]);
  });

  test('keeps the desks that one added while the other swapped seats', () => {
    const addRows = (room) => changeDesks(room, { ...room.desks, rows: 6 }).room;
    const { desks, seats } = roomAfter(seated, addRows, swap(0, 1));
    expect([desks.rows, seats[0]]).toEqual([6, ece]);
  });
});

test('names written into different cells of a duty week on several phones all stay', () => {
  const made = dutyListOf(
    [
      [1, 'Bahçe', 'Ali'],
      [2, 'Kantin', 'Ece'],
    ],
    { locations: ['Bahçe', 'Kantin'] },
  );
  const { id } = made.data;
  const amend =
    (rule, ...rest) =>
    (records) =>
      update('duty-lists', { id, ...rule(records.need('duty-lists', id), ...rest) });
  const list = afterPhones(
    [made],
    amend(withName, { weekday: 2, location: 'Kantin' }, 'Ece', 'Can'),
    amend(withLocationRenamed, 'Bahçe', 'Ön bahçe'),
    amend(withName, { weekday: 3, location: 'Kantin' }, '', 'Nil'),
    amend(withName, { weekday: 1, location: null }, '', 'Nermin'),
    amend(withName, { weekday: 2, location: null }, '', 'Tarık'),
  ).need('duty-lists', id);
  expect(dutiesIn(list).sort()).toEqual([
    [1, 'Ön bahçe', 'Ali'],
    [2, 'Kantin', 'Can'],
    [3, 'Kantin', 'Nil'],
  ]);
  expect(list).toMatchObject({
    locations: ['Ön bahçe', 'Kantin'],
    administrators: [{ name: 'Nermin' }, { name: 'Tarık' }],
  });
});

test('project topics given on two phones both stay', () => {
  const { assessmentId: id, studentIds, edits } = assessedClass(NAMES, { kind: 'project' });
  const topics = (...texts) =>
    update('assessments', {
      id,
      participants: texts.map((topic, at) => ({ studentId: studentIds[at], topic })),
    });
  const records = afterPhones(
    [...edits, topics('', '')],
    () => topics('Simetri', ''),
    () => topics('', 'Oran', 'Pi'),
  );
  expect(records.need('assessments', id)).toMatchObject(topics('Simetri', 'Oran', 'Pi').data);
});

test('outcomes given to two questions on two phones both stay', () => {
  const { assessmentId: id, edits } = assessedClass(NAMES, { kind: 'exam' });
  const [first, second] = [
    { ...FORTY, outcome: 'Oran kurar.' },
    { ...SIXTY, outcome: 'Açı ölçer.' },
  ];
  const key =
    (...criteriaSnapshot) =>
    () =>
      update('assessments', { id, criteriaSnapshot });
  const records = afterPhones(edits, key(first, SIXTY), key(FORTY, second));
  expect(records.need('assessments', id).criteriaSnapshot).toEqual([first, second]);
});

test('a set takes one phone’s wording and the other’s order, but never points that miss 100', () => {
  const { setId: id, edits } = assessedClass(NAMES);
  const after = (...versions) =>
    afterPhones(
      edits,
      ...versions.map((criteria) => () => update('criteria-sets', { id, criteria })),
    ).need('criteria-sets', id).criteria;
  const reworded = { ...FORTY, label: 'Özen' };
  expect(after([reworded, SIXTY], [SIXTY, FORTY])).toEqual([SIXTY, reworded]);

  const withAnother = (label) => [
    FORTY,
    { ...SIXTY, maxScore: 50 },
    { id: label, label, maxScore: 10 },
  ];
  expect(after(withAnother('Sunum'), withAnother('Kaynak'))).toEqual(withAnother('Kaynak'));
});

test.each([
  [0, 1, 1, 2],
  [1, 0, 2, 1],
  [2, 0, 1, 0],
])(
  '%i pluses that one phone makes %i and the other %i become %i',
  (before, first, second, after) => {
    const { studentIds, edits } = assessedClass(NAMES);
    const giving = (plus) => () =>
      put('participation', { studentId: studentIds[0], date: '2026-03-04', plus });
    const records = afterPhones([...edits, giving(before)()], giving(first), giving(second));
    expect(participationTotals(records, studentIds[0]).plus).toBe(after);
  },
);

test.each([undefined, 7, 'text', { locations: 'text' }, { locations: [null] }])(
  'an edit whose `seen` is %j is stored all the same',
  (seen) => {
    const made = dutyListOf([], { locations: ['Bahçe'] });
    const edit = update('duty-lists', { id: made.data.id, locations: ['Kantin'], seen });
    const [list] = paperSource({ edits: [made, edit] }).records.all('duty-lists');
    expect(list.locations).toEqual(['Kantin']);
  },
);

test('minutes begun on four phones keep each one’s room, new item, rewording and dropped item', () => {
  const kind = { meetingType: 'subjectGroup', term: 'second' };
  const meetingIn = (records) => meetingOf({ ...paperSource(), records }, kind);
  const worded = (id, title) => ({ id, wording: { title, text: 'Görüşüldü.', decision: '' } });
  const sample = meetingIn(paperSource().records).agenda.map(({ entry }) => entry);
  const [reworded, added] = [worded(sample[0].id, 'Açılış'), worded(randomUUID(), 'Gezi')];

  const records = afterPhones(
    [put('meeting-drafts', { ...kind, term: 'first', place: 'Kütüphane' })],
    ...[
      { place: 'Salon' },
      { agenda: withEntry(sample, added) },
      { agenda: withEntry(sample, reworded) },
      { agenda: sample.toSpliced(1, 1) },
    ].map((patch) => (held) => draftEdit(meetingIn(held), patch)),
  );
  expect(meetingIn(records).draft).toMatchObject({
    place: 'Salon',
    agenda: [reworded, ...sample.slice(2, -1), added, sample.at(-1)],
  });
});

test('her own outcomes keep what each phone changed, and their repeats', () => {
  const course = { subject: 'Satranç', grade: 5 };
  const listing =
    (...texts) =>
    (records) =>
      ownOutcomesEdit(
        records,
        course,
        texts.map((text) => ({ text })),
      );
  const records = afterPhones(
    [listing('Tekrar', 'Şah', 'Tekrar')(paperSource().records)],
    listing('Tekrar', 'Şah', 'Tekrar', 'Mat'),
    listing('Tekrar', 'Rok', 'Tekrar'),
  );
  expect(ownOutcomesOf(records, course).map(({ text }) => text)).toEqual([
    'Tekrar',
    'Rok',
    'Tekrar',
    'Mat',
  ]);
});

test('the first outcomes of a course, typed on two phones, all stay', () => {
  const course = { subject: 'Satranç', grade: 5 };
  const adding = (text) => (records) => ownOutcomesEdit(records, course, [{ text }]);
  const records = afterPhones([], adding('Şah'), adding('Mat'));
  expect(ownOutcomesOf(records, course)).toMatchObject([{ text: 'Şah' }, { text: 'Mat' }]);
});
