import type { OutcomeFields } from '@divit/domain/outcomes/outcome';
import {
  coursePlanOf,
  ownOutcomesEdit,
  ownOutcomesOf,
  planSettingsEdit,
  type PlanSettings,
} from '@divit/domain/plans/ownPlan';
import type { PlacedOutcome } from '@divit/domain/plans/placing';
import type { Course } from '@divit/domain/validation/fields';
import { useQuickSave } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { planStrings } from './strings';

/** The changes that make a course's plan her own. Moves and outcomes can be undone from the toast. */
export function usePlanEdits(course: Course) {
  const t = useStrings(planStrings);
  const { ledger, save } = useDesk();
  const { records } = ledger;
  const { toast } = useOverlays();
  const quickSave = useQuickSave();

  /** The edit that moves some outcomes, or with no week puts them back, and the one that undoes it. */
  function moving(keys: string[], week: number | null) {
    const before = coursePlanOf(records, course).moves;
    const moveTo = (weekOf: (key: string) => number | null) =>
      planSettingsEdit(records, course, {
        moves: Object.fromEntries(keys.map((key) => [key, weekOf(key)])),
      });
    return { edit: moveTo(() => week), undo: moveTo((key) => before[key] ?? null) };
  }

  async function setMoves(keys: string[], week: number | null, text: string) {
    const { edit, undo } = moving(keys, week);
    if (await quickSave(edit)) toast({ text, onUndo: () => quickSave(undo) });
  }

  return {
    set: (settings: PlanSettings) => quickSave(planSettingsEdit(records, course, settings)),
    move: ({ key, usualWeek }: PlacedOutcome, week: number) =>
      setMoves([key], week === usualWeek ? null : week, t('movedTo', { week })),
    resetMoves: () =>
      setMoves(Object.keys(coursePlanOf(records, course).moves), null, t('movesReset')),
    /** Rejects when the outcomes are refused, so that a form can keep what was typed. */
    async changeOwn(
      change: (own: OutcomeFields[]) => OutcomeFields[],
      text: string,
      endedMoves: string[] = [],
    ) {
      const before = ownOutcomesOf(records, course) ?? [];
      const { edit, undo } = moving(endedMoves, null);
      await save([ownOutcomesEdit(records, course, change(before)), edit]);
      toast({ text, onUndo: () => quickSave([ownOutcomesEdit(records, course, before), undo]) });
    },
  };
}
