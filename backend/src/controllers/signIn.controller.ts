import {
  accountIdsSchema,
  addressSchema,
  admissionSchema,
  challengeSchema,
  signInSchema,
} from '@divit/domain/account/signIn';
import { z } from 'zod';
import { issueCode } from '../services/codes.service';
import { erasedAmong } from '../services/erasures.service';
import { endSessions, signInByCode } from '../services/sessions.service';
import { controller } from './controller';

export const sendSignInCode = controller(
  { body: addressSchema, answer: challengeSchema },
  async ({ backend, body, language, ip }) => ({
    challengeId: await issueCode(backend, { purpose: 'signIn', email: body.email, language, ip }),
  }),
);

export const signIn = controller(
  { body: signInSchema, answer: admissionSchema },
  ({ backend, body, language }) => signInByCode(backend, body, language),
);

export const showErased = controller(
  { body: accountIdsSchema, answer: accountIdsSchema.shape.ids },
  ({ backend, body }) => erasedAmong(backend.db, body.ids),
);

export const signOut = controller({ answer: z.null() }, async ({ backend, caller }) => {
  await endSessions(backend, [caller.sessionId]);
  return null;
});
