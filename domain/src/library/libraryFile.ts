import { z } from 'zod';
import type { Language } from '../i18n/language';
import { distinct } from '../lists';
import { idField, lineField, nameField } from '../validation/fields';

export const LIBRARY_CATEGORIES = [
  'general',
  'meeting',
  'plan',
  'additionalPlan',
  'inspection',
] as const;
export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

export const MEGABYTE = 1024 * 1024;
export const MAX_LIBRARY_UPLOAD_BYTES = 10 * MEGABYTE;
export const MAX_LIBRARY_FILES = 20_000;
const MAX_TAGS = 12;
export const MAX_TITLE_LENGTH = 150;

const categoryField = z.enum(LIBRARY_CATEGORIES);
const commaSeparated = z.string().transform((text) => text.split(',').filter((tag) => tag.trim()));
/** A list, or one text with commas, as a form sends it. */
const tagsField = z
  .union([z.array(z.string()), commaSeparated])
  .pipe(z.array(nameField(40)).max(MAX_TAGS).overwrite(distinct));

/** What an administrator says about a file. The Turkish stands in for English left empty. */
export const fileLabelsSchema = z.object({
  title: nameField(MAX_TITLE_LENGTH),
  titleEn: lineField(MAX_TITLE_LENGTH),
  description: lineField(300),
  descriptionEn: lineField(300),
  category: categoryField,
  tags: tagsField,
  tagsEn: tagsField,
});
export type FileLabels = z.output<typeof fileLabelsSchema>;

const fileFacts = {
  id: idField,
  /** Lower case, without the dot; empty for a file that had none. */
  extension: z.string(),
  sizeBytes: z.number(),
  /** Whether the teacher's details are written into it when it is sent. */
  personalised: z.boolean(),
};

export const shelvedFileSchema = fileLabelsSchema.extend({
  ...fileFacts,
  tags: z.array(z.string()),
  tagsEn: z.array(z.string()),
});
export type ShelvedFile = z.output<typeof shelvedFileSchema>;

/** A file as a teacher sees it, in her language. */
export const libraryFileSchema = shelvedFileSchema
  .pick({ title: true, description: true, category: true, tags: true })
  .extend({
    ...fileFacts,
    /** Its title and tags in the other language, which a search finds too. */
    keywords: z.string(),
    fileUrl: z.string(),
  });
export type LibraryFile = z.output<typeof libraryFileSchema>;

export const libraryFilterSchema = z.object({
  category: categoryField.or(z.literal('')).default(''),
  q: lineField(200).default(''),
});
export type LibraryFilter = z.output<typeof libraryFilterSchema>;

export function labelsIn(file: FileLabels, language: Language) {
  const english = language === 'en';
  return {
    title: (english && file.titleEn) || file.title,
    description: (english && file.descriptionEn) || file.description,
    tags: english && file.tagsEn.length > 0 ? file.tagsEn : file.tags,
  };
}

export function libraryFileIn(file: ShelvedFile, language: Language, origin: string): LibraryFile {
  const { id, category, extension, sizeBytes, personalised } = file;
  const fileUrl = `${origin}/api/library-files/${id}/file`;
  const other = language === 'en' ? [file.title, ...file.tags] : [file.titleEn, ...file.tagsEn];
  const keywords = other.join(' ').trim();
  return {
    id,
    ...labelsIn(file, language),
    keywords,
    category,
    extension,
    sizeBytes,
    personalised,
    fileUrl,
  };
}
