import { classMentionIn } from '../../classes/className';
import { foldText } from '../../text/text';
import type { Guardian, ListRow } from './listRow';

// 12, 012, "12.", "12)" and #12, and what a spreadsheet makes of them: 12,00 and 1.050.
const WHOLE_NUMBER = /^#?(\d{1,3}(?:[., ]\d{3})+|\d+)(?:[.,]00?|[.)])?$/;
const LONGEST_NUMBER = 8;
const RELATION = /^(anne(si)?|baba(si)?|mother|father|(dede|amca|dayi|teyze|hala|abla|abi)si)$/;

/** The cell's value, if it could be a school number or a row counter. */
export function numberIn(cell: string): number | undefined {
  const digits = WHOLE_NUMBER.exec(cell)?.[1]?.replace(/\D/g, '');
  return digits && digits.length <= LONGEST_NUMBER ? Number(digits) : undefined;
}

export const isNumber = (cell: string): boolean => numberIn(cell) !== undefined;

export const startsWithDigit = ({ cells }: ListRow): boolean =>
  /^\W{0,3}\d/.test(cells.find(Boolean) ?? '');

/** A lone letter is a mark or a gender, and never a name. */
export const isWords = (cell: string): boolean => /^[^\p{L}\d]*\p{L}\P{L}*\p{L}/u.test(cell);

/** Meant as a phone, whether or not it has the right number of digits. */
export const isPhoneLike = (cell: string): boolean => /^\(?[+059](?:[ ()-]{0,3}\d){8}/.test(cell);

export const isRelation = (cell: string): boolean => RELATION.test(foldText(cell));

export function guardianMeant(relation: string): Guardian | undefined {
  const folded = foldText(relation);
  if (/^(anne(si)?|mother)$/.test(folded)) return 'mother';
  return /^(baba(si)?|father)$/.test(folded) ? 'father' : undefined;
}

/** 7/A for a cell that names a class and nothing else. */
export function classInCell(cell: string): string | undefined {
  const mention = classMentionIn(cell);
  return mention && /^$|sube|sinif/.test(foldText(mention.rest)) ? mention.name : undefined;
}

export function shareOf<Item>(
  items: readonly Item[],
  holds: (item: Item, index: number) => unknown,
) {
  return items.filter(holds).length / Math.max(1, items.length);
}
