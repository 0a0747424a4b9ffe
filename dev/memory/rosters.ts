import { checkRosterFileSize } from '@divit/domain/rosters/checkFileSize';
import { badField } from '@divit/domain/validation/refusal';
import { validationStrings } from '@divit/domain/validation/strings';
import type { MemoryRoutes } from './state';

export const rosterRoutes: MemoryRoutes = {
  async 'POST /rosters/preview'({ file, language }) {
    if (!file) throw badField('file', validationStrings.phrase('required'));
    checkRosterFileSize(file.bytes.length);
    // Loaded on first use, so that tests which upload nothing do not wait for SheetJS and PDF.js.
    const { readRosterFile } = await import('@divit/backend/files/readRosterFile');
    return readRosterFile({ file, language });
  },
};
