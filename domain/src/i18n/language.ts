import { z } from 'zod';

export const LANGUAGES = ['tr', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];

/** Words whose language is chosen later, by whoever shows them. */
export type Phrase = (language: Language) => string;

export type Bilingual = Record<Language, string>;

export type Localized<T> = T extends Bilingual
  ? string
  : T extends object
    ? { [Key in keyof T]: Localized<T[Key]> }
    : T;

function pickLanguage(value: unknown, language: Language): unknown {
  if (Array.isArray(value)) return value.map((item) => pickLanguage(item, language));
  if (typeof value !== 'object' || value === null) return value;
  if ('tr' in value && 'en' in value) return value[language] || value.tr || value.en;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, pickLanguage(item, language)]),
  );
}

/** Replaces every `{ tr, en }` inside a value by one text. The other language stands in for a blank one. */
export function localize<T>(value: T, language: Language): Localized<T> {
  return pickLanguage(value, language) as Localized<T>;
}
