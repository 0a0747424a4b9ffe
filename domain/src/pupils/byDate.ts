import type { HomeworkItem } from '../records/kinds/homework';

type Dated = { date: string; createdAt: string };

export function oldestFirst<Row extends Dated>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => (a.date + a.createdAt < b.date + b.createdAt ? -1 : 1));
}

export function byWeek(a: HomeworkItem, b: HomeworkItem): number {
  if (a.weekStart === b.weekStart) return a.position - b.position;
  return a.weekStart < b.weekStart ? -1 : 1;
}
