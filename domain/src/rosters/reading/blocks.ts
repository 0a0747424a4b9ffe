import { startsWithDigit } from './cellKinds';
import { classTitleIn, isFurniture, statedTotalIn, type ClassTitle } from './furniture';
import { headingsIn, type Headings } from './headings';
import { filledCells, type ListRow } from './listRow';

/** A stretch of students' rows with no title, headings or totals between them. */
export type Block = {
  /** Set on the first block after a title. */
  title?: ClassTitle;
  headings?: Headings;
  rows: ListRow[];
  total?: { stated: number; source: ListRow };
};

const LONGEST_MARGIN = 8;

/** Above the headings and below the totals, a few lines that are not shaped like the list's are no students. */
function clearMargin(block: Block): void {
  if (block.rows.length > LONGEST_MARGIN) return;
  block.rows = block.rows.filter(
    (row) => filledCells(row).length > 1 && (block.headings || startsWithDigit(row)),
  );
}

/** Headings hold until the next ones, so a list goes on under a class's title or on a new page. */
export function blocksOf(rows: readonly ListRow[], tab?: ClassTitle): Block[] {
  let block: Block = { title: tab, rows: [] };
  let openedBy: 'title' | 'headings' | 'total' = 'title';
  const blocks = [block];

  for (const row of rows) {
    const headings = headingsIn(row);
    const title = headings ? undefined : classTitleIn(row);
    const stated = block.rows.length > 0 ? statedTotalIn(row) : undefined;
    if (!headings && !title && stated === undefined) {
      if (!isFurniture(row)) block.rows.push(row);
      continue;
    }

    if (openedBy === 'total' || (headings && openedBy === 'title')) clearMargin(block);
    if (stated !== undefined && !title) block.total = { stated, source: row };
    openedBy = (headings && 'headings') ?? (title && 'title') ?? 'total';
    block = { title, headings: headings ?? block.headings, rows: [] };
    blocks.push(block);
  }
  if (openedBy === 'total') clearMargin(block);
  return blocks;
}
