import type { z } from 'zod';
import type { Localized } from '../i18n/language';
import { defaultCriteriaSetSchema } from './defaultCriteria';
import { inspectionItemSchema } from './inspectionItems';
import { officialEntrySchema } from './officialCalendar';
import { templateSchema } from './templates';

/** What administrators keep, in one language or both, and every phone holds, so that papers work offline. */
export const contentSchemas = {
  calendar: officialEntrySchema,
  'criteria-sets': defaultCriteriaSetSchema,
  'inspection-items': inspectionItemSchema,
  templates: templateSchema,
};

export type ContentKind = keyof typeof contentSchemas;
export const CONTENT_KINDS = Object.keys(contentSchemas) as ContentKind[];

/** An item as an administrator edits it, in both languages. */
export type ContentItem<Kind extends ContentKind> = z.output<(typeof contentSchemas)[Kind]>;
export type ContentInput<Kind extends ContentKind> = z.input<(typeof contentSchemas)[Kind]>;
export type BilingualContent = { [Kind in ContentKind]: ContentItem<Kind>[] };

/** The same in one teacher's language. */
export type SharedContent = Localized<BilingualContent>;

/** What a phone holds. Templates are long and only papers use them, so they come in one language. */
export type HeldContent = Omit<BilingualContent, 'templates'> & Pick<SharedContent, 'templates'>;

export function heldContent(bilingual: BilingualContent, forPapers: SharedContent): HeldContent {
  return { ...bilingual, templates: forPapers.templates };
}

export const NO_CONTENT: Record<ContentKind, never[]> = {
  calendar: [],
  'criteria-sets': [],
  'inspection-items': [],
  templates: [],
};
