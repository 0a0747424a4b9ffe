import type { LibraryCategory } from '@divit/domain/library/libraryFile';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../bytes';
import { instant } from '../columns';

export const libraryFiles = pgTable('library_files', {
  id: uuid().primaryKey(),
  title: text().notNull(),
  titleEn: text().notNull(),
  description: text().notNull(),
  descriptionEn: text().notNull(),
  category: text().$type<LibraryCategory>().notNull(),
  tags: text().array().notNull(),
  tagsEn: text().array().notNull(),
  extension: text().notNull(),
  sizeBytes: integer().notNull(),
  personalised: boolean().notNull(),
  /** Null for a starter form, which is built for each teacher. */
  content: bytes(),
  /** A removed file stays for a while, for the requests that were already queued. */
  removedAt: instant(),
});

/** One row, whose tag changes with every edit of the library. */
export const libraryRevision = pgTable('library_revision', {
  only: boolean().primaryKey().default(true),
  tag: text().notNull(),
});
