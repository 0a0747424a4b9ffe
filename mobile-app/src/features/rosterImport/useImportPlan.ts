import { classDraftSchema, type ClassDraft } from '@divit/domain/classes/classDraft';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { placeLists, type ImportSettings, type Placement } from '@divit/domain/rosters/importPlan';
import { placementEdits } from '@divit/domain/rosters/rosterEdits';
import type { ListedClass } from '@divit/domain/rosters/rosterPreview';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useDesk, useServices } from '../../providers/session';
import { useTaughtCourses } from '../classes/useTaughtCourses';

type Choices = Omit<ImportSettings, 'into' | 'taught'>;
type Ticks = Record<string, boolean>;

/** What importing the lists would do, given all that she has ticked and chosen in the preview. */
export function useImportPlan(lists: readonly ListedClass[], into: SchoolClass | undefined) {
  const { save } = useDesk();
  const { newId } = useServices();
  const taught = useTaughtCourses();
  const academicYear = schoolYearOf(useToday());
  const [choices, setChoices] = useState<Choices>({
    academicYear,
    described: {},
    replaceParents: false,
  });
  const placements = useRecords((records) =>
    placeLists(records, lists, { ...choices, into, taught }),
  );
  const [ticks, setTicks] = useState<Ticks>(() =>
    Object.fromEntries(placements.map(({ key, suggested }) => [key, suggested])),
  );
  const [leavers, setLeavers] = useState<Ticks>({});

  const ticked = placements.filter(({ key, matches }) => ticks[key] && matches.length > 0);
  const choose = (changes: Partial<Choices>) => setChoices({ ...choices, ...changes });

  return {
    into,
    choices,
    placements,
    ticked,
    leavers,
    /** The first ticked class that still lacks a name, a grade or a subject. */
    incomplete: ticked.find(({ target }) => !classDraftSchema.safeParse(target).success),
    choose,
    // One class takes one list.
    tick: ({ key }: Placement, on: boolean) =>
      setTicks(into ? { [key]: true } : { ...ticks, [key]: on }),
    tickLeaver: (id: string, on: boolean) => setLeavers({ ...leavers, [id]: on }),
    describe: ({ listIndex }: Placement, draft: ClassDraft) =>
      choose({ described: { ...choices.described, [listIndex]: draft } }),
    /** Saves it all as one edit, and gives the ids of the classes. */
    async carryOut(): Promise<string[]> {
      const left = new Set(Object.keys(leavers).filter((id) => leavers[id]));
      const made = ticked.map((placement) => placementEdits(placement, left, newId));
      await save(made.flatMap(({ edits }) => edits));
      return made.map(({ classId }) => classId);
    },
  };
}

export type ImportPlan = ReturnType<typeof useImportPlan>;
