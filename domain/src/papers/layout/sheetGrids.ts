import type { Block, Sheet } from '../paper';
import {
  gridCell,
  gridRow,
  headlessGrid,
  type CellStyle,
  type Grid,
  type RowOptions,
} from './grid';
import {
  CELL_PADDING,
  leadingOf,
  PAGE_FRAMES,
  PIXEL,
  wholePixels,
  type PageFrame,
  type Scale,
} from './metrics';
import { signatureGrid } from './signatureGrid';
import { barsGrid, factsGrid, tableGrid } from './tableGrids';

/** The height under a letterhead that its double rule takes. */
export const RULE_ROOM = 4.5;
export const LIST_INDENT = 21;
const PAGE_NUMBER_WIDTH = 30;
const LARGE_SIZE = 14;
const COVER_SIZE = 26;
/** How many of the last rows go to a new page with the signatures: more than a total and a legend. */
const ROWS_WITH_SIGNATURES = 3;

export type ContentsLine = { entry: string; sheet: number; page: number };
type Setting = { frame: PageFrame; scale: Scale; contents: readonly ContentsLine[] };

/** The name by which a line of the contents links to its sheet. */
export const sheetAnchor = (sheet: number): string => `sheet${sheet}`;

function paragraphs(
  kind: Grid['kind'],
  texts: readonly string[],
  style: CellStyle,
  { frame, scale }: Setting,
  options: RowOptions = { keepWithNext: true },
): Grid {
  const rows = texts.map((text) =>
    gridRow([gridCell(text, frame.innerWidth, style)], { fromTop: true, ...options }),
  );
  return headlessGrid(kind, rows, scale.gap);
}

function listGrid(items: readonly string[], numbered: boolean, { frame, scale }: Setting): Grid {
  const style = { size: scale.text };
  const rows = items.map((item, at) => {
    const marker = { style, width: LIST_INDENT, lines: [numbered ? `${at + 1}.` : '•'] };
    const cells = [marker, gridCell(item, frame.innerWidth - LIST_INDENT, style)];
    return gridRow(cells, { air: wholePixels(scale.air / 2), fromTop: true });
  });
  return headlessGrid(numbered ? 'numbers' : 'bullets', rows, scale.gap);
}

function boxGrid(box: Extract<Block, { type: 'box' }>, { frame, scale }: Setting): Grid {
  const style = { size: scale.text, padded: true, framed: true };
  const air = Math.max(scale.air, CELL_PADDING);
  const label = gridCell(box.label, frame.innerWidth, {
    ...style,
    size: scale.table,
    bold: true,
    shaded: true,
  });
  const minHeight = Math.min(box.minLines * leadingOf(scale.text) + air, frame.innerHeight / 2);
  const rows = [
    gridRow([label], { air, keepWithNext: true }),
    gridRow([gridCell(box.text, frame.innerWidth, style)], { air, minHeight, fromTop: true }),
  ];
  return headlessGrid('box', rows, scale.gap);
}

function contentsGrid({ frame, scale, contents }: Setting): Grid {
  const { text: size, air, gap } = scale;
  const rows = contents.map(({ entry, sheet, page }) => {
    const cells = [
      gridCell(entry, frame.innerWidth - PAGE_NUMBER_WIDTH, { size, leader: true }),
      gridCell(String(page), PAGE_NUMBER_WIDTH, { size, align: 'right', pageOfSheet: sheet }),
    ];
    return gridRow(cells, { air });
  });
  return headlessGrid('table', rows, gap);
}

function blockGrid(block: Exclude<Block, { type: 'space' }>, setting: Setting): Grid {
  const { scale, frame } = setting;
  switch (block.type) {
    case 'table':
      return tableGrid(block, frame.innerWidth, scale);
    case 'facts':
      return factsGrid(block.facts, block.perRow ?? 1, frame.innerWidth, scale);
    case 'bars':
      return barsGrid(block.bars, frame.innerWidth, scale);
    case 'heading':
      return paragraphs('heading', [block.text], { size: scale.text, bold: true }, setting);
    case 'list':
      return listGrid(block.items, block.numbered ?? false, setting);
    case 'box':
      return boxGrid(block, setting);
    case 'contents':
      return contentsGrid(setting);
    case 'text': {
      const sizes = { small: Math.min(scale.table, 8), large: LARGE_SIZE, cover: COVER_SIZE };
      const style = {
        size: block.size ? sizes[block.size] : scale.text,
        bold: block.bold,
        align: block.align,
      };
      return paragraphs('text', block.text ? [block.text] : [], style, setting, {});
    }
  }
}

function bodyGrids(blocks: readonly Block[], setting: Setting): Grid[] {
  const grids: Grid[] = [];
  let space = 0;
  for (const block of blocks) {
    if (block.type === 'space') {
      space += block.height;
      continue;
    }
    const grid = blockGrid(block, setting);
    if (grid.rows.length === 0) continue;
    const gap = grids.at(-1)?.kind === 'heading' ? 4 * PIXEL : grid.gapAbove;
    grids.push({
      ...grid,
      gapAbove: gap + wholePixels(Math.min(space, setting.frame.innerHeight / 2)),
    });
    space = 0;
  }
  return grids;
}

function signingGrids({ signatures }: Sheet, body: readonly Grid[], setting: Setting): Grid[] {
  if (!signatures) return [];
  const { frame, scale } = setting;
  const closing = body
    .flatMap(({ rows }) => rows.slice(-ROWS_WITH_SIGNATURES))
    .slice(-ROWS_WITH_SIGNATURES);
  const lastTall = closing.map(({ height }) => height >= frame.innerHeight / 4).lastIndexOf(true);
  for (const row of closing.slice(Math.min(lastTall + 1, closing.length - 1)))
    row.keepWithNext = true;

  const caption = signatures.caption ? [signatures.caption] : [];
  return [
    paragraphs('text', caption, { size: scale.text, bold: true }, setting),
    signatureGrid(signatures, frame.innerWidth, scale),
  ];
}

/** Everything on a sheet, measured, from its letterhead to its signatures. */
export function sheetGrids(sheet: Sheet, scale: Scale, contents: readonly ContentsLine[]): Grid[] {
  const setting = { frame: PAGE_FRAMES[sheet.orientation], scale, contents };
  const body = bodyGrids(sheet.blocks, setting);
  const grids = [
    paragraphs(
      'letterhead',
      sheet.letterhead,
      { size: scale.text, bold: true, align: 'center' },
      setting,
    ),
    paragraphs('title', sheet.title, { size: scale.title, bold: true, align: 'center' }, setting),
    ...body,
    ...signingGrids(sheet, body, setting),
  ].filter(({ rows }) => rows.length > 0);

  return grids.map((grid, at) => {
    const underRule = grids[at - 1]?.kind === 'letterhead' ? RULE_ROOM : 0;
    return { ...grid, gapAbove: grid.gapAbove + (at === 0 ? -scale.gap : underRule) };
  });
}
