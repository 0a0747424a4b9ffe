import { deletionSchema, signedInDeviceSchema } from '@divit/domain/account/ownership';
import { termsSchema } from '@divit/domain/account/terms';
import { z } from 'zod';
import { termsOf } from '../content/terms/index';
import { eraseOwnAccount } from '../services/deletion.service';
import { devicesOf, signOutOtherDevices } from '../services/devices.service';
import { archiveAccount } from '../services/export.service';
import { controller } from './controller';

const devices = { answer: z.array(signedInDeviceSchema) };

export const showTerms = controller({ answer: termsSchema }, ({ backend, language }) =>
  termsOf(backend.settings, language),
);

export const eraseMe = controller(
  { body: deletionSchema, answer: z.null() },
  async ({ backend, caller, body }) => {
    await eraseOwnAccount(backend, caller.account.id, body);
    return null;
  },
);

export const exportMe = controller(
  { download: 'application/zip' },
  async ({ backend, caller }) => ({
    name: `divit-${backend.today()}.zip`,
    bytes: await archiveAccount(backend, caller.account),
  }),
);

export const showDevices = controller(devices, ({ backend, caller }) =>
  devicesOf(backend.db, caller),
);

export const endOtherSessions = controller(devices, ({ backend, caller }) =>
  signOutOtherDevices(backend, caller),
);
