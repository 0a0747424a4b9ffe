import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function ParentsSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
