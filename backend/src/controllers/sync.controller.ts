import { syncAnswerSchema, syncRequestSchema } from '@divit/domain/sync/protocol';
import { exchangeChanges } from '../services/sync.service';
import { controller } from './controller';

export const synchronise = controller(
  { body: syncRequestSchema, answer: syncAnswerSchema },
  ({ backend, caller, body, language }) => exchangeChanges(backend, caller, body, language),
);
