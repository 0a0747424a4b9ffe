import type { Language } from '@divit/domain/i18n/language';

export function deviceLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('tr') ? 'tr' : 'en';
}
