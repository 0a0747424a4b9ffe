import {
  fileLabelsSchema,
  libraryFileSchema,
  libraryFilterSchema,
  MAX_LIBRARY_UPLOAD_BYTES,
  shelvedFileSchema,
} from '@divit/domain/library/libraryFile';
import { uploadFieldsSchema } from '@divit/domain/library/upload';
import { cursorQuerySchema } from '../db/pages';
import {
  downloadLibraryFile,
  listLibraryFiles,
  listShelvedFiles,
} from '../services/library.service';
import {
  addLibraryFile,
  amendLibraryFile,
  removeLibraryFile,
} from '../services/libraryAdmin.service';
import { controller } from './controller';

const listQuerySchema = libraryFilterSchema.extend(cursorQuerySchema.shape);
const answer = shelvedFileSchema;

export const searchFiles = controller(
  { query: listQuerySchema, page: libraryFileSchema },
  ({ backend, language, query }) => listLibraryFiles(backend, language, query),
);

export const fetchFile = controller(
  { download: 'application/octet-stream' },
  ({ backend, caller, pathId }) => downloadLibraryFile(backend, caller.account, pathId()),
);

export const searchShelved = controller(
  { query: listQuerySchema, page: shelvedFileSchema },
  ({ backend, language, query }) => listShelvedFiles(backend, language, query),
);

export const shelveFile = controller(
  { body: uploadFieldsSchema, uploadBytes: MAX_LIBRARY_UPLOAD_BYTES, answer, created: true },
  ({ backend, file, body }) => addLibraryFile(backend, file, body),
);

export const relabelFile = controller(
  { body: fileLabelsSchema.partial(), answer },
  ({ backend, pathId, body }) => amendLibraryFile(backend, pathId(), body),
);

export const unshelveFile = controller({ answer }, ({ backend, pathId }) =>
  removeLibraryFile(backend, pathId()),
);
