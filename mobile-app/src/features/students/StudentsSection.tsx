import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function StudentsSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
