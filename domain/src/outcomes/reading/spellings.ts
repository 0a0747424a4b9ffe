import { monthName } from '../../dates/dayNames';
import { LANGUAGES } from '../../i18n/language';
import { countFrom } from '../../lists';
import { cleanLine, foldText } from '../../text/text';
import type { OutcomeWeeks } from '../outcome';

// Each reader gives NaN for what it cannot read, which the outcome's own rules then refuse.

const ALREADY_PLAIN = /^[\d-]*$/;
const NOTHING = /^(-*|\.|n\/?a|#n\/a|null|none|yok)$/;
const WEEK_WORD = /hafta(lar|si)?( arasi)?|weeks?|^wk?|^h|(st|nd|rd|th)\b/g;
const GRADE_ZERO = /^(hazirlik|okul ?oncesi|ana ?(sinifi|okulu)|prep|pre-? ?school|kindergarten)/;

const MONTHS = new Map(
  LANGUAGES.flatMap((language) =>
    countFrom(1, 12).map((month) => [foldText(monthName(month, language, 'short')), month]),
  ),
);

/** Folded, with one kind of dash, and without what a spreadsheet puts around a whole number. */
function plain(cell: string): string {
  if (ALREADY_PLAIN.test(cell)) return cell;
  return foldText(cleanLine(cell).normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^\d(\.\d+)?e\+?\d\d?$/, (power) => String(Number(power)))
    .replace(/^\+?(\d+)([.,]0{1,2})?$/, '$1');
}

export function gradeIn(cell: string): number {
  const text = plain(cell);
  if (GRADE_ZERO.test(text)) return 0;
  return Number(
    /^(?:grade|year|class|sinif)? ?(\d+) ?(?:\.|st|nd|rd|th)? ?(?:sinif(?:lar|i)?|grade)?$/.exec(
      text,
    )?.[1],
  );
}

export function hoursIn(cell: string): number | null {
  const text = plain(cell);
  if (NOTHING.test(text)) return null;
  return Number(/^(\d+) ?(?:ders saati|saat|sa|ders|hours?|hrs?|h)?\.?$/.exec(text)?.[1]);
}

/** A spreadsheet takes 3-5 for a day and a month, and 12-14 for the first of December 2014. */
function numbersOfDate(year: number, one: number, other: number): number[] {
  const [low, high] = [Math.min(one, other), Math.max(one, other)];
  const typedYear = year % 100;
  // A recent year is more likely the spreadsheet's own, unless it makes the shorter range.
  const wasTyped = typedYear > high && (year < 2020 || typedYear - high < high - low);
  return low === 1 && wasTyped ? [high, typedYear] : [low, high];
}

/** The range that a spreadsheet turned into a date. It ascends, so the date's order does not matter. */
export function rangeInDate(cell: string): number[] | undefined {
  const text = plain(cell).replace(/[ t]0?0:00.*/, '');
  const [a, b, c] = /^(\d+)[-./](\d\d?)[-./](\d+)$/.exec(text)?.slice(1).map(Number) ?? [];
  if (a && b && c) {
    if (a > 1900) return numbersOfDate(a, b, c);
    if (c > 1900) return numbersOfDate(c, a, b);
    return text.includes('-') || c === b + 1 ? undefined : numbersOfDate(2000 + c, a, b);
  }
  const [, before, name = '', after] =
    /^(\d\d?)?[-. ]?([a-z]{3})[a-z]*[-. ]?(\d\d?)?$/.exec(text) ?? [];
  const month = MONTHS.get(name);
  return month && !before !== !after
    ? [month, Number(before ?? after)].sort((x, y) => x - y)
    : undefined;
}

/** 3, 3. hafta, Week 3, 3-5, 3 ile 5, or a run such as 3, 4 ve 5. */
function rangeInWords(text: string): number[] {
  const bare = text
    .replace(/\(.*/, '')
    .replace(/(\d\.? ?hafta(?:lar)?):? \d.*/, '$1')
    .replace(WEEK_WORD, '')
    .replace(/\.\.+|ile|ila|to/g, '-')
    .replace(/\.(?!\d)|:/g, '')
    .trim();
  if (/^\d+( *- *\d+)?$/.test(bare)) return bare.split('-').map(Number);
  const run = bare.split(/[-,;/&+]|ve|and/).map((part) => (/^ *\d+ *$/.test(part) ? +part : NaN));
  const [first = NaN] = run;
  return run.every((week, at) => week === first + at) ? [first, first + run.length - 1] : [NaN];
}

export function weeksIn(cell: string): OutcomeWeeks {
  const text = plain(cell);
  if (NOTHING.test(text)) return { week: null, weekEnd: null };
  const [week = NaN, last] = rangeInDate(text) ?? rangeInWords(text);
  return { week, weekEnd: last === undefined || last === week ? null : last };
}
