import type { Pupil } from '@divit/domain/records/kinds/students';
import { studentUpdate } from '@divit/domain/rosters/rosterEdits';
import { router } from 'expo-router';
import { ActionDialog } from '../../components/ActionMenu';
import { pupilLabel } from '../../components/PupilLine';
import { useQuickSave } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { studentStrings } from './strings';

type Props = { pupil: Pupil; onEdit: () => void; onClose: () => void };

export function StudentActions({ pupil, onEdit, onClose }: Props) {
  const t = useStrings(studentStrings);
  const { confirm, toast } = useOverlays();
  const save = useQuickSave();
  const { id, active } = pupil;
  const name = pupilLabel(pupil);

  async function toggleActive() {
    if (!(await save(studentUpdate(id, { active: !active })))) return;
    const onUndo = () => void save(studentUpdate(id, { active }));
    toast({ text: t(active ? 'deactivated' : 'restored', { name }), onUndo });
  }

  async function remove() {
    const question = { title: t('deleteTitle', { name }), message: t('deleteMessage') };
    if (await confirm({ ...question, action: t('delete'), danger: true })) {
      await save({ kind: 'students', op: 'delete', data: { id } });
    }
  }

  return (
    <ActionDialog
      title={name}
      onClose={onClose}
      actions={[
        {
          icon: 'file-text',
          label: t('summary'),
          onPress: () => router.push(`/student-summary?studentId=${id}`),
        },
        { icon: 'edit-2', label: t('edit'), onPress: onEdit },
        {
          icon: active ? 'user-minus' : 'user-check',
          label: t(active ? 'deactivate' : 'restore'),
          onPress: toggleActive,
        },
        { icon: 'trash-2', label: t('delete'), danger: true, onPress: remove },
      ]}
    />
  );
}
