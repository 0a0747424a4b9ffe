import type { Starters } from '../starters';
import { entriesOfYear } from './entriesOfYear';

export const starterCalendar: Starters<'calendar'> = {
  ...entriesOfYear({
    firstTermStart: '2025-09-08',
    firstBreak: '2025-11-10',
    firstTermEnd: '2026-01-16',
    secondTermStart: '2026-02-02',
    secondBreak: '2026-03-16',
    secondTermEnd: '2026-06-26',
    ramadan: '2026-03-20',
    sacrifice: '2026-05-27',
  }),
  ...entriesOfYear({
    firstTermStart: '2026-09-14',
    firstBreak: '2026-11-16',
    firstTermEnd: '2027-01-22',
    secondTermStart: '2027-02-08',
    secondBreak: '2027-03-08',
    secondTermEnd: '2027-06-25',
    ramadan: '2027-03-09',
    sacrifice: '2027-05-16',
  }),
};
