import type { Pupil } from '@divit/domain/records/kinds/students';
import { studentDraftSchema } from '@divit/domain/rosters/studentDraft';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const BLANK = { fullName: '', parentName: '', parentRelation: '', parentPhone: '', notes: '' };

export function useStudentForm(pupil?: Pupil) {
  return useSchemaForm(studentDraftSchema, {
    ...BLANK,
    ...pupil,
    number: String(pupil?.number ?? ''),
  });
}
