import { yearQuerySchema as query } from '@divit/domain/calendar/listing';
import { tickedItemSchema } from '@divit/domain/inspection/readiness';
import { sendingSchema } from '@divit/domain/inspection/sendings';
import { z } from 'zod';
import { checklistOf, sendingsOf } from '../services/inspection.service';
import { controller } from './controller';

export const listInspectionItems = controller(
  { query, answer: z.array(tickedItemSchema) },
  (call) => checklistOf(call.backend, call.caller.account, call.query.academicYear),
);

export const listSendings = controller({ query, answer: z.array(sendingSchema) }, (call) =>
  sendingsOf(call.backend, call.caller.account, call.query.academicYear),
);
