import {
  LIBRARY_CATEGORIES,
  type LibraryCategory,
  type ShelvedFile,
} from '@divit/domain/library/libraryFile';
import { starterId } from '../starters';
import type { StarterForm } from './starterForm';

/** A form is built when it is sent, so its size is only known roughly. */
const USUAL_FORM_BYTES = 16 * 1024;

// A key never changes: a new key is a new file to every existing server.
const shelves: Record<LibraryCategory, Record<string, StarterForm>> = {
  general: {},
  meeting: {},
  plan: {},
  additionalPlan: {},
  inspection: {},
};

const starters = LIBRARY_CATEGORIES.flatMap((category) =>
  Object.entries(shelves[category]).map(([key, form]) => ({
    id: starterId('library', key),
    category,
    form,
  })),
);

export const starterFormsById = new Map(starters.map(({ id, form }) => [id, form]));

/** The library that a new server starts with. */
export const starterFiles = (): ShelvedFile[] =>
  starters.map(({ id, category, form: { title, description, tags } }) => ({
    id,
    category,
    title: title.tr,
    titleEn: title.en,
    description: description.tr,
    descriptionEn: description.en,
    tags: tags.tr.split(', '),
    tagsEn: tags.en.split(', '),
    extension: 'docx',
    sizeBytes: USUAL_FORM_BYTES,
    personalised: true,
  }));
