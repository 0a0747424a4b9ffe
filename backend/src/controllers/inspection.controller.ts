import { yearQuerySchema as query } from '@divit/domain/calendar/listing';
import { tickedItemSchema } from '@divit/domain/inspection/readiness';
import { z } from 'zod';
import { checklistOf } from '../services/inspection.service';
import { controller } from './controller';

export const listInspectionItems = controller(
  { query, answer: z.array(tickedItemSchema) },
  (call) => checklistOf(call.backend, call.caller.account, call.query.academicYear),
);
