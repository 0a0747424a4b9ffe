import { checkClassIsNew, type ClassDraft } from '@divit/domain/classes/classDraft';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { changedFields } from '@divit/domain/records/sameValue';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useServices } from '../../providers/session';
import { ClassDialog } from './ClassDialog';
import { classStrings } from './strings';

/** Edits a class or, given none, adds one and opens it. */
export function ClassEditor({
  schoolClass,
  onClose,
}: {
  schoolClass?: SchoolClass;
  onClose: () => void;
}) {
  const t = useStrings(classStrings);
  const { save, ledger } = useDesk();
  const { newId } = useServices();
  const [opened] = useState(schoolClass);

  async function store(draft: ClassDraft) {
    checkClassIsNew(ledger.records, draft, opened);
    const id = opened?.id ?? newId();
    if (opened)
      return save({ kind: 'classes', op: 'update', data: { ...changedFields(opened, draft), id } });
    await save({ kind: 'classes', op: 'create', data: { ...draft, id } });
    router.push(`/class/${id}`);
  }
  return (
    <ClassDialog
      title={t(opened ? 'edit' : 'add')}
      initial={opened}
      onSave={store}
      onClose={onClose}
    />
  );
}
