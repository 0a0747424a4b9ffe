import './node20';
import { getDocumentProxy } from 'unpdf';
import { badFile, oversizedFile } from '../fileRefusal';
import { MAX_PDF_PAGES } from '../tableLimits';
import { checkStreams } from './checkStreams';
import { cellsOf, type PageCell } from './pageCells';
import { rowsOfPages } from './pageRows';
import { hearingWarnings } from './warnings';
import { allLettersOn } from './wholePage';

// No picture is decoded.
const TEXT_ONLY = { maxImageSize: 0 };

async function rowsIn(bytes: Uint8Array, warnings: string[]): Promise<string[][]> {
  // PDF.js takes over the buffer that it is given.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), TEXT_ONLY);
  try {
    if (pdf.numPages > MAX_PDF_PAGES) {
      throw oversizedFile('too_many_pages', { limit: MAX_PDF_PAGES });
    }
    const pages: PageCell[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const letters = await allLettersOn(page, warnings);
      pages.push(cellsOf(letters.filter(({ size }) => size > 0)));
      page.cleanup();
    }
    // A scanner app's stamp is the only line of text on its pages.
    const isScan = pages.every(([first, second]) => !second && !/\d/.test(first?.text ?? ''));
    if (isScan) throw badFile('scanned_pdf');
    return rowsOfPages(pages);
  } finally {
    await pdf.loadingTask.destroy();
  }
}

/** The rows of every page, one page after another. */
export async function pdfRows(bytes: Buffer): Promise<string[][]> {
  checkStreams(bytes);
  return hearingWarnings((warnings) => rowsIn(bytes, warnings));
}
