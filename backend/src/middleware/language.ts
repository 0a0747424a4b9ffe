import { LANGUAGES, type Language } from '@divit/domain/i18n/language';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  return request.acceptsLanguages(...LANGUAGES) === 'en' ? 'en' : 'tr';
}
