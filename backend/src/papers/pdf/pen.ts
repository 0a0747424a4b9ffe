import { createRequire } from 'node:module';
import type { CellStyle } from '@divit/domain/papers/layout/grid';
import { leadingOf } from '@divit/domain/papers/layout/metrics';

const { resolve } = createRequire(import.meta.url);
const REGULAR_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

/** How far the baseline lies below the middle of its line, in ems. */
const BASELINE_DROP = 0.35;
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

export type Pen = {
  pdf: PDFKit.PDFDocument;
  /** Writes one line, aligned in the `room` that starts at `left`. */
  write: (line: string, style: CellStyle, left: number, top: number, room: number) => void;
};

export function penFor(pdf: PDFKit.PDFDocument): Pen {
  return {
    pdf,
    write(line, { size, bold, align = 'left' }, left, top, room) {
      const text = line.trimEnd();
      if (text === '') return;
      pdf.font(bold ? BOLD_FONT : REGULAR_FONT, size);
      const spare = align === 'left' ? 0 : room - pdf.widthOfString(text);
      const baseline = top + leadingOf(size) / 2 + size * BASELINE_DROP;
      pdf.text(text, left + spare * SHARE_BEFORE[align], baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
    },
  };
}
