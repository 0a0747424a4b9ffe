import { placeholderValues } from '@divit/domain/content/placeholders';
import { monthName } from '@divit/domain/dates/dayNames';
import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { countFrom } from '@divit/domain/lists';
import type { PaperOwner } from '@divit/domain/papers/form';
import type {
  Block,
  PaperColumn,
  Sheet,
  Signer,
  StyledCell,
  TableBlock,
} from '@divit/domain/papers/paper';
import {
  classTitle,
  DOTTED_LINE,
  formTeacherSigner,
  principalApproval,
  sheetHead,
  subjectTitle,
  teacherSigner,
  tickBox,
} from '@divit/domain/papers/parts';
import { capitals } from '@divit/domain/text/text';
import { LAST_GRADE } from '@divit/domain/validation/fields';

export const SHORT_DOTS = '..........';
export const SCHOOL_MONTHS = [9, 10, 11, 12, 1, 2, 3, 4, 5, 6];

const HANDWRITING_HEIGHT = 22;

export const itemsOf = (list: string): string[] => list.split('|');
export const narrow = (width: number): PaperColumn => ({ width, align: 'center' });
export const ROW_NUMBER = narrow(34);

export const subjectOf = (owner: PaperOwner): string => placeholderValues(owner).subject;

/** .......... SINIFI */
export const anyClass = ({ language }: PaperOwner) => classTitle({ name: SHORT_DOTS }, language);

/** .......... SINIFI MATEMATİK DERSİ */
export const anyLesson = (owner: PaperOwner) =>
  `${anyClass(owner)} ${subjectTitle(subjectOf(owner), owner.language)}`;

/** Her letterhead and this academic year, over `title` in capitals after its `lead`. */
export function headed(owner: PaperOwner, title: string, lead = '') {
  return sheetHead(
    owner,
    schoolYearOf(owner.today),
    `${lead} ${capitals(title, owner.language)}`.trim(),
  );
}

export const heading = (text: string): Block => ({ type: 'heading', text });
export const paragraph = (text: string): Block => ({ type: 'text', text });
export const footnote = (text: string): Block => ({ type: 'text', size: 'small', text });
export const numberedList = (list: string): Block => ({
  type: 'list',
  numbered: true,
  items: itemsOf(list),
});

/** A label may bring its own blank after `=`, as in `Date=..../..../......`. */
export function factsToFill(list: string, perRow: 1 | 2 | 3 = 1): Block {
  const facts = itemsOf(list).map((item) => {
    const [label = '', value = DOTTED_LINE] = item.split('=');
    return { label, value: value.replaceAll('( ) ', tickBox(false, '')) };
  });
  return { type: 'facts', perRow, facts };
}

export function boxesToFill(labels: string, minLines: number): Block[] {
  return itemsOf(labels).map((label) => ({ type: 'box', label, text: '', minLines }));
}

/** A number among `shapes` is a column's weight. */
export function columnsOf(headings: string, shapes: (PaperColumn | number)[]): PaperColumn[] {
  return itemsOf(headings).map((text, index) => {
    const shape = shapes[index];
    return { heading: text, ...(typeof shape === 'number' ? { weight: shape } : shape) };
  });
}

export const numberedRows = (count: number) => countFrom(1, count).map((row) => [String(row)]);
export const emptyRows = (count: number) => countFrom(1, count).map(() => ['']);

/** Each row holds its first cells; the rest are left empty for the pen. */
export function tableToFill(
  columns: PaperColumn[],
  rows: TableBlock['rows'],
  minRowHeight = HANDWRITING_HEIGHT,
): TableBlock {
  return {
    type: 'table',
    columns,
    minRowHeight,
    rows: rows.map((row) => ('band' in row ? row : columns.map((_, index) => row[index] ?? ''))),
  };
}

export const monthTitle = ({ language }: PaperOwner, month: number): string =>
  capitals(monthName(month, language), language);

export const rowLabel = (text: string): StyledCell => ({ text, bold: true, shaded: true });

export const unnamedSigners = (roles: string): Signer[] =>
  itemsOf(roles).map((role) => ({ name: DOTTED_LINE, role }));

export const asSubjectTeacher = (owner: PaperOwner): Signer =>
  teacherSigner(owner, ...owner.profile.subjects);
export const asFormTeacher = (owner: PaperOwner): Signer =>
  formTeacherSigner(owner, owner.profile.subjects[0]?.grade ?? LAST_GRADE);
export const inRole = (owner: PaperOwner, role: string): Signer => ({
  ...teacherSigner(owner),
  role,
});

/** The signers, with the principal's approval under another `verdict` than the usual if one is given. */
export function approved(
  owner: PaperOwner,
  signers: Signer[],
  verdict?: string,
): Sheet['signatures'] {
  return { signers, approval: { ...principalApproval(owner), ...(verdict && { verdict }) } };
}
