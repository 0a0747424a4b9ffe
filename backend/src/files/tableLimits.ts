import { oversizedFile } from './fileRefusal';

export const MAX_UNPACKED_MB = 48;
export const MAX_PDF_PAGES = 1000;
/** Over all of a file's sheets. Empty rows and cells before a filled one count too. */
const MAX_EXTENT = { rows: 200_000, columns: 1024, cells: 3_000_000 };

export function checkExtent({ rows, columns, cells }: typeof MAX_EXTENT): void {
  if (rows > MAX_EXTENT.rows || columns > MAX_EXTENT.columns || cells > MAX_EXTENT.cells) {
    throw oversizedFile('sheet_too_large', MAX_EXTENT);
  }
}
