import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const SERVER_MAIN = fileURLToPath(new URL('../../backend/dist/main.js', import.meta.url));

/** The built server as a process of its own, on the real clock. Give it a test server's `environment`. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [SERVER_MAIN], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text)).pipe(process.stderr, { end: false });
  const killNow = () => child.kill('SIGKILL');
  process.once('exit', killNow);
  const ended = once(child, 'exit').finally(() => process.off('exit', killNow));

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('"ready"') && resolve(JSON.parse(line).port),
    );
    void ended.then(([code]) =>
      reject(new Error(`The server ended with ${code} before it was ready`)),
    );
  });

  return {
    pid: child.pid,
    port,
    url: `http://127.0.0.1:${port}`,
    complaints: () => complaints,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}
