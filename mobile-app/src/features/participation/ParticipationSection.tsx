import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function ParticipationSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
