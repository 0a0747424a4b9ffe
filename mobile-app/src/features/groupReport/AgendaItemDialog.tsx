import { lastingWording, withEntry, type AgendaItem } from '@divit/domain/meetings/agenda';
import { agendaWordingSchema, type AgendaWording } from '@divit/domain/records/kinds/meetingDrafts';
import { sameValue } from '@divit/domain/records/sameValue';
import { useState } from 'react';
import { BoundText } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { groupReportStrings } from './strings';
import type { MeetingEditor } from './useMeeting';

type Props = {
  editor: MeetingEditor;
  /** None for a new item. */ item?: AgendaItem;
  onClose: () => void;
};

export function AgendaItemDialog({ editor: { meeting, entries, amend }, item, onClose }: Props) {
  const t = useStrings(groupReportStrings);
  const { newId } = useServices();
  const [id] = useState(() => item?.entry.id ?? newId());
  const opened = {
    title: item?.title ?? '',
    text: item?.text ?? '',
    decision: item?.decision ?? '',
  };
  const form = useSchemaForm(agendaWordingSchema, opened);

  async function keep(typed: AgendaWording) {
    // An item that she only read goes on following its template.
    if (sameValue(typed, opened)) return;
    await amend({
      agenda: withEntry(entries(), { id, wording: lastingWording(typed, meeting.values) }),
    });
  }

  return (
    <FormDialog
      title={t(item ? 'editItem' : 'addItem')}
      form={form}
      onSave={keep}
      onClose={onClose}
    >
      <BoundText
        control={form.control}
        name="title"
        label={t('itemTitle')}
        lines={2}
        autoFocus={!item}
      />
      <BoundText control={form.control} name="text" label={t('discussion')} lines={7} />
      <BoundText
        control={form.control}
        name="decision"
        label={t('decisions')}
        hint={t('decisionsHint')}
        lines={5}
      />
    </FormDialog>
  );
}
