import {
  LIBRARY_CATEGORIES,
  type LibraryCategory,
  type ShelvedFile,
} from '@divit/domain/library/libraryFile';
import { starterId } from '../starters';
import { additionalPlanShelf } from './additionalPlan/index';
import { itemsOf } from './formParts';
import { generalShelf } from './general/index';
import { inspectionShelf } from './inspection/index';
import { meetingShelf } from './meeting/index';
import { planShelf } from './plan/index';
import type { StarterForm } from './starterForm';

/** A form is built when it is sent, so its size is only known roughly. */
const USUAL_FORM_BYTES = 16 * 1024;

// A key never changes: a new key is a new file to every existing server.
const shelves: Record<LibraryCategory, Record<string, StarterForm>> = {
  general: generalShelf,
  meeting: meetingShelf,
  plan: planShelf,
  additionalPlan: additionalPlanShelf,
  inspection: inspectionShelf,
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
  starters.map(({ id, category, form: { labels } }) => {
    const [tr, en] = [labels.in('tr'), labels.in('en')];
    return {
      id,
      category,
      title: tr('title'),
      titleEn: en('title'),
      description: tr('description'),
      descriptionEn: en('description'),
      tags: itemsOf(tr('tags')),
      tagsEn: itemsOf(en('tags')),
      extension: 'docx',
      sizeBytes: USUAL_FORM_BYTES,
      personalised: true,
    };
  });
