import { classContents } from '@divit/domain/classes/classContents';
import { classRemovalEdits } from '@divit/domain/classes/classRemoval';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { useState } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { useQuickSave } from '../../hooks/useAction';
import { goBack } from '../../lib/goBack';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { openImport } from '../rosterImport/openImport';
import { ClassEditor } from './ClassEditor';
import { classStrings, contentCounts } from './strings';

export function ClassMenu({ schoolClass }: { schoolClass: SchoolClass }) {
  const t = useStrings(classStrings);
  const counted = useStrings(contentCounts);
  const { records } = useDesk().ledger;
  const { confirm, toast } = useOverlays();
  const save = useQuickSave();
  const [editing, setEditing] = useState(false);
  const { id, name } = schoolClass;

  async function remove() {
    const contents = classContents(records, id).map(
      ({ kind, count }) => `• ${counted(kind, { count })}`,
    );
    const message = [t(contents.length > 0 ? 'deleteWith' : 'deleteEmpty'), ...contents].join('\n');
    const title = t('deleteTitle', { name });
    if (!(await confirm({ title, message, action: t('delete'), danger: true }))) return;
    // Leaves first, or this screen would flash "Nothing here".
    goBack();
    if (await save(classRemovalEdits(records, id))) toast({ text: t('deleted', { name }) });
  }

  return (
    <>
      <ActionMenu
        label={t('actions')}
        title={name}
        actions={[
          { icon: 'edit-2', label: t('edit'), onPress: () => setEditing(true) },
          { icon: 'download', label: t('import'), onPress: () => openImport(id) },
          { icon: 'trash-2', label: t('delete'), danger: true, onPress: remove },
        ]}
      />
      {editing && <ClassEditor schoolClass={schoolClass} onClose={() => setEditing(false)} />}
    </>
  );
}
