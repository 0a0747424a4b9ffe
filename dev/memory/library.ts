import { randomUUID } from 'node:crypto';
import { starterFiles } from '@divit/backend/content/library/index';
import {
  fileLabelsSchema,
  labelsIn,
  libraryFileIn,
  libraryFilterSchema,
  type ShelvedFile,
} from '@divit/domain/library/libraryFile';
import { searchOver } from '@divit/domain/library/search';
import { pickFiles } from '@divit/domain/library/selection';
import { describeUpload, uploadFieldsSchema } from '@divit/domain/library/upload';
import { badField, missingRecord, parseOrRefuse } from '@divit/domain/validation/refusal';
import { validationStrings } from '@divit/domain/validation/strings';
import { pageAfter } from './communityState';
import { keptFor, type MemoryCall, type MemoryRoutes } from './state';

// Only what is said about each file is kept: this server sends no attachments.
const filesOf = keptFor(() => new Map(starterFiles().map((file) => [file.id, file])));

/** Refuses what the real server would: a file that is gone, or too large a mail. */
export function libraryTitles(
  { state, account }: MemoryCall,
  fileIds: readonly string[],
): string[] {
  return pickFiles([...filesOf(state).values()], fileIds).map(
    (file) => labelsIn(file, account.profile.language).title,
  );
}

function found({ state, language, query }: MemoryCall) {
  const files = [...filesOf(state).values()].map((file) => libraryFileIn(file, language, ''));
  return searchOver(files)(parseOrRefuse(libraryFilterSchema, query));
}

function named({ state, ids: [id = ''] }: MemoryCall): ShelvedFile {
  const file = filesOf(state).get(id);
  if (!file) throw missingRecord();
  return file;
}

function shelve({ state }: MemoryCall, file: ShelvedFile): ShelvedFile {
  filesOf(state).set(file.id, file);
  return file;
}

export const libraryRoutes: MemoryRoutes = {
  'GET /library-files': (call) => pageAfter(call, found(call)),
  'GET /admin/library-files': (call) =>
    pageAfter(
      call,
      found(call).flatMap(({ id }) => filesOf(call.state).get(id) ?? []),
    ),
  'POST /admin/library-files'(call) {
    if (!call.file) throw badField('file', validationStrings.phrase('required'));
    const { id = randomUUID(), ...given } = parseOrRefuse(uploadFieldsSchema, call.body);
    const fresh = { ...describeUpload(call.file, given), id, personalised: false };
    return filesOf(call.state).get(id) ?? shelve(call, fresh);
  },
  'PATCH /admin/library-files/:id': (call) =>
    shelve(call, { ...named(call), ...parseOrRefuse(fileLabelsSchema.partial(), call.body) }),
  'DELETE /admin/library-files/:id'(call) {
    const file = named(call);
    filesOf(call.state).delete(file.id);
    return file;
  },
};
