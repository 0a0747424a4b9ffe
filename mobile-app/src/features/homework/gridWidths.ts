const NAMES = { share: 0.38, narrowest: 124, widest: 240, mostOfScreen: 0.44, withDisc: 190 };
const COLUMN = { narrowest: 64, widest: 180, withWordBesideIcon: 104 };
// When columns overflow, this much of the next one shows, to say that there are more.
const PEEK = 0.4;

export type GridWidths = {
  names: number;
  column: number;
  whole: number;
  roomy: boolean;
  hasDisc: boolean;
};

/** Shares a screen's width between the names and the assignments. */
export function gridWidths(screen: number, assignments: number, textScale: number): GridWidths {
  const usual = Math.min(NAMES.widest, Math.max(NAMES.narrowest, screen * NAMES.share));
  const leastNames = Math.floor(Math.min(usual * textScale, screen * NAMES.mostOfScreen));
  const room = screen - leastNames;
  const fitting = room / (COLUMN.narrowest * textScale);
  const shown =
    assignments <= fitting ? assignments : Math.max(1, Math.floor(fitting - PEEK)) + PEEK;

  const column = Math.floor(Math.min(room / shown, COLUMN.widest));
  const names = Math.max(leastNames, screen - column * assignments);
  const roomy = column >= COLUMN.withWordBesideIcon * textScale;
  const hasDisc = names >= NAMES.withDisc * textScale;
  return { names, column, whole: names + column * assignments, roomy, hasDisc };
}
