import type { Pupil } from '@divit/domain/records/kinds/students';
import { studentUpdate } from '@divit/domain/rosters/rosterEdits';
import { parentDraftSchema, sortParentChanges } from '@divit/domain/rosters/studentDraft';
import { useEffect, useEffectEvent, useState } from 'react';
import { useQuickSave } from '../../hooks/useAction';
import { useConfirmLeaving } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { parentStrings } from './strings';

/**
 * The one row that is open for typing. Its form lives here, since rows are recycled, and what is
 * typed is saved however she leaves it: for another row, another section or another screen.
 */
export function useParentEditing() {
  const t = useStrings(parentStrings);
  const save = useQuickSave();
  const { records } = useDesk().ledger;
  const { toast } = useOverlays();
  const form = useSchemaForm(parentDraftSchema, {});
  const { isDirty } = form.formState;
  const confirmLeaving = useConfirmLeaving();
  const [opened, setOpened] = useState<Pupil>();

  /** Saves what is valid, and tells her of what is not. False when the phone could not store it. */
  async function keepTyped(): Promise<boolean> {
    if (!opened || !records.get('students', opened.id)) return true;
    const { valid, invalid } = sortParentChanges(opened, form.getValues());
    if (invalid.length > 0) {
      const text = t('notKept', { name: opened.fullName, text: invalid.join(', ') });
      toast({ tone: 'danger', text });
    }
    return Object.keys(valid).length === 0 || save(studentUpdate(opened.id, valid));
  }

  const onLeaving = useEffectEvent(keepTyped);
  useEffect(() => () => void onLeaving(), []);

  function show(pupil?: Pupil) {
    if (pupil) form.reset(parentDraftSchema.parse(pupil));
    setOpened(pupil);
  }

  async function open(pupil?: Pupil) {
    if (await keepTyped()) show(pupil);
  }

  return {
    form,
    openId: opened?.id,
    open,
    /** From the row's own buttons, where a fault can be shown beside its field. */
    finish: (next?: Pupil) => form.handleSubmit(() => open(next))(),
    async discard() {
      if (!isDirty || (await confirmLeaving())) show();
    },
  };
}

export type ParentEditing = ReturnType<typeof useParentEditing>;
