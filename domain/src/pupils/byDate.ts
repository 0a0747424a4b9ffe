type Dated = { date: string; createdAt: string };

export function oldestFirst<Row extends Dated>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => (a.date + a.createdAt < b.date + b.createdAt ? -1 : 1));
}
