import type { Language } from '../i18n/language';
import { showFixed } from '../text/numbers';
import { MEGABYTE } from './libraryFile';

/** 16 KB, or 2,4 MB. */
export function showFileSize(bytes: number, language: Language): string {
  return bytes < MEGABYTE
    ? `${Math.ceil(bytes / 1024)} KB`
    : `${showFixed(bytes / MEGABYTE, 1, language)} MB`;
}
