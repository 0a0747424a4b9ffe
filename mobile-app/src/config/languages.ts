import { LANGUAGES, type Bilingual } from '@divit/domain/i18n/language';

/** Each in its own tongue, so that it can be found from the other. */
export const LANGUAGE_NAMES: Bilingual = { tr: 'Türkçe', en: 'English' };

export const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
