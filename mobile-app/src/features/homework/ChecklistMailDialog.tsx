import { showSpan } from '@divit/domain/dates/dayNames';
import { shiftDay } from '@divit/domain/dates/days';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { Dialog } from '../../components/Dialog';
import { Words } from '../../components/Words';
import { useOwnProfile } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RequestProgress } from '../requests/RequestProgress';
import { useSendRequest } from '../requests/useSendRequest';
import type { WeekDialogProps } from './NewAssignmentDialog';
import { homeworkStrings } from './strings';

export function ChecklistMailDialog({ schoolClass, weekStart, onClose }: WeekDialogProps) {
  const t = useStrings(homeworkStrings);
  const { docEmail } = useOwnProfile();
  const { send, busy, requestId } = useSendRequest();
  const [blank, setBlank] = useState(false);
  const week = showSpan({ from: weekStart, to: shiftDay(weekStart, 6) }, useLanguage());
  const params = { classId: schoolClass.id, weekStart, blank };

  return (
    <Dialog
      title={t('email')}
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label={t('send')}
          busy={busy}
          onPress={() => send({ type: 'checklist', params })}
        />
      }
    >
      <Words ink="muted">{t('emailTo', { name: schoolClass.name, week, address: docEmail })}</Words>
      <Pills
        label={t('contents')}
        value={blank}
        onChange={setBlank}
        choices={[
          { value: false, label: t('filled'), icon: 'check-square' },
          { value: true, label: t('blank'), icon: 'square' },
        ]}
      />
      <RequestProgress requestId={requestId} />
    </Dialog>
  );
}
