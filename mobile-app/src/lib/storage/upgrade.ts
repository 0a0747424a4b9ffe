import { DATA_FORMAT } from '@divit/domain/sync/format';
import type { Locker } from './locker';

const FORMAT = 'format';

/** Each step turns the format of its key into the next one, and must be safe to run twice. */
const STEPS: Record<number, (locker: Locker) => Promise<void>> = {};

export async function upgradeLocker(locker: Locker): Promise<void> {
  const stored = await locker.read(FORMAT);
  if (stored === DATA_FORMAT) return;
  for (let format = typeof stored === 'number' ? stored : 1; format < DATA_FORMAT; format++) {
    await STEPS[format]?.(locker);
  }
  // A full phone must still open; the next start tries again.
  await locker.write([[FORMAT, DATA_FORMAT]]).catch(() => undefined);
}
