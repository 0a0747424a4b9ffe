import type { Language } from '@divit/domain/i18n/language';
import type { Strings, Translate } from '@divit/domain/i18n/strings';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** The language of the screens. Papers follow the profile's instead. */
export function useLanguage(): Language {
  return useTranslation(undefined, { useSuspense: false }).i18n.language as Language;
}

export function useStrings<Key extends string>(strings: Strings<Key>): Translate<Key> {
  const language = useLanguage();
  return useMemo(() => strings.in(language), [strings, language]);
}
