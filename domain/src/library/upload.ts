import type { z } from 'zod';
import { defineStrings } from '../i18n/strings';
import { cleanLine } from '../text/text';
import { idField } from '../validation/fields';
import { badField, parseOrRefuse, Refusal } from '../validation/refusal';
import { splitFileName } from '../text/fileNames';
import {
  fileLabelsSchema,
  MAX_LIBRARY_FILES,
  MAX_LIBRARY_UPLOAD_BYTES,
  MAX_TITLE_LENGTH,
  MEGABYTE,
  type FileLabels,
} from './libraryFile';

const strings = defineStrings('libraryUpload', {
  en: {
    empty: 'This file is empty.',
    tooLarge: 'A library file can be at most {{limit}} MB.',
    full: 'The library holds at most {{limit}} files. Remove some first.',
  },
  tr: {
    empty: 'Bu dosya boş.',
    tooLarge: 'Bir kütüphane dosyası en fazla {{limit}} MB olabilir.',
    full: 'Kütüphanede en fazla {{limit}} dosya olabilir. Önce bazılarını kaldırın.',
  },
});

export const uploadFieldsSchema = fileLabelsSchema.extend({ id: idField }).partial();
export type UploadFields = z.output<typeof uploadFieldsSchema>;

export function checkUploadSize(sizeBytes: number): void {
  if (sizeBytes > MAX_LIBRARY_UPLOAD_BYTES) {
    const limit = MAX_LIBRARY_UPLOAD_BYTES / MEGABYTE;
    throw new Refusal(413, 'too_large', strings.phrase('tooLarge', { limit }));
  }
}

export function checkShelfRoom(held: number): void {
  if (held >= MAX_LIBRARY_FILES) {
    throw new Refusal(429, 'library_full', strings.phrase('full', { limit: MAX_LIBRARY_FILES }));
  }
}

/** What a file is called until an administrator says otherwise. */
export function labelsFromName(fileName: string): FileLabels {
  const title = cleanLine(
    splitFileName(fileName).stem.replaceAll('_', ' ').slice(0, MAX_TITLE_LENGTH),
  );
  return {
    title,
    titleEn: '',
    description: '',
    descriptionEn: '',
    category: 'general',
    tags: [],
    tagsEn: [],
  };
}

export function describeUpload(
  { name, bytes }: { name: string; bytes: Uint8Array },
  given: UploadFields,
) {
  if (bytes.length === 0) throw badField('file', strings.phrase('empty'));
  checkUploadSize(bytes.length);
  return {
    ...parseOrRefuse(fileLabelsSchema, { ...labelsFromName(name), ...given }),
    extension: splitFileName(name).extension,
    sizeBytes: bytes.length,
  };
}
