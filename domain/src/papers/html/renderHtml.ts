import { escapeHtml } from '../../text/escapeHtml';
import { layOutAndDraw } from '../layout/layOutPaper';
import { PAGE_FRAMES, PIXEL, type Orientation } from '../layout/metrics';
import type { Paper } from '../paper';
import { gridHtml } from './gridHtml';
import { DESK_MARGIN, STYLE_SHEET } from './styleSheet';

const hasSheetIn = ({ sheets }: Paper, wanted: Orientation) =>
  sheets.some(({ orientation }) => orientation === wanted);

/** The way round that a phone, which has one page size to a job, prints a paper. */
export function feedOf(paper: Paper): Orientation {
  return hasSheetIn(paper, 'landscape') && !hasSheetIn(paper, 'portrait')
    ? 'landscape'
    : 'portrait';
}

/** The width of a paper's preview in CSS pixels, with the desk around it. */
export function previewWidthOf(paper: Paper): number {
  const { width } = PAGE_FRAMES[hasSheetIn(paper, 'landscape') ? 'landscape' : 'portrait'];
  return Math.ceil(width / PIXEL) + 2 * DESK_MARGIN;
}

/**
 * A self-contained page with no scripts: sheets of paper on a screen, A4 pages in print.
 * With `oneFeed`, landscape pages among portrait ones are printed on their side.
 */
export function renderHtml(paper: Paper, { oneFeed = false } = {}): string {
  const { sheets, footerOf } = layOutAndDraw(paper, ({ orientation, pages }) => ({
    orientation,
    pages: pages.map((grids) => grids.map(gridHtml).join('')),
  }));
  const sections = sheets.flatMap(({ orientation, pages, firstPage }) =>
    pages.map((page, at) => {
      const content = `${page}<footer>${footerOf(firstPage + at)}</footer>`;
      return `<section class="${orientation}"><div>${content}</div></section>`;
    }),
  );
  const feed = feedOf(paper);
  const { width, height } = PAGE_FRAMES[feed];

  return `<!DOCTYPE html>
<html lang="${paper.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${previewWidthOf(paper)}">
<title>${escapeHtml(paper.name)}</title>
<style>@page{size:${width}pt ${height}pt;margin:0}${STYLE_SHEET}</style></head>
<body${oneFeed && feed === 'portrait' ? ' class="upright"' : ''}>${sections.join('\n')}</body></html>`;
}
