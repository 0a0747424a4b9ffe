import { sumOf } from '@divit/domain/lists';
import type { CellStyle } from '@divit/domain/papers/layout/grid';
import { leadingOf } from '@divit/domain/papers/layout/metrics';
import { PDF_FONTS } from './fonts';

/** How far the baseline lies below the middle of its line, in ems. */
const BASELINE_DROP = 0.35;
const SHARE_BEFORE = { center: 0.5, right: 1 };

/** Hebrew or Arabic words in a row, without the digits, which run from the left. */
const RIGHT_TO_LEFT =
  /((?:[\u0590-\u065f]|[\u066e-\u06ef])(?: *(?:[\u0590-\u065f]|[\u066e-\u06ef]))*)/;
const WORD_BY_WORD: PDFKit.Mixins.TextOptions = { lineBreak: false, baseline: 'alphabetic' };
// Naming features makes PDFKit shape a run whole, which puts right-to-left words in their order.
const AS_ONE_RUN: PDFKit.Mixins.TextOptions = { ...WORD_BY_WORD, features: [] };

export type Pen = {
  pdf: PDFKit.PDFDocument;
  /** Writes one line, aligned in the `room` that starts at `left`. */
  write: (line: string, style: CellStyle, left: number, top: number, room: number) => void;
};

type Run = { text: string; options: PDFKit.Mixins.TextOptions };

function runsIn(line: string): Run[] {
  return line
    .split(RIGHT_TO_LEFT)
    .map((text, at) => ({ text, options: at % 2 === 1 ? AS_ONE_RUN : WORD_BY_WORD }))
    .filter(({ text }) => text !== '');
}

export function penFor(pdf: PDFKit.PDFDocument): Pen {
  for (const [name, font] of Object.entries(PDF_FONTS)) pdf.registerFont(name, font);
  const widthOf = (runs: Run[]) =>
    sumOf(runs.map(({ text, options }) => pdf.widthOfString(text, options)));

  return {
    pdf,
    write(line, { size, bold, align = 'left' }, left, top, room) {
      const runs = runsIn(line.trimEnd());
      pdf.font(bold ? 'bold' : 'regular', size);
      const start = align === 'left' ? left : left + (room - widthOf(runs)) * SHARE_BEFORE[align];
      const baseline = top + leadingOf(size) / 2 + size * BASELINE_DROP;
      runs.forEach(({ text, options }, at) => {
        pdf.text(text, start + widthOf(runs.slice(0, at)), baseline, options);
      });
    },
  };
}
