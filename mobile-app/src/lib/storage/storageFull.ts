import { Refusal } from '@divit/domain/validation/refusal';
import { ledgerStrings } from '../sync/strings';

/** What a teacher is told when the phone would not take a write. */
export const storageFull = () =>
  new Refusal(507, 'storage_full', ledgerStrings.phrase('storageFull'));
