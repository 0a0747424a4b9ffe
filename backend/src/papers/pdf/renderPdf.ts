import { layOutPaper } from '@divit/domain/papers/layout/layOutPaper';
import { FOOTER_DROP, FOOTER_SIZE, PAGE_FRAMES } from '@divit/domain/papers/layout/metrics';
import { sheetAnchor } from '@divit/domain/papers/layout/sheetGrids';
import type { Paper } from '@divit/domain/papers/paper';
import pdfmake from 'pdfmake';
import { drawGrids } from './drawGrids';
import { penFor } from './pen';

// A paper names no file and no address.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

/** The pages are already laid out, so they are drawn straight onto pdfmake's document. */
export async function renderPdf(paper: Paper): Promise<Buffer> {
  const { sheets, footerOf } = layOutPaper(paper);
  const { width, height } = PAGE_FRAMES[sheets[0]?.orientation ?? 'portrait'];
  const output = pdfmake.createPdf({
    content: [],
    pageSize: { width, height },
    language: paper.language,
    info: { title: paper.name, creator: 'Divit' },
  });
  const pdf = await output.getStream();
  const pen = penFor(pdf);

  sheets.forEach(({ orientation, contentsEntry, pages, firstPage }, sheet) => {
    const frame = PAGE_FRAMES[orientation];
    pages.forEach((grids, at) => {
      if (firstPage + at > 1) pdf.addPage({ size: [frame.width, frame.height], margin: 0 });
      if (at === 0 && contentsEntry) {
        pdf.addNamedDestination(sheetAnchor(sheet));
        pdf.outline.addItem(contentsEntry);
      }
      drawGrids(pen, grids, frame);
      const footerTop = frame.height - frame.bottom + FOOTER_DROP;
      pen.write(
        footerOf(firstPage + at),
        { size: FOOTER_SIZE, align: 'center' },
        0,
        footerTop,
        frame.width,
      );
    });
  });
  return output.getBuffer();
}
