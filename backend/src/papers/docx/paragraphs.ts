import { textOfCell, type Grid, type GridCell } from '@divit/domain/papers/layout/grid';
import { BAR_INK, leadingOf } from '@divit/domain/papers/layout/metrics';
import { sheetAnchor } from '@divit/domain/papers/layout/sheetGrids';
import {
  Paragraph,
  SimpleField,
  Tab,
  TextRun,
  type IParagraphOptions,
  type IParagraphStyleOptions,
  type ParagraphChild,
} from 'docx';
import type { Lettering } from '@divit/domain/papers/layout/letterWidths';
import { directionRuns } from '../directionRuns';

const DOUBLE_RULE = { bottom: { style: 'double', size: 4, space: 2, color: '000000' } } as const;

export const twips = (points: number): number => Math.round(points * 20);

const styleId = ({ size, bold }: Lettering) => `${bold ? 'Bold' : 'Plain'}${size * 10}`;

/** A named style for each type in use keeps the file small, and lets a teacher restyle it at once. */
export function paragraphStyles(grids: readonly Grid[]): IParagraphStyleOptions[] {
  const cells = grids.flatMap(({ head, rows }) => [...head, ...rows]).flatMap((row) => row.cells);
  const used = new Map(cells.map(({ style }) => [styleId(style), style]));
  return [...used].map(([id, { size, bold = false }]) => ({
    id,
    name: `Divit ${size} pt${bold ? ' bold' : ''}`,
    run: { size: size * 2, bold },
    paragraph: { spacing: { line: twips(leadingOf(size)), lineRule: 'exact' } },
  }));
}

function runsOf(cell: GridCell): ParagraphChild[] {
  const { pageOfSheet, leader } = cell.style;
  const whole = textOfCell(cell);
  if (whole === '') return [];
  if (pageOfSheet !== undefined)
    return [new SimpleField(`PAGEREF ${sheetAnchor(pageOfSheet)} \\h`, whole)];
  // Word takes a run's direction from its mark, not from its letters.
  const runs = whole.split('\n').flatMap((line, lineAt) =>
    directionRuns(line, cell.style).map(
      ({ text, rightToLeft }, at) =>
        new TextRun({
          text,
          ...(rightToLeft && { rightToLeft }),
          ...(lineAt > 0 && at === 0 && { break: 1 }),
        }),
    ),
  );
  return leader ? [...runs, new TextRun({ children: [new Tab()] })] : runs;
}

export function cellParagraph(cell: GridCell, options: IParagraphOptions): Paragraph {
  const { align, bar, leader } = cell.style;
  return new Paragraph({
    style: styleId(cell.style),
    alignment: align,
    children: runsOf(cell),
    ...(leader && { tabStops: [{ type: 'right', position: twips(cell.width), leader: 'dot' }] }),
    ...(bar && {
      shading: { type: 'clear', fill: BAR_INK },
      indent: { right: twips(cell.width * (1 - bar)) },
    }),
    ...options,
  });
}

/** Running text as Word's own paragraphs and lists. `instance` starts a list's numbers afresh. */
export function proseParagraphs({ kind, rows, gapAbove }: Grid, instance: number): Paragraph[] {
  const listed = kind === 'bullets' || kind === 'numbers';
  return rows.flatMap(({ cells, air, keepWithNext }, at) =>
    cells.slice(-1).map((cell) =>
      cellParagraph(cell, {
        keepNext: keepWithNext,
        widowControl: true,
        spacing: {
          before: twips(at === 0 ? gapAbove : air),
          line: twips(leadingOf(cell.style.size)),
          lineRule: 'exact',
        },
        ...(listed && { numbering: { reference: kind, level: 0, instance } }),
        ...(kind === 'heading' && { outlineLevel: 1 }),
        ...(kind === 'letterhead' && at === rows.length - 1 && { border: DOUBLE_RULE }),
      }),
    ),
  );
}

/** An empty line of an exact height. Word joins two tables that have nothing between them. */
export function spacer(height: number, options: IParagraphOptions = {}): Paragraph {
  return new Paragraph({
    spacing: { line: twips(Math.max(1, height)), lineRule: 'exact' },
    ...options,
  });
}
