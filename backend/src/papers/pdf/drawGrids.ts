import {
  insetOf,
  mergedHeight,
  textHeight,
  type Grid,
  type GridCell,
  type GridRow,
} from '@divit/domain/papers/layout/grid';
import {
  BAR_INK,
  leadingOf,
  RULE_WIDTH,
  SHADE,
  type PageFrame,
} from '@divit/domain/papers/layout/metrics';
import { RULE_ROOM, sheetAnchor } from '@divit/domain/papers/layout/sheetGrids';
import type { Pen } from './pen';

const RULE_SPACING = 1.5;
const LEADER_GAP = 4;

type Placed = { cell: GridCell; row: GridRow; x: number; y: number; height: number };

function placeCells(grids: readonly Grid[], frame: PageFrame) {
  const cells: Placed[] = [];
  let ruleAt: number | undefined;
  let y = frame.top;
  for (const { kind, head, rows, gapAbove } of grids) {
    y += gapAbove;
    for (const row of [...head, ...rows]) {
      let x = frame.side;
      for (const cell of row.cells) {
        const { merge } = cell.style;
        if (merge !== 'continues')
          cells.push({ cell, row, x, y, height: merge ? mergedHeight(head) : row.height });
        x += cell.width;
      }
      y += row.height;
    }
    if (kind === 'letterhead') ruleAt = y + RULE_ROOM;
  }
  return { cells, ruleAt };
}

/** All of a page's shading is one path, and all its borders another. */
function drawFrames(pdf: PDFKit.PDFDocument, cells: readonly Placed[]): void {
  function trace(wanted: 'shaded' | 'framed'): boolean {
    const some = cells.filter(({ cell }) => cell.style[wanted]);
    for (const { cell, x, y, height } of some) pdf.rect(x, y, cell.width, height);
    return some.length > 0;
  }
  if (trace('shaded')) pdf.fill(SHADE).fillColor('black');
  if (trace('framed')) pdf.stroke();
}

function drawCell({ pdf, write }: Pen, { cell, row, x, y, height }: Placed): void {
  const { style, width, lines } = cell;
  const [inset, leading] = [insetOf(style), leadingOf(style.size)];
  const top = y + (row.fromTop ? row.air : height - textHeight(cell)) / 2;

  if (style.bar !== undefined) {
    const barTop = y + (height - style.size) / 2;
    pdf.rect(x, barTop, width, style.size).fill(SHADE);
    if (style.bar > 0) pdf.rect(x, barTop, width * style.bar, style.size).fill(BAR_INK);
    pdf.fillColor('black');
  } else if (style.rotated) {
    pdf
      .save()
      .translate(x + (width - textHeight(cell)) / 2, y + height)
      .rotate(-90);
    lines.forEach((line, at) => write(line, style, inset, at * leading, height - 2 * inset));
    pdf.restore();
  } else {
    lines.forEach((line, at) =>
      write(line, style, x + inset, top + at * leading, width - 2 * inset),
    );
  }

  if (style.leader) {
    const start = x + pdf.widthOfString(lines.at(-1) ?? '') + LEADER_GAP;
    const baseline = top + textHeight(cell) - leading / 4;
    pdf
      .moveTo(start, baseline)
      .lineTo(x + width, baseline)
      .dash(0.75, { space: 2 })
      .stroke()
      .undash();
  }
  if (style.pageOfSheet !== undefined)
    pdf.goTo(0, y, x + width, height, sheetAnchor(style.pageOfSheet));
}

export function drawGrids(pen: Pen, grids: readonly Grid[], frame: PageFrame): void {
  const { cells, ruleAt } = placeCells(grids, frame);
  const pdf = pen.pdf.lineWidth(RULE_WIDTH);
  for (const y of ruleAt ? [ruleAt - RULE_SPACING, ruleAt] : []) {
    pdf
      .moveTo(frame.side, y)
      .lineTo(frame.width - frame.side, y)
      .stroke();
  }
  drawFrames(pdf, cells);
  for (const placed of cells) drawCell(pen, placed);
}
