import { runOrExplain } from '@divit/backend/config/startupError';
import { launchInBrowser } from './launch';
import { LOOPBACK } from './ports';
import { startRealStack } from './realStack';

await runOrExplain(() => launchInBrowser((origins) => startRealStack(LOOPBACK, origins)));
