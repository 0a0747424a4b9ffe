import type { Pupil } from '@divit/domain/records/kinds/students';
import type { Match } from '@divit/domain/rosters/compareRoster';
import type { Placement } from '@divit/domain/rosters/importPlan';
import type { RosterProblem } from '@divit/domain/rosters/rosterPreview';
import type { ImportPlan } from './useImportPlan';

export type DetailLine =
  | { type: 'problem'; problem: RosterProblem }
  | { type: 'missingHead' | 'listHead' }
  | { type: 'missing'; pupil: Pupil }
  | { type: 'student'; match: Match };

type PreviewLine = { key: string } & (DetailLine | { type: 'class'; placement: Placement });

function detailsOf(
  { list, missing, matches }: Placement,
  ticked: boolean,
  unfolded: boolean,
): DetailLine[] {
  if (!ticked && !unfolded) return [];
  const absent = ticked ? missing : [];
  // A changed name may mean that the number is now another child's, so it is never folded away.
  const shown = unfolded ? matches : matches.filter(({ changes }) => changes.fullName);
  return [
    ...list.problems.map((problem) => ({ type: 'problem' as const, problem })),
    ...(absent.length > 0 ? [{ type: 'missingHead' as const }] : []),
    ...absent.map((pupil) => ({ type: 'missing' as const, pupil })),
    ...(absent.length > 0 && shown.length > 0 ? [{ type: 'listHead' as const }] : []),
    ...shown.map((match) => ({ type: 'student' as const, match })),
  ];
}

/** The preview as one flat list, so that a whole school scrolls as lightly as one class. */
export function previewLines(
  { placements, ticked }: ImportPlan,
  unfoldedKey?: string,
): PreviewLine[] {
  return placements.flatMap((placement): PreviewLine[] => {
    const { key } = placement;
    const unfolded = placements.length === 1 || key === unfoldedKey;
    const details = detailsOf(placement, ticked.includes(placement), unfolded);
    return [
      { type: 'class', key, placement },
      ...details.map((line, at) => ({ ...line, key: `${key}.${at}` })),
    ];
  });
}
