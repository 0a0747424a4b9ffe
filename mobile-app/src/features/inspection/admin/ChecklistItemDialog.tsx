import { inspectionItemSchema } from '@divit/domain/content/inspectionItems';
import type { ContentItem } from '@divit/domain/content/sharedContent';
import { INSPECTION_TARGETS, targetNames } from '@divit/domain/inspection/targets';
import { SelectField } from '../../../components/fields/SelectField';
import { Bound } from '../../../components/forms/Bound';
import { FormDialog } from '../../../components/forms/FormDialog';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useStrings } from '../../../lib/i18n/useStrings';
import { BilingualText } from '../../admin/BilingualText';
import { RemoveContentButton } from '../../admin/RemoveContentButton';
import { useContentAdmin } from '../../admin/useContentAdmin';
import { inspectionStrings } from '../strings';
import { checklistAdminStrings } from './strings';

const kind = 'inspection-items';

type Props = { item: ContentItem<typeof kind>; isNew: boolean; onClose: () => void };

export function ChecklistItemDialog({ item, isNew, onClose }: Props) {
  const [t, nameOf] = [useStrings(checklistAdminStrings), useStrings(targetNames)];
  const { add, amend } = useContentAdmin(kind);
  const form = useSchemaForm(inspectionItemSchema, item);
  const targets = [
    { value: '' as const, label: useStrings(inspectionStrings)('outside') },
    ...INSPECTION_TARGETS.map((value) => ({ value, label: nameOf(value) })),
  ];

  return (
    <FormDialog
      title={t(isNew ? 'add' : 'edit')}
      form={form}
      onSave={isNew ? add : amend}
      onClose={onClose}
    >
      <BilingualText control={form.control} name="label" label={t('label')} />
      <Bound control={form.control} name="targetScreen">
        {(field) => (
          <SelectField {...field} label={t('target')} hint={t('targetHint')} choices={targets} />
        )}
      </Bound>
      {!isNew && (
        <RemoveContentButton kind={kind} id={item.id} name={item.label} onRemoved={onClose} />
      )}
    </FormDialog>
  );
}
