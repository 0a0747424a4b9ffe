import type { Grid } from '@divit/domain/papers/layout/grid';
import type { LaidSheet } from '@divit/domain/papers/layout/layOutPaper';
import { RULE_WIDTH } from '@divit/domain/papers/layout/metrics';
import { RULE_ROOM, sheetAnchor } from '@divit/domain/papers/layout/sheetGrids';
import { Bookmark, type Paragraph, type Table } from 'docx';
import { gridTable } from './gridTable';
import { proseParagraphs, spacer } from './paragraphs';

/**
 * Where the signatures and notes that must stay with a long table begin. They go into a last,
 * unruled row of it, because LibreOffice keeps a row with the next row but not with what follows.
 */
function closingStart({ grids, pages }: LaidSheet): number {
  const after = grids.findLastIndex(({ head }) => head.length > 0) + 1;
  const rows = [grids[after - 1]?.rows.at(-1), ...grids.slice(after).flatMap((grid) => grid.rows)];
  const endsWithTable =
    pages.length > 1 && pages.at(-1)?.some(({ head }) => head === grids[after - 1]?.head);
  return endsWithTable && rows.every((row) => row?.keepWithNext) ? after : grids.length;
}

export function sheetContent(sheet: LaidSheet, index: number, nextList: () => number) {
  const { grids, pages, contentsEntry } = sheet;
  const whole = new Set(pages.flat().flatMap(({ rows }) => rows));

  function contentOf(some: readonly Grid[], closing: readonly Grid[] = []): (Paragraph | Table)[] {
    const content = some.flatMap((grid, at) => {
      // In Word a rule takes height of its own, which the layout has counted in the gap.
      const gapAbove = grid.gapAbove - (some[at - 1]?.kind === 'letterhead' ? RULE_ROOM : 0);
      if (grid.kind !== 'table' && grid.kind !== 'box')
        return proseParagraphs({ ...grid, gapAbove }, nextList());
      const keepNext = some[at - 1]?.rows.at(-1)?.keepWithNext;
      const inside = at === some.length - 1 && closing.length > 0 ? contentOf(closing) : [];
      return [spacer(gapAbove - RULE_WIDTH, { keepNext }), gridTable(grid, whole, inside)];
    });
    // Neither a section nor a cell may end with a table.
    return [...content, spacer(0)];
  }

  const start = closingStart(sheet);
  const content = contentOf(grids.slice(0, start), grids.slice(start));
  const anchor = new Bookmark({ id: sheetAnchor(index), children: [] });
  return contentsEntry ? [spacer(0, { children: [anchor] }), ...content] : content;
}
