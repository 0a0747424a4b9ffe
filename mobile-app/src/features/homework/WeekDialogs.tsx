import type { Day } from '@divit/domain/dates/days';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { homeworkItemFields, type HomeworkItem } from '@divit/domain/records/kinds/homework';
import { useIsFocused } from 'expo-router';
import { ActionDialog } from '../../components/ActionMenu';
import { TextPrompt } from '../../components/forms/TextPrompt';
import { useQuickSave } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { ChecklistMailDialog } from './ChecklistMailDialog';
import { NewAssignmentDialog } from './NewAssignmentDialog';
import { homeworkStrings } from './strings';

export type WeekTask =
  { name: 'add' } | { name: 'email' } | { name: 'edit' | 'rename'; item: HomeworkItem };

type Props = {
  schoolClass: SchoolClass;
  weekStart: Day;
  task: WeekTask;
  onTask: (task: WeekTask | null) => void;
};

export function WeekDialogs({ task, onTask, ...week }: Props) {
  const t = useStrings(homeworkStrings);
  const common = useStrings(commonStrings);
  const { confirm } = useOverlays();
  const { save } = useDesk();
  const quickSave = useQuickSave();
  const close = () => onTask(null);

  // Sending can lead on to Profile, which a dialog left open here would cover.
  if (!useIsFocused()) return null;
  if (task.name === 'add') return <NewAssignmentDialog {...week} onClose={close} />;
  if (task.name === 'email') return <ChecklistMailDialog {...week} onClose={close} />;

  const { id, title } = task.item;
  if (task.name === 'rename')
    return (
      <TextPrompt
        title={t('renameTitle')}
        label={t('title')}
        rule={homeworkItemFields.shape.title}
        initial={title}
        onSave={(typed) =>
          save({ kind: 'homework-items', op: 'update', data: { id, title: typed } })
        }
        onClose={close}
      />
    );

  async function remove() {
    const question = { title: t('deleteTitle'), message: t('deleteMessage', { title }) };
    if (await confirm({ ...question, action: common('delete'), danger: true }))
      await quickSave({ kind: 'homework-items', op: 'delete', data: { id } });
  }

  return (
    <ActionDialog
      title={title}
      onClose={close}
      actions={[
        { label: t('rename'), icon: 'edit-2', onPress: () => onTask({ ...task, name: 'rename' }) },
        { label: common('delete'), icon: 'trash-2', danger: true, onPress: remove },
      ]}
    />
  );
}
