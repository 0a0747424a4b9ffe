import { buffer } from 'node:stream/consumers';
import { layOutPaper } from '@divit/domain/papers/layout/layOutPaper';
import { FOOTER_DROP, FOOTER_SIZE, PAGE_FRAMES } from '@divit/domain/papers/layout/metrics';
import { sheetAnchor } from '@divit/domain/papers/layout/sheetGrids';
import type { Paper } from '@divit/domain/papers/paper';
import PDFDocument from 'pdfkit';
import { drawGrids } from './drawGrids';
import { missingLetterNotes } from './missingLetters';
import { penFor } from './pen';

const FOOTER_STYLE = { size: FOOTER_SIZE, align: 'center' } as const;

export function renderPdf(paper: Paper): Promise<Buffer> {
  const { sheets, footerOf } = layOutPaper(paper);
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // Otherwise each document first reads Helvetica's metrics.
    font: '',
    lang: paper.language,
    info: { Title: paper.name, Creator: 'Divit' },
  });
  const pen = penFor(pdf);

  sheets.forEach(({ orientation, contentsEntry, pages, firstPage }, sheet) => {
    const frame = PAGE_FRAMES[orientation];
    pages.forEach((grids, at) => {
      pdf.addPage({ size: [frame.width, frame.height], margin: 0 });
      if (at === 0 && contentsEntry) {
        pdf.addNamedDestination(sheetAnchor(sheet));
        pdf.outline.addItem(contentsEntry);
      }
      drawGrids(pen, grids, frame);
      const footerTop = frame.height - frame.bottom + FOOTER_DROP;
      const notes = missingLetterNotes(grids, paper.language);
      const footer = [footerOf(firstPage + at), ...notes].join(' · ');
      pen.write(footer, { ...FOOTER_STYLE, bold: notes.length > 0 }, 0, footerTop, frame.width);
    });
  });
  pdf.end();
  return buffer(pdf);
}
