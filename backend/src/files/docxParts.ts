import { isUtf8 } from 'node:buffer';
import { defineStrings } from '@divit/domain/i18n/strings';
import { MEGABYTE } from '@divit/domain/library/libraryFile';
import { badField, Refusal } from '@divit/domain/validation/refusal';
import type { UnzipFileInfo, Unzipped } from 'fflate';
import { unzipWhole } from './unzipWhole';

export const MAX_UNPACKED_DOCX_BYTES = 50 * MEGABYTE;
const MAX_DOCX_PARTS = 2000;
const MAIN_PART = /^word\/document\d*\.xml$/;

const strings = defineStrings('docxParts', {
  en: {
    unreadable:
      'This is not a readable Word file. Save it as .docx, with no password, and try again.',
    tooLarge: 'This Word file unpacks to more than {{limit}} MB or {{parts}} parts.',
  },
  tr: {
    unreadable:
      'Bu dosya okunabilir bir Word belgesi değil. Parolasız bir .docx olarak kaydedip yeniden deneyin.',
    tooLarge: 'Bu Word belgesi açıldığında {{limit}} MB ya da {{parts}} parça sınırını aşıyor.',
  },
});

const unreadable = () => badField('file', strings.phrase('unreadable'));

/** fflate never writes past the size that an entry declares, so adding those up bounds the memory. */
function withinLimits(): (entry: UnzipFileInfo) => true {
  let bytes = 0;
  let parts = 0;
  return ({ size, originalSize }) => {
    bytes += Math.max(size, originalSize);
    parts += 1;
    if (bytes <= MAX_UNPACKED_DOCX_BYTES && parts <= MAX_DOCX_PARTS) return true;
    const limits = { limit: MAX_UNPACKED_DOCX_BYTES / MEGABYTE, parts: MAX_DOCX_PARTS };
    throw new Refusal(413, 'too_large', strings.phrase('tooLarge', limits));
  };
}

export function unpackDocx(bytes: Uint8Array): Unzipped {
  try {
    const parts = unzipWhole(bytes, withinLimits());
    if (Object.entries(parts).some(([name, xml]) => MAIN_PART.test(name) && isUtf8(xml)))
      return parts;
  } catch (error) {
    if (error instanceof Refusal) throw error;
  }
  throw unreadable();
}
