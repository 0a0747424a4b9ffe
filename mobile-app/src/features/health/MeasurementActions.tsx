import { showDay } from '@divit/domain/dates/dayNames';
import type { Measurement } from '@divit/domain/records/kinds/measurements';
import { ActionDialog } from '../../components/ActionMenu';
import { useQuickSave } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { healthStrings } from './strings';

const kind = 'measurements';

type Props = { measurement: Measurement; onEdit: () => void; onClose: () => void };

export function MeasurementActions({ measurement, onEdit, onClose }: Props) {
  const t = useStrings(healthStrings);
  const common = useStrings(commonStrings);
  const save = useQuickSave();
  const { toast } = useOverlays();

  async function remove() {
    const onUndo = () => void save({ kind, op: 'create', data: measurement });
    if (await save({ kind, op: 'delete', data: { id: measurement.id } }))
      toast({ text: t('deleted'), onUndo });
  }

  return (
    <ActionDialog
      title={showDay(measurement.date)}
      onClose={onClose}
      actions={[
        { label: common('edit'), icon: 'edit-2', onPress: onEdit },
        { label: common('delete'), icon: 'trash-2', danger: true, onPress: remove },
      ]}
    />
  );
}
