import { markOf, restDone, restUndone, statusAfterTap } from '@divit/domain/homework/marks';
import type { HomeworkItem, HomeworkMark } from '@divit/domain/records/kinds/homework';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { useMemo } from 'react';
import { pupilLabel } from '../../components/PupilLine';
import { useQuickSave } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { homeworkStrings } from './strings';

/** Each reads the records as they are, not as last drawn, so two taps within one frame both count. */
export function useMarking() {
  const t = useStrings(homeworkStrings);
  const { records } = useDesk().ledger;
  const { toast } = useOverlays();
  const save = useQuickSave();

  return useMemo(() => {
    const put = (marks: HomeworkMark[]) =>
      save(marks.map((data) => ({ kind: 'marks', op: 'put', data })));
    return {
      cycle(homeworkId: string, studentId: string) {
        const status = statusAfterTap(markOf(records, homeworkId, studentId));
        return put([{ homeworkId, studentId, status }]);
      },
      async markMissing(homeworkId: string, pupil: Pupil) {
        const studentId = pupil.id;
        const before = { homeworkId, studentId, status: markOf(records, homeworkId, studentId) };
        // A thumb that only rested on the cell gets here too, so this is announced.
        if (await put([{ ...before, status: 'missing' }]))
          toast({
            text: t('markedMissing', { name: pupilLabel(pupil) }),
            tone: 'info',
            onUndo: () => void put([before]),
          });
      },
      async finishColumn(item: HomeworkItem) {
        const given = restDone(records, item);
        if (given.length === 0 || !(await put(given))) return;
        toast({
          text: t('markedDone', { count: given.length }),
          onUndo: () => void put(restUndone(records, given)),
        });
      },
    };
  }, [records, save, t, toast]);
}

export type Marking = ReturnType<typeof useMarking>;
