import { distinct } from '../lists';
import { foldText } from '../text/text';

const QUERY_WORDS = 8;
const [PASSAGE_LEAD, PASSAGE_WORDS] = [3, 30];
const WORD = /[\p{L}\p{N}]{1,60}/gu;
const SUFFIX_AFTER_APOSTROPHE = /([\p{L}\p{N}])['’]\p{L}+/gu;
// A stem of four letters or more, then the folded plural, possessive and case endings.
const INFLECTED =
  /^([a-z]{4,}?)(?:l[ae]r(?:i[mn]?(?:iz)?|[ae])?|s?[iu])?(?:n?[dt][ae]n?|n?[iu]n|y[aeiu])?$/;
// A suffix softens a stem's last consonant: ışık, ışığı; kitap, kitabı; kâğıt, kâğıdı.
const ALTERNATING_ENDS = ['kg', 'pb', 'td'];

/** One word of a query. It finds any word that starts with one of `stems`, or only itself. */
export type SearchTerm = { stems: string[]; whole: boolean };

/** The folded words under which a text is found. They hold only letters and digits. */
export function indexWords(text: string): string[] {
  return distinct(foldText(text).match(WORD) ?? []);
}

function stemsOf(word: string): string[] {
  const stem = INFLECTED.exec(word)?.[1];
  if (!stem) return [word];
  const ends = ALTERNATING_ENDS.find((pair) => pair.includes(stem.slice(-1)));
  return ends ? [...ends].map((end) => stem.slice(0, -1) + end) : [stem];
}

/** A topic matches when it, or one of its replies, holds every term. */
export function searchTerms(query: string): SearchTerm[] {
  return indexWords(query.replace(SUFFIX_AFTER_APOSTROPHE, '$1'))
    .slice(0, QUERY_WORDS)
    .map((word) => ({ stems: stemsOf(word), whole: word.length === 1 }));
}

const finds = ({ stems, whole }: SearchTerm, word: string) =>
  stems.some((stem) => (whole ? word === stem : word.startsWith(stem)));

export function holdsTerms(text: string, terms: readonly SearchTerm[]): boolean {
  const words = indexWords(text);
  return terms.length > 0 && terms.every((term) => words.some((word) => finds(term, word)));
}

/** The part of a text that shows why a search found it. */
function foundPassage(text: string, terms: readonly SearchTerm[]): string {
  const words = text.split(/\s+/);
  const first = words.findIndex((word) => terms.some((term) => holdsTerms(word, [term])));
  const start = Math.max(0, first - PASSAGE_LEAD);
  const end = start + PASSAGE_WORDS;
  return (
    (start > 0 ? '…' : '') + words.slice(start, end).join(' ') + (end < words.length ? '…' : '')
  );
}

export const foundReply = (
  { id, body }: { id: string; body: string },
  terms: readonly SearchTerm[],
) => ({ id, passage: foundPassage(body, terms) });
