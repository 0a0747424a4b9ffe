import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function HomeworkSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
