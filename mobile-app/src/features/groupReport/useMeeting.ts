import { withEntryAt, type AgendaItem } from '@divit/domain/meetings/agenda';
import type { MeetingChoice } from '@divit/domain/meetings/circles';
import { draftEdit, type DraftPatch } from '@divit/domain/meetings/draftEdits';
import { meetingOf } from '@divit/domain/meetings/meeting';
import type { MeetingDraft } from '@divit/domain/records/kinds/meetingDrafts';
import type { RecordReader } from '@divit/domain/records/recordSet';
import { useQuickSave } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { usePaperContext } from '../papers/usePaperContext';
import { groupReportStrings } from './strings';

/** A meeting with her draft over it, and the ways to change that draft. */
export function useMeeting(choice: MeetingChoice) {
  const t = useStrings(groupReportStrings);
  const { ledger, save } = useDesk();
  const { confirm, toast } = useOverlays();
  const quickSave = useQuickSave();
  const context = usePaperContext();

  function read(records: RecordReader = ledger.records) {
    const classId = records.get('classes', choice.classId ?? '')?.id;
    return meetingOf({ ...context, records }, { ...choice, classId });
  }
  // Each edit starts from the records as they are then, since Undo or a second tap may come late.
  const entries = () => read().agenda.map(({ entry }) => entry);
  const change = (patch: DraftPatch) => quickSave(draftEdit(read(), patch));

  return {
    meeting: useRecords(read),
    entries,
    /** Rejects when it is refused, for a form to show. */
    amend: (patch: DraftPatch) => save(draftEdit(read(), patch)),
    moveTo: ({ entry }: AgendaItem, index: number) =>
      change({ agenda: withEntryAt(entries(), entry, index) }),
    async drop({ entry }: AgendaItem, index: number) {
      if (!(await change({ agenda: entries().filter(({ id }) => id !== entry.id) }))) return;
      const onUndo = () => void change({ agenda: withEntryAt(entries(), entry, index) });
      toast({ text: t('dropped'), onUndo });
    },
    async copyAgenda({ agenda }: MeetingDraft) {
      const { draft, saved } = read();
      const question = {
        title: t('copyTitle'),
        message: t('restoreMessage'),
        action: t('replace'),
        danger: true,
      };
      if (saved && draft.agenda && !(await confirm(question))) return;
      if (await change({ agenda })) toast({ text: t('copied') });
    },
    async restoreSample() {
      const question = {
        title: t('restoreTitle'),
        message: t('restoreMessage'),
        action: t('restore'),
        danger: true,
      };
      if (await confirm(question)) await change({ agenda: null });
    },
  };
}

export type MeetingEditor = ReturnType<typeof useMeeting>;
