import { criteriaSetFields } from '@divit/domain/records/kinds/criteriaSets';
import { usesOfSet, type UsableSet } from '@divit/domain/scoring/criteria';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActionDialog } from '../../components/ActionMenu';
import { TextPrompt } from '../../components/forms/TextPrompt';
import { useQuickSave } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { newSetLink, openCriteriaSet } from './links';
import { criteriaStrings } from './strings';

/** The menu of one set, open while there is one, and the dialogs that it leads to. */
export function SetActions({ set, onClose }: { set: UsableSet | null; onClose: () => void }) {
  const t = useStrings(criteriaStrings);
  const common = useStrings(commonStrings);
  const { ledger, save } = useDesk();
  const { confirm } = useOverlays();
  const quickSave = useQuickSave();
  const [renamed, setRenamed] = useState<UsableSet | null>(null);

  async function remove({ id, name }: UsableSet) {
    const question = {
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      action: common('delete'),
      danger: true,
    };
    // A set in use is refused with its reason, so there is nothing to ask.
    if (usesOfSet(ledger.records, id) > 0 || (await confirm(question))) {
      await quickSave({ kind: 'criteria-sets', op: 'delete', data: { id } });
    }
  }

  if (renamed) {
    return (
      <TextPrompt
        title={t('rename')}
        label={t('name')}
        rule={criteriaSetFields.shape.name}
        initial={renamed.name}
        onSave={(name) =>
          save({ kind: 'criteria-sets', op: 'update', data: { id: renamed.id, name } })
        }
        onClose={() => setRenamed(null)}
      />
    );
  }
  if (!set) return null;
  return (
    <ActionDialog
      title={set.name}
      onClose={onClose}
      actions={[
        set.own && {
          label: common('edit'),
          icon: 'sliders',
          onPress: () => openCriteriaSet(set.id),
        },
        set.own && { label: t('rename'), icon: 'edit-2', onPress: () => setRenamed(set) },
        {
          label: t('copy'),
          icon: 'copy',
          onPress: () => router.push(newSetLink({ copyOf: set.id })),
        },
        set.own && {
          label: common('delete'),
          icon: 'trash-2',
          danger: true,
          onPress: () => remove(set),
        },
      ]}
    />
  );
}
