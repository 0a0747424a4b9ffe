import { sumOf } from '@divit/domain/lists';
import type { CellStyle } from '@divit/domain/papers/layout/grid';
import { leadingOf } from '@divit/domain/papers/layout/metrics';
import { directionRuns, mirrored } from '../directionRuns';
import { drawable, FROM_THE_RIGHT, PDF_FONTS } from './fonts';

/** How far the baseline lies below the middle of its line, in ems. */
const BASELINE_DROP = 0.35;
const SHARE_BEFORE = { center: 0.5, right: 1 };

const WORD_BY_WORD: PDFKit.Mixins.TextOptions = { lineBreak: false, baseline: 'alphabetic' };
// Naming features makes PDFKit shape a run whole, which puts right-to-left words in their order.
const AS_ONE_RUN: PDFKit.Mixins.TextOptions = { ...WORD_BY_WORD, features: [FROM_THE_RIGHT] };

export type Pen = {
  pdf: PDFKit.PDFDocument;
  /** Writes one line, aligned in the `room` that starts at `left`. */
  write: (line: string, style: CellStyle, left: number, top: number, room: number) => void;
};

type Run = { text: string; options: PDFKit.Mixins.TextOptions };

function runsIn(line: string, style: CellStyle): Run[] {
  return directionRuns(line, style)
    .filter(({ text }) => text !== '')
    .sort((a, b) => a.place - b.place)
    .map(({ text, rightToLeft }) => ({
      text: drawable(rightToLeft ? mirrored(text) : text, style),
      options: rightToLeft ? AS_ONE_RUN : WORD_BY_WORD,
    }));
}

export function penFor(pdf: PDFKit.PDFDocument): Pen {
  // PDFKit takes a parsed font, though its published types do not say so yet.
  for (const [name, font] of Object.entries(PDF_FONTS))
    pdf.registerFont(name, font as unknown as Buffer);
  const widthOf = (runs: Run[]) =>
    sumOf(runs.map(({ text, options }) => pdf.widthOfString(text, options)));

  return {
    pdf,
    write(line, style, left, top, room) {
      const { size, bold, align = 'left' } = style;
      const runs = runsIn(line.trimEnd(), style);
      pdf.font(bold ? 'bold' : 'regular', size);
      const start = align === 'left' ? left : left + (room - widthOf(runs)) * SHARE_BEFORE[align];
      const baseline = top + leadingOf(size) / 2 + size * BASELINE_DROP;
      runs.forEach(({ text, options }, at) => {
        pdf.text(text, start + widthOf(runs.slice(0, at)), baseline, options);
      });
    },
  };
}
