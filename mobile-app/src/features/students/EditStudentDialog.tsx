import type { Pupil } from '@divit/domain/records/kinds/students';
import { changedFields } from '@divit/domain/records/sameValue';
import { studentUpdate } from '@divit/domain/rosters/rosterEdits';
import { checkNumberIsFree } from '@divit/domain/rosters/studentDraft';
import { FormDialog } from '../../components/forms/FormDialog';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { studentStrings } from './strings';
import { StudentInputs } from './StudentInputs';
import { useStudentForm } from './useStudentForm';

/** `pupil` is the student as she was when the dialog opened. */
export function EditStudentDialog({ pupil, onClose }: { pupil: Pupil; onClose: () => void }) {
  const { save, ledger } = useDesk();
  const form = useStudentForm(pupil);

  function store(draft: Partial<Pupil>) {
    const changes = changedFields(pupil, draft);
    if (changes.number) checkNumberIsFree(ledger.records, pupil.classId, changes.number);
    return save(studentUpdate(pupil.id, changes));
  }

  return (
    <FormDialog
      title={useStrings(studentStrings)('edit')}
      form={form}
      onSave={store}
      onClose={onClose}
    >
      {(submit) => <StudentInputs form={form} onSubmit={submit} />}
    </FormDialog>
  );
}
