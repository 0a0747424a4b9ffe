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
  firstPage: number;
};

export type LaidPaper = { sheets: LaidSheet[]; footerOf: (page: number) => string };

export const pageWord = (language: Language): string => strings.in(language)('page');

function fitSheet(sheet: Sheet, contents: readonly ContentsLine[]) {
  function setIn(scale: Scale) {
    const grids = sheetGrids(sheet, scale, contents);
    return { grids, pages: breakPages(grids, PAGE_FRAMES[sheet.orientation].innerHeight) };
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
 */
export function layOutPaper(paper: Paper): LaidPaper {
  const given = paper.sheets.length > 0 ? paper.sheets : [BLANK_SHEET];
  const contentsWith = (firstPages: readonly number[]) =>
    given.flatMap(({ contentsEntry: entry }, sheet) =>
      entry ? [{ entry, sheet, page: firstPages[sheet] ?? 0 }] : [],
    );

  const unnumbered = contentsWith([]);
  let pageCount = 0;
  const drafts = given.map((sheet) => {
    const fitted = fitSheet(sheet, unnumbered);
    const firstPage = pageCount + 1;
    pageCount += fitted.pages.length;
    return { sheet, fitted, firstPage };
  });

  // The numbers have a column of their own, so filling them in moves nothing.
  const contents = contentsWith(drafts.map(({ firstPage }) => firstPage));
  const sheets = drafts.map(({ sheet, fitted, firstPage }) => ({
    ...(sheet.blocks.some(({ type }) => type === 'contents') ? fitSheet(sheet, contents) : fitted),
    orientation: sheet.orientation,
    contentsEntry: sheet.contentsEntry,
    firstPage,
  }));
  const word = pageWord(paper.language);
  return { sheets, footerOf: (page) => `${word} ${page}/${pageCount}` };
}
