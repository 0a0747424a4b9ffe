import { TEST_MONDAY } from './defaults';
import { create } from './edits';

/** The edit that makes a duty list, from duties written as `[day, location, teacher]`. */
export const dutyListOf = (duties, fields = {}) =>
  create('duty-lists', {
    weekStart: TEST_MONDAY,
    entries: duties.map(([day, location, teacher]) => ({ day, location, teacher })),
    ...fields,
  });

export const dutiesIn = ({ entries }) =>
  entries.map(({ day, location, teacher }) => [day, location, teacher]);
