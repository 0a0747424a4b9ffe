import { getDocumentProxy } from 'unpdf';
import { badFile, oversizedFile } from './fileRefusal';
import { rowsOfPages, type TextRun } from './pageRows';
import { MAX_PDF_PAGES } from './tableLimits';

type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;

async function runsOn(page: PdfPage): Promise<TextRun[]> {
  // Through the viewport, so that a page that is stored turned on its side reads upright.
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [x = 0, y = 0] = (item.transform as number[]).slice(4);
    const [left = 0, baseline = 0] = viewport.convertToViewportPoint(x, y) as number[];
    return [{ text: item.str, left, right: left + item.width, baseline, size: item.height }];
  });
}

/** The rows of every page, one page after another. */
export async function pdfRows(bytes: Uint8Array): Promise<string[][]> {
  // PDF.js takes over the buffer that it is given, and its warnings can quote the file.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    if (pdf.numPages > MAX_PDF_PAGES) {
      throw oversizedFile('too_many_pages', { limit: MAX_PDF_PAGES });
    }
    const pages: TextRun[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      pages.push(await runsOn(await pdf.getPage(number)));
    }
    // A scanner app's stamp is the only line of text on its pages.
    const isScan = pages.every(([first, second]) => !second && !/\d/.test(first?.text ?? ''));
    if (isScan) throw badFile('scanned_pdf');
    return rowsOfPages(pages);
  } finally {
    await pdf.loadingTask.destroy();
  }
}
