import { circleName } from '@divit/domain/meetings/circles';
import { draftsToCopy, yearOfDraft } from '@divit/domain/meetings/drafts';
import { meetingNames } from '@divit/domain/meetings/meetingNames';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ChoiceDialog } from '../../components/fields/SelectField';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { usePaperContext } from '../papers/usePaperContext';
import { groupReportStrings } from './strings';
import type { MeetingEditor } from './useMeeting';

/** Lets one class's minutes start from another's. Shows nothing until there is one to copy. */
export function CopyAgendaButton({ editor }: { editor: MeetingEditor }) {
  const [t, nameOf] = [useStrings(groupReportStrings), useStrings(meetingNames)];
  const context = usePaperContext();
  const [open, setOpen] = useState(false);
  const others = useRecords((records) =>
    draftsToCopy(records, editor.meeting.draft).map((draft, value) => {
      const whose = circleName({ ...context, records }, draft.circle);
      const label = [whose, nameOf(draft.term)].filter(Boolean).join(' · ');
      return { draft, value, label, hint: yearOfDraft(draft) };
    }),
  );
  if (others.length === 0) return null;

  return (
    <>
      <Button look="secondary" icon="copy" label={t('copy')} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceDialog
          label={t('copy')}
          choices={others}
          value={undefined}
          onChange={(at) => others[at] && editor.copyAgenda(others[at].draft)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
