import type { SchoolClass } from '@divit/domain/records/kinds/classes';

export function InterviewsSection(_props: { schoolClass: SchoolClass }) {
  return null;
}
