import { defineStrings } from '../i18n/strings';
import { distinct, sumOf } from '../lists';
import { FILES_PER_REQUEST } from '../requests/request';
import { badField, Refusal } from '../validation/refusal';
import { MEGABYTE } from './libraryFile';

/** Encoding adds over a third, and the common mail services stop at 25 MB. */
export const MAX_PARCEL_BYTES = 17 * MEGABYTE;

type Sized = { id: string; sizeBytes: number };

const strings = defineStrings('librarySelection', {
  en: {
    tooMany: 'One e-mail carries at most {{limit}} files. Send these first.',
    tooLarge:
      'These files are too large for one e-mail, which carries {{limit}} MB. Send them separately.',
    gone: 'One of these files is no longer in the library. Choose the files again.',
  },
  tr: {
    tooMany: 'Bir e-postada en fazla {{limit}} dosya gider. Önce seçtiklerinizi gönderin.',
    tooLarge: 'Bu dosyalar bir e-postaya sığmıyor; sınır {{limit}} MB. Ayrı ayrı gönderin.',
    gone: 'Bu dosyalardan biri artık kütüphanede yok. Dosyaları yeniden seçin.',
  },
});

export const bytesOf = (files: readonly Sized[]) => sumOf(files.map(({ sizeBytes }) => sizeBytes));

export function checkFitsOneMail(files: readonly Sized[]): void {
  if (files.length > FILES_PER_REQUEST) {
    throw badField('fileIds', strings.phrase('tooMany', { limit: FILES_PER_REQUEST }));
  }
  if (bytesOf(files) > MAX_PARCEL_BYTES) {
    const limit = MAX_PARCEL_BYTES / MEGABYTE;
    throw new Refusal(413, 'too_large', strings.phrase('tooLarge', { limit }));
  }
}

/** The files that a request names, once each and in its order. */
export function pickFiles<File extends Sized>(
  available: readonly File[],
  fileIds: readonly string[],
): File[] {
  const picked = distinct(fileIds).map((id) => {
    const file = available.find((candidate) => candidate.id === id);
    if (!file) throw new Refusal(404, 'not_found', strings.phrase('gone'));
    return file;
  });
  checkFitsOneMail(picked);
  return picked;
}
