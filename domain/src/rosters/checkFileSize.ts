import { Refusal } from '../validation/refusal';
import { MAX_ROSTER_FILE_BYTES, MAX_ROSTER_FILE_MB } from './rosterPreview';
import { rosterStrings } from './strings';

/** Lets a phone refuse a file before it spends her mobile data on sending it. */
export function checkRosterFileSize(bytes: number): void {
  if (bytes <= MAX_ROSTER_FILE_BYTES) return;
  const reason = rosterStrings.phrase('fileTooLarge', { limit: MAX_ROSTER_FILE_MB });
  throw new Refusal(413, 'too_large', reason);
}
