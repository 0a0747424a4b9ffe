import { profilePatchSchema, teacherProfileSchema as answer } from '@divit/domain/account/profile';
import { addressSchema, challengeSchema, codeProofSchema } from '@divit/domain/account/signIn';
import { profileOf } from '../services/accounts.service';
import { issueCode } from '../services/codes.service';
import { amendProfile, confirmDocEmail } from '../services/profile.service';
import { controller } from './controller';

export const showProfile = controller({ answer }, ({ caller }) => profileOf(caller.account));

export const saveProfile = controller(
  { body: profilePatchSchema, answer },
  ({ backend, caller, body }) => amendProfile(backend, caller.account.id, body),
);

export const sendDocEmailCode = controller(
  { body: addressSchema, answer: challengeSchema },
  async ({ backend, caller, body: { email }, language, ip }) => {
    const userId = caller.account.id;
    return {
      challengeId: await issueCode(backend, { purpose: 'docEmail', userId, email, language, ip }),
    };
  },
);

export const saveDocEmail = controller(
  { body: codeProofSchema, answer },
  ({ backend, caller, body }) => confirmDocEmail(backend, caller.account.id, body),
);
