import { enrolment } from '@divit/domain/rosters/rosterEdits';
import type { ListedStudent } from '@divit/domain/rosters/rosterPreview';
import { checkNumberIsFree } from '@divit/domain/rosters/studentDraft';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Notice } from '../../components/Notice';
import { pupilLabel } from '../../components/PupilLine';
import { useConfirmLeaving } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSchemaForm';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useServices } from '../../providers/session';
import { studentStrings } from './strings';
import { StudentInputs } from './StudentInputs';
import { useStudentForm } from './useStudentForm';

/** The return key saves a student and starts on the next, so a class can be typed without a tap. */
export function AddStudentDialog({ classId, onClose }: { classId: string; onClose: () => void }) {
  const t = useStrings(studentStrings);
  const common = useStrings(commonStrings);
  const confirmLeaving = useConfirmLeaving();
  const { save, ledger } = useDesk();
  const { newId } = useServices();
  const form = useStudentForm();
  const [lastAdded, setLastAdded] = useState('');

  async function enrol(student: ListedStudent) {
    checkNumberIsFree(ledger.records, classId, student.number);
    await save(enrolment(student, classId, newId()));
  }

  const another = useSubmit(form, async (student) => {
    await enrol(student);
    setLastAdded(pupilLabel(student));
    form.reset(undefined, { keepFieldsRef: true });
    form.setFocus('number');
  });

  const last = useSubmit(form, (student) => enrol(student).then(onClose));

  const { isDirty } = form.formState;
  const close = async () => (!isDirty || (await confirmLeaving())) && onClose();

  return (
    <Dialog
      title={t('add')}
      onClose={close}
      footer={
        <SubmitBar
          {...last}
          {...(lastAdded && !isDirty && { label: common('done'), submit: onClose })}
          beside={<Button grow look="secondary" label={t('addAnother')} onPress={another.submit} />}
        />
      }
    >
      {!!lastAdded && <Notice tone="success" text={t('added', { name: lastAdded })} />}
      <StudentInputs quick form={form} onSubmit={another.submit} />
    </Dialog>
  );
}
