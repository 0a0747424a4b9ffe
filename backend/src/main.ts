import { config as loadEnvFile } from 'dotenv';
import { openLog } from './config/log';
import { readSettings, settingsSchema } from './config/settings';
import { runOrExplain } from './config/startupError';
import { startServer } from './server';

await runOrExplain(async () => {
  loadEnvFile({ quiet: true });
  const settings = readSettings(settingsSchema, process.env);
  const log = openLog(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    log,
    clock: () => new Date(),
    launchWorker: (name) => ({
      filename: new URL(`workers/${name}.worker.js`, import.meta.url).href,
    }),
  });

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      log.info({ signal }, 'stopping');
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
  const { paper, file } = server.backend.workers;
  await Promise.all([
    settings.PROCESS_ROLE !== 'api' && paper.run('warmUp', undefined),
    settings.PROCESS_ROLE !== 'worker' && file.run('warmUp', undefined),
  ]);
  log.info({ role: settings.PROCESS_ROLE, host: settings.HOST, port: server.port }, 'ready');
  // PM2 waits for this before it goes on to restart the next process.
  process.send?.('ready');
});
