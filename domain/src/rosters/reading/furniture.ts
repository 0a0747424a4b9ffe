import { classMentionIn } from '../../classes/className';
import { foldText } from '../../text/text';
import { isNumber, shareOf, startsWithDigit } from './cellKinds';
import { filledCells, type ListRow } from './listRow';

/** Vocational schools have a 9/A in each `programme`, such as AMP and ATP. */
export type ClassTitle = { name: string; programme?: string };

const TITLE_WORDS = /\b(sinifi?|sube(si)?|liste(si)?|ogrencileri|class|list|roster)\b/;
const PROGRAMME = /(?<!\p{L})(\p{Lu}{2,4}) - (?:\d|Haz)/u;
// Classes with no plain grade: "Hazırlık Sınıfı / B Şubesi", "5. Sınıf-Hafif Zihinsel / A Şubesi".
const OTHER_CLASS =
  /((?:haz[ıI]rl[ıI]k|ana ?s[ıI]n[ıI]f|özel eğ|\d{1,2}\. ?s[ıI]n[ıI]f|\d yaş)[^/]{0,40}|[^\s/]{1,40} ?)\/ ?(\p{L}{1,3}) şubes/iu;

// A school can be called "75. Yıl Ortaokulu", so these hold even for a line that starts with a number.
const PRINTED_MATTER = [
  /(okulu|lisesi|koleji|mudurlugu|valiligi|kaymakamligi|bakanligi)\b/,
  /(listesi|cizelgesi|ogretim yili|academic year|not bilgisi)\b/,
  /^\d+\.? ?(donem\b|term\b|sinif)|^\d+ (ogrenci|kisi|students)$/,
  /^\d\d? (ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik) 20\d\d\b/,
  /^20\d\d ?[-/–] ?20\d\d\b/,
  // The time and the address that a browser prints on each page.
  /^[\d./]{6,10},? \d\d?:\d\d( [ap]m)?$|^(https?|file|about):/,
  // The fence around a list that was copied from a chat.
  /^```/,
];
const LABELS = [
  /^\W*(t\.? ?c\b|s\.? ?no\b|(sira|okul|ogrenci) (no|numarasi)\b|(no|numara|number)\W+(ad|isim|name))/,
  /^\W*((genel )?toplam|(total|sayfa|page|tarih|date|imza|uygundur|republic of|e-okul)\d*\b)/,
  /\b(ogretmeni?|muduru?|baskani?|sayisi|mevcu[td]u?)\b/,
  /\b(teacher|principal|school|governorship|list|students)\b/,
  // An e-Okul report's code, such as OOG01001R020.
  /^[a-z]{3}\d{5}r\d/,
];
const TOTAL =
  /(?:toplam(?: ogrenci)?(?: sayisi)?|mevcu[td]u?|^ogrenci sayisi|total|number of students)\W{1,5}(\d{1,5})$/;

const lineOf = (row: ListRow) => filledCells(row).join(' ');

/** The class that a title or a letterhead announces. A student's row may name a class too, and is none. */
export function classTitleIn(row: ListRow): ClassTitle | undefined {
  if (row.cells.some(isNumber)) return undefined;
  const line = lineOf(row);
  const programme = PROGRAMME.exec(line)?.[1];
  const mention = classMentionIn(line);
  if (mention) {
    // "7/A Matematik" is a title, but "7 A. Kurgu" is a student and "7/A 12 Ali Kurgu" is too.
    const isCaption = filledCells(row).length === 1 && /^\d\d?[/-]?\p{L} \D*$/u.test(line);
    const isTitle =
      isCaption || !/[\p{L}\d]/u.test(mention.rest) || TITLE_WORDS.test(foldText(line));
    return isTitle ? { name: mention.name, programme } : undefined;
  }
  const [, kind, section] = OTHER_CLASS.exec(line) ?? [];
  const shortKind = kind?.trim().replace(/(?<=k) s[ıI]n[ıI]f[ıI]$/i, '');
  return shortKind ? { name: `${shortKind}/${section}`, programme } : undefined;
}

/** The number of students that a totals row states. */
export function statedTotalIn(row: ListRow): number | undefined {
  const total = startsWithDigit(row) ? undefined : TOTAL.exec(foldText(lineOf(row)))?.[1];
  return total === undefined ? undefined : Number(total);
}

/** Letterheads, signatures, page numbers and links. A student's row may name her school too, and is none. */
export function isFurniture(row: ListRow): boolean {
  const texts = row.cells.filter((cell) => /\p{L}\P{L}?\p{L}/u.test(cell));
  const mayBeLabel = !startsWithDigit(row);
  function isPrinted(text: string): boolean {
    const folded = foldText(text);
    const holds = (pattern: RegExp) => pattern.test(folded);
    return PRINTED_MATTER.some(holds) || (mayBeLabel && LABELS.some(holds));
  }
  return row.cells.some(isNumber) ? shareOf(texts, isPrinted) > 0.5 : isPrinted(texts[0] ?? '');
}
