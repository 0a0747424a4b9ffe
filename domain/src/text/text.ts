import type { Language } from '../i18n/language';

const HALF_EMOJI = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
// PostgreSQL refuses NUL and XML most other control characters; the rest are invisible.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffe\uffff]/g;
const LINE_BREAK = /\r\n?|[\v\f\u2028\u2029]/g;
const TURKISH_SPELLING =
  /[çğıöşüâîûÇĞİÖŞÜ]|okul|lise|bilim|bilgi|matematik|fizik|kimya|loji|tarih/i;

const turkishOrder = new Intl.Collator('tr', { numeric: true });

/** Text as it may be stored: NFC, with plain line breaks and nothing unprintable. */
export function cleanText(text: string): string {
  return text
    .replace(HALF_EMOJI, (match) => (match.length === 2 ? match : ''))
    .replace(LINE_BREAK, '\n')
    .replace(UNPRINTABLE, '')
    .normalize('NFC');
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ').trim();
}

/** Turkish words keep their dotted İ in English too, where "Science" must not gain one. */
export function capitals(text: string, language: Language = 'tr'): string {
  return text.toLocaleUpperCase(TURKISH_SPELLING.test(text) ? 'tr' : language);
}

/** The form in which IŞIK, ışık and isik are one word, and a PDF's ligature is its letters. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

export function searchWords(query: string): string[] {
  return foldText(cleanLine(query)).split(' ').filter(Boolean);
}

/** Gives a test for texts that hold every word of the query. */
export function searchFor(query: string): (text: string) => boolean {
  const words = searchWords(query);
  if (words.length === 0) return () => true;
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}

export function compareText(a: string, b: string): number {
  return turkishOrder.compare(a, b);
}
