import { docxHasPlaceholders, fillDocx } from '../files/docxPlaceholders';

export const libraryTasks = { docxHasPlaceholders, fillDocx };
