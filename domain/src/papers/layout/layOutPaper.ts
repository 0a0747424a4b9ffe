import type { Language } from '../../i18n/language';
import { defineStrings } from '../../i18n/strings';
import type { Paper, Sheet } from '../paper';
import { breakPages } from './breakPages';
import type { Grid } from './grid';
import { PAGE_FRAMES, scalesFor, type Scale } from './metrics';
import { sheetGrids, type ContentsLine } from './sheetGrids';

const strings = defineStrings('paperPages', { en: { page: 'Page' }, tr: { page: 'Sayfa' } });

const BLANK_SHEET: Sheet = { orientation: 'portrait', letterhead: [], title: [], blocks: [] };

export type LaidSheet = Pick<Sheet, 'orientation' | 'contentsEntry'> & {
  /** Unbroken, for a format that breaks its own pages. */
  grids: Grid[];
  pages: Grid[][];
};

type LaidPaper<Drawn> = {
  sheets: (Drawn & { firstPage: number })[];
  footerOf: (page: number) => string;
};

export const pageWord = (language: Language): string => strings.in(language)('page');

function fitSheet(sheet: Sheet, contents: readonly ContentsLine[]): LaidSheet {
  const { orientation, contentsEntry } = sheet;
  function setIn(scale: Scale) {
    const grids = sheetGrids(sheet, scale, contents);
    const pages = breakPages(grids, PAGE_FRAMES[orientation].innerHeight);
    return { orientation, contentsEntry, grids, pages };
  }
  const [usual, ...tighter] = scalesFor(sheet);
  const roomy = setIn(usual);
  for (const scale of roomy.pages.length === 2 ? tighter : []) {
    const squeezed = setIn(scale);
    if (squeezed.pages.length === 1) return squeezed;
  }
  return roomy;
}

/**
 * Decides every width, line and page of a paper. It is done here and not by each format because
 * iOS prints HTML with no repeated headings and no page numbers.
 *
 * Only what `draw` makes of a sheet is kept: the measured cells of hundreds of sheets would
 * outlive one garbage collection after another.
 */
export function layOutAndDraw<Drawn extends { pages: unknown[] }>(
  paper: Paper,
  draw: (sheet: LaidSheet) => Drawn,
): LaidPaper<Drawn> {
  const given = paper.sheets.length > 0 ? paper.sheets : [BLANK_SHEET];
  const contentsWith = (firstPages: readonly number[]) =>
    given.flatMap(({ contentsEntry: entry }, sheet) =>
      entry ? [{ entry, sheet, page: firstPages[sheet] ?? 0 }] : [],
    );

  const unnumbered = contentsWith([]);
  let pageCount = 0;
  const drafts = given.map((sheet) => {
    const fitted = draw(fitSheet(sheet, unnumbered));
    const firstPage = pageCount + 1;
    pageCount += fitted.pages.length;
    return { sheet, fitted, firstPage };
  });

  // The numbers have a column of their own, so filling them in moves nothing.
  const contents = contentsWith(drafts.map(({ firstPage }) => firstPage));
  const sheets = drafts.map(({ sheet, fitted, firstPage }) => ({
    ...(sheet.blocks.some(({ type }) => type === 'contents')
      ? draw(fitSheet(sheet, contents))
      : fitted),
    firstPage,
  }));
  const word = pageWord(paper.language);
  return { sheets, footerOf: (page) => `${word} ${page}/${pageCount}` };
}

export const layOutPaper = (paper: Paper) => layOutAndDraw(paper, (sheet) => sheet);
