import { keyOf } from '../records/catalogue';
import { namesakesOf } from '../records/classesOfYear';
import type { RecordReader } from '../records/recordSet';

/** Minutes belong to the students, so they pass to another subject that she teaches the same class. */
export function fateOfMinutes(records: RecordReader, classId: string) {
  const drafts = records.all('meeting-drafts').filter(({ circle }) => circle === classId);
  const schoolClass = records.get('classes', classId);
  const [heir] = schoolClass ? namesakesOf(records, schoolClass) : [];
  const passedOn = (heir ? drafts.map((draft) => ({ ...draft, circle: heir.id })) : []).filter(
    (draft) => !records.get('meeting-drafts', keyOf('meeting-drafts', draft)),
  );
  return { passedOn, deleted: drafts.length - passedOn.length };
}

export function classRemovalEdits(records: RecordReader, id: string) {
  return [
    ...fateOfMinutes(records, id).passedOn.map(
      (data) => ({ kind: 'meeting-drafts', op: 'put', data }) as const,
    ),
    { kind: 'classes', op: 'delete', data: { id } } as const,
  ];
}
