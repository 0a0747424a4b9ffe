const { join } = require('node:path');

const divitProcess = (name, memoryLimit, env) => ({
  name,
  // The other settings come from .env in this folder.
  cwd: join(__dirname, '..'),
  script: 'backend/dist/main.js',
  env: { NODE_ENV: 'production', ...env },
  wait_ready: true,
  listen_timeout: 60_000,
  // Time to finish the requests and mails in hand.
  kill_timeout: 120_000,
  exp_backoff_restart_delay: 500,
  max_memory_restart: memoryLimit,
});

module.exports = {
  apps: [
    // A port each, not cluster mode, so that nginx can keep a polling socket on one process.
    divitProcess('divit-api-1', '900M', { PROCESS_ROLE: 'api', PORT: 4001 }),
    divitProcess('divit-api-2', '900M', { PROCESS_ROLE: 'api', PORT: 4002 }),
    divitProcess('divit-worker', '1200M', { PROCESS_ROLE: 'worker' }),
  ],
};
