import { cleanLine, foldText } from '../text/text';

// 7/A, 7-A, 7A and "7. Sınıf / A". Both i and ı are listed, since a pattern knows no Turkish case.
const GRADE_AND_SECTION =
  /(?<![\p{L}\d])(1[0-2]|0?[1-9])(?:\.? ?s[ıiİ]n[ıiİ]f[ıiİ]?[ /–-]{1,3}|[ ./_–-]{0,3})(\p{L})(?![\p{L}\d])/iu;
const GRADE = /(?<!\d)(1[0-2]|[1-9])(?!\d| ?ya[sş])/i;
const BEFORE_FIRST_GRADE = /^(haz[ıiİ]rl[ıiİ]k|ana ?s[ıiİ]n[ıiİ]f[ıiİ]|okul [öo]ncesi|prep)/i;

// I and İ are different sections, so letters are never folded.
const upper = (text: string) => text.toLocaleUpperCase('tr');

/** The class that a text mentions, written as 7/A, and the text around the mention. */
export function classMentionIn(text: string): { name: string; rest: string } | undefined {
  const [mention, grade, section = ''] = GRADE_AND_SECTION.exec(text) ?? [];
  if (!mention) return undefined;
  return { name: `${Number(grade)}/${upper(section)}`, rest: text.replace(mention, '').trim() };
}

/** The same for 7/A, 7-a and "7A Sınıfı". */
export function classNameKey(name: string): string {
  const mention = classMentionIn(cleanLine(name));
  if (!mention) return upper(name).replace(/[\s/-]/g, '');
  return mention.name + foldText(mention.rest).replace(/sinifi?|subesi|class|\W/g, '');
}

export function gradeInName(name: string): number | undefined {
  if (BEFORE_FIRST_GRADE.test(name.trim())) return 0;
  const grade = (GRADE_AND_SECTION.exec(name) ?? GRADE.exec(name))?.[1];
  return grade === undefined ? undefined : Number(grade);
}

/** 7/A becomes 8/A. A name that does not tell its grade stays as it is. */
export function nameInGrade(name: string, from: number, to: number): string {
  const told = from === 0 ? BEFORE_FIRST_GRADE : new RegExp(`(?<!\\d)${from}(?!\\d)`);
  return name.replace(told, String(to));
}
