import './node20';
import { getDocumentProxy } from 'unpdf';
import { badFile, oversizedFile } from '../fileRefusal';
import { MAX_PDF_PAGES } from '../tableLimits';
import { lettersOn } from './letters';
import { cellsOf, type PageCell } from './pageCells';
import { rowsOfPages } from './pageRows';

// No picture is decoded, and no warning is printed, since one can quote the file.
const TEXT_ONLY = { maxImageSize: 0, verbosity: 0 };

/** The rows of every page, one page after another. */
export async function pdfRows(bytes: Uint8Array): Promise<string[][]> {
  // PDF.js takes over the buffer that it is given.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), TEXT_ONLY);
  try {
    if (pdf.numPages > MAX_PDF_PAGES) {
      throw oversizedFile('too_many_pages', { limit: MAX_PDF_PAGES });
    }
    const pages: PageCell[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      pages.push(cellsOf(await lettersOn(page)));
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
