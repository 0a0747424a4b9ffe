import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function HealthSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
