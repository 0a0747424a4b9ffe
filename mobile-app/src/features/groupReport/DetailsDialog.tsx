import { meetingDetailsSchema } from '@divit/domain/meetings/draftEdits';
import { changedFields } from '@divit/domain/records/sameValue';
import { useState } from 'react';
import { NamesField } from '../../components/fields/NamesField';
import { Bound, BoundText } from '../../components/forms/Bound';
import { BoundDay } from '../../components/forms/BoundDay';
import { FormDialog } from '../../components/forms/FormDialog';
import { Words } from '../../components/Words';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { groupReportStrings } from './strings';
import type { MeetingEditor } from './useMeeting';

type Props = { editor: MeetingEditor; onClose: () => void };

export function DetailsDialog({ editor: { meeting, amend }, onClose }: Props) {
  const t = useStrings(groupReportStrings);
  const dateLabel = useStrings(commonStrings)('date');
  const [opened] = useState({ ...meeting.draft, attendees: meeting.attendees });
  const form = useSchemaForm(meetingDetailsSchema(meeting), opened);
  const { control } = form;

  return (
    <FormDialog
      title={t('details')}
      form={form}
      onSave={(details) => amend(changedFields(opened, details))}
      onClose={onClose}
    >
      <Words type="small" ink="muted">
        {t('detailsHint')}
      </Words>
      <BoundDay optional control={control} name="date" label={dateLabel} />
      <BoundText
        control={control}
        name="time"
        label={t('time')}
        placeholder={t('timeExample')}
        keyboardType="numbers-and-punctuation"
      />
      <BoundText control={control} name="place" label={t('place')} />
      <BoundText
        control={control}
        name="chair"
        label={t('chair')}
        hint={t('chairHint')}
        autoCapitalize="words"
      />
      <Bound control={control} name="attendees">
        {({ value, ...field }) => (
          <NamesField
            {...field}
            value={value ?? []}
            label={t('attendees')}
            addLabel={t('addAttendee')}
            nameLabel={t('attendeeName')}
          />
        )}
      </Bound>
    </FormDialog>
  );
}
