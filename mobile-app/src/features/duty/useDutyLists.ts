import { listInSlot, nextWeekOf } from '@divit/domain/duty/nextWeek';
import type { DutyPatch } from '@divit/domain/duty/posts';
import type { DutyList } from '@divit/domain/records/kinds/dutyLists';
import { changedFields } from '@divit/domain/records/sameValue';
import { router } from 'expo-router';
import { useAction } from '../../hooks/useAction';
import { useRecords, useSharedContent } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk, useServices } from '../../providers/session';
import { dutyStrings } from './strings';
import { dutyWeekName } from './wording';

const kind = 'duty-lists';

export const useDutyLists = () => useRecords((records) => records.all(kind));

/** Saves what a rule makes of the list as it stands at that moment. */
export function useAmendDutyList(id: string) {
  const { save, ledger } = useDesk();
  return async (rule: (list: DutyList) => DutyPatch): Promise<void> => {
    const list = ledger.records.need(kind, id);
    await save({ kind, op: 'update', data: { ...changedFields(list, rule(list)), id } });
  };
}

/** Makes the following week's list and turns the screen to it. */
export function useNextDutyWeek(list: DutyList) {
  const t = useStrings(dutyStrings);
  const [language, lists] = [useLanguage(), useDutyLists()];
  const { calendar } = useSharedContent();
  const { save } = useDesk();
  const { newId } = useServices();
  const { confirm, toast } = useOverlays();

  return useAction(async () => {
    const next = nextWeekOf(calendar, list);
    const week = dutyWeekName(next, language);
    const held = listInSlot(lists, next);
    const question = { title: t('replaceTitle', { week }), message: t('replaceMessage') };
    if (held && !(await confirm({ ...question, action: t('replace'), danger: true }))) return;

    const data = { ...next, id: held?.id ?? newId() };
    await save(held ? { kind, op: 'update', data } : { kind, op: 'create', data });
    router.setParams({ id: data.id });
    toast({ text: t('copied', { week }) });
  });
}
