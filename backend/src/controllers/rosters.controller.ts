import { MAX_ROSTER_FILE_BYTES, rosterPreviewSchema } from '@divit/domain/rosters/rosterPreview';
import { previewRosterFile } from '../services/rosters.service';
import { controller } from './controller';

export const showRosterPreview = controller(
  { uploadBytes: MAX_ROSTER_FILE_BYTES, answer: rosterPreviewSchema },
  ({ backend, caller, file, language }) =>
    previewRosterFile(backend, caller.account.id, file, language),
);
