import type { Language } from '../i18n/language';

/**
 * A document in no format. Forms build one, and the HTML, DOCX and PDF renderers draw it.
 * Every string is plain text in which `\n` breaks the line. Lengths are in points.
 */
export type Paper = {
  /** In ordinary letters, such as "7/A Matematik Ödev Kontrol Çizelgesi": names the mail and the file. */
  name: string;
  language: Language;
  sheets: Sheet[];
};

/** One form. It starts on a new A4 page and takes as many as it needs. */
export type Sheet = {
  orientation: 'portrait' | 'landscape';
  /** Centred lines over a double rule. With none there is no rule. */
  letterhead: string[];
  /** Centred bold lines. */
  title: string[];
  blocks: Block[];
  signatures?: Signatures;
  /** The sheet's line in a `contents` block. Sheets without one are not listed. */
  contentsEntry?: string;
};

export type Signer = { name: string; role: string };
/** Signs under a verdict, such as UYGUNDUR, and a date. */
export type Approver = Signer & { verdict: string; date: string };

/** Never alone on a page: the end of the last block comes along. */
export type Signatures = {
  /** From the left, wrapping into rows. */
  signers: (Signer | Approver)[];
  /** On the right. */
  approval?: Approver;
  /** A line above the signers. */
  caption?: string;
};

export type Align = 'left' | 'center' | 'right';

export type PaperColumn = {
  /** A table whose columns have no headings has no heading row. */
  heading?: string;
  /** A heading over this column and its neighbours that have the same one. */
  group?: string;
  /** A fixed width. Columns without one share the rest by `weight`, which is 1 unless given. */
  width?: number;
  weight?: number;
  align?: Align;
  /** The heading reads from bottom to top. */
  rotated?: boolean;
};

export type StyledCell = {
  text: string;
  bold?: boolean;
  shaded?: boolean;
  /** Draws no border, as for the aisle in a seating plan. */
  open?: boolean;
  align?: Align;
  /** How many columns it covers; the covered cells are left out of the row. */
  span?: number;
};
export type PaperCell = string | StyledCell;

/** A band is one shaded, bold, centred cell across the table. */
export type PaperRow = PaperCell[] | { band: string };

/** Headings repeat on each page. A row is split only when it is taller than a page. */
export type TableBlock = {
  type: 'table';
  columns: PaperColumn[];
  /** A row that repeats with the headings, such as that of the maxima. */
  underHeadings?: PaperCell[];
  rows: PaperRow[];
  /** Starts in smaller type, and gives up more of its spacing to stay on one page. */
  dense?: boolean;
  /** Room for handwriting. */
  minRowHeight?: number;
};

export type Fact = { label: string; value: string };
export type Bar = { label: string; /** From 0 to 1. */ share: number; value: string };

export type Block =
  | TableBlock
  /** A bordered box of labelled values, one pair to a row unless told. */
  | { type: 'facts'; facts: Fact[]; perRow?: 1 | 2 | 3 }
  /** Stays with what follows it. */
  | { type: 'heading'; text: string }
  | {
      type: 'text';
      text: string;
      align?: Align;
      bold?: boolean;
      size?: 'small' | 'large' | 'cover';
    }
  | { type: 'list'; items: string[]; numbered?: boolean }
  /** A labelled frame at least `minLines` tall, which grows with its text. */
  | { type: 'box'; label: string; text: string; minLines: number }
  | { type: 'bars'; bars: Bar[] }
  | { type: 'space'; height: number }
  /** The paper's `contentsEntry` lines, with their page numbers where the format has pages. */
  | { type: 'contents' };
