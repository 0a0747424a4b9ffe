import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function AssessmentsSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
