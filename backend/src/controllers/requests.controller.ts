import {
  allowanceSchema,
  docRequestSchema,
  newRequestSchema,
} from '@divit/domain/requests/request';
import { cursorQuerySchema } from '../db/pages';
import {
  allowanceOf,
  pageOfRequests,
  placeRequest,
  readRequest,
} from '../services/requests.service';
import { controller } from './controller';

export const askForDocument = controller(
  { body: newRequestSchema, answer: docRequestSchema, created: true },
  ({ backend, caller, body, language }) => placeRequest(backend, caller.account.id, body, language),
);

export const showRequestHistory = controller(
  { query: cursorQuerySchema, page: docRequestSchema },
  ({ backend, caller, query, language }) =>
    pageOfRequests(backend.db, caller.account.id, query.cursor, language),
);

export const showDocRequest = controller(
  { answer: docRequestSchema },
  ({ backend, caller, pathId, language }) =>
    readRequest(backend.db, caller.account.id, pathId(), language),
);

export const showAllowance = controller({ answer: allowanceSchema }, ({ backend, caller }) =>
  allowanceOf(backend, caller.account.id),
);
