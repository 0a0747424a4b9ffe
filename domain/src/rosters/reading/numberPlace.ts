import { distinct, groupInto } from '../../lists';
import { shareOf } from './cellKinds';

/** A whole number in a row. `place` counts cells from the name, and is negative before it. */
type PlacedNumber = { place: number; value: number };

const HIGHEST_MARK = 100;

const countsRows = (values: readonly number[]) =>
  values.length > 1 &&
  (values[0] ?? 0) < HIGHEST_MARK &&
  shareOf(values.slice(1), (value, at) => value === (values[at] ?? 0) + 1) >= 0.75;

const tellsApart = (values: readonly number[]) => distinct(values).length > values.length * 0.6;

/**
 * Which of the rows' numbers is the school number, where no heading says: the nearest before the
 * name that differs from student to student and does not just count the rows.
 */
export function schoolNumberPlace(rows: readonly PlacedNumber[][]) {
  const columns = [...groupInto(rows.flat(), ({ place }) => place)]
    .map(([place, numbers]) => ({ place, values: numbers.map(({ value }) => value) }))
    .filter(({ values }) => values.length * 2 >= rows.length)
    .sort((a, b) => Math.abs(a.place) - Math.abs(b.place));
  const before = columns.filter(({ place }) => place < 0);
  const after = columns.find(({ place, values }) => place > 0 && tellsApart(values));

  const sure = before.find(({ values }) => tellsApart(values) && !countsRows(values));
  const chosen = sure ?? before.find(({ values }) => tellsApart(values)) ?? before[0] ?? after;
  const isCounter = chosen?.values[0] === 1 && countsRows(chosen.values);
  const isContested = isCounter && rows.some(({ length }) => length > 1);
  // Numbers after the name are school numbers if some are too high to be marks.
  const isAfter = isContested && after?.values.some((value) => value > HIGHEST_MARK);
  return {
    place: isAfter ? after?.place : chosen?.place,
    numbersBefore: before.filter(({ values }) => values.length * 2 > rows.length).length,
    isOnlyNumber: columns.length <= 1 || rows.every(({ length }) => length === 1),
    mayBeCounter: isContested && !isAfter,
  };
}
