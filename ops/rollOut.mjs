// Moves PM2's processes to the release in this folder, one at a time, so that one always answers.
/* global console, fetch, process */
import { execFileSync } from 'node:child_process';
import { fileURLToPath, URL } from 'node:url';
import ecosystem from './ecosystem.config.cjs';

const ECOSYSTEM_FILE = fileURLToPath(new URL('ecosystem.config.cjs', import.meta.url));

const pm2 = (...args) => execFileSync('pm2', [...args, '--silent'], { encoding: 'utf8' });

async function isHealthy(port) {
  const answer = await fetch(`http://127.0.0.1:${port}/api/health`).catch(() => undefined);
  return answer?.ok;
}

const known = JSON.parse(pm2('jlist')).map(({ name }) => name);
for (const { name, env } of ecosystem.apps) {
  // A restart would keep the folder that the process was first started from.
  if (known.includes(name)) pm2('delete', name);
  pm2('start', ECOSYSTEM_FILE, '--only', name);
  if (env.PORT && !(await isHealthy(env.PORT))) {
    console.error(`${name} did not come up, so the rest were left alone. See: pm2 logs ${name}`);
    process.exit(1);
  }
  console.log(`Started ${name}.`);
}
pm2('save');
