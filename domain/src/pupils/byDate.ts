import { compareDays } from '../dates/days';
import type { HomeworkItem } from '../records/kinds/homework';

type Dated = { date: string; createdAt: string };

export function oldestFirst<Row extends Dated>(rows: readonly Row[]): Row[] {
  return [...rows].sort(
    (a, b) => compareDays(a.date, b.date) || compareDays(a.createdAt, b.createdAt),
  );
}

export function byWeek(a: HomeworkItem, b: HomeworkItem): number {
  return compareDays(a.weekStart, b.weekStart) || a.position - b.position;
}
