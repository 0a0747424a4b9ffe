import { createInstance } from 'i18next';
import { LANGUAGES, type Language, type Phrase } from './language';

export const i18n = createInstance();
void i18n.init({
  lng: 'tr',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Renderers escape for their own format; a string is always plain text.
  interpolation: { escapeValue: false },
});

export type StringValues = Record<string, string | number>;
export type Translate<Key extends string> = (key: Key, values?: StringValues) => string;

export type Strings<Key extends string> = {
  namespace: string;
  in: (language: Language) => Translate<Key>;
  phrase: (key: Key, values?: StringValues) => Phrase;
};

export type StringKey<Of> = Of extends Strings<infer Key> ? Key : never;
type WithoutSingulars<Key extends string> = Exclude<Key, `${string}_one`>;

/**
 * Registers one i18next namespace. The types make Turkish cover every English key.
 * English may add `key_one` beside `key` for a count of one.
 */
export function defineStrings<Key extends string>(
  namespace: string,
  texts: { en: Record<Key, string>; tr: NoInfer<Record<WithoutSingulars<Key>, string>> },
): Strings<WithoutSingulars<Key>> {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, namespace, texts[language]);

  const translate = (lng: Language, key: string, values?: StringValues): string =>
    i18n.t(key, {
      lng,
      ns: namespace,
      replace: values,
      ...(typeof values?.count === 'number' && { count: values.count }),
    });

  // Papers and lists ask for the same plain labels on every page and row, and i18next is slow.
  const labels = { tr: new Map<string, string>(), en: new Map<string, string>() };
  function say(language: Language, key: string, values?: StringValues): string {
    if (values) return translate(language, key, values);
    const label = labels[language].get(key) ?? translate(language, key);
    labels[language].set(key, label);
    return label;
  }

  return {
    namespace,
    in: (language) => (key, values) => say(language, key, values),
    phrase: (key, values) => (language) => say(language, key, values),
  };
}
