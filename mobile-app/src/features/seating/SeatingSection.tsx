import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function SeatingSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
