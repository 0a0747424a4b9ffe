import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTaskPool } from './taskPool';

const FAILS_AFTER_ITS_TASK = `export default ({ input }) => {
  if (input === 'first') setTimeout(() => { throw new Error('Too late'); }, 200);
  return { output: input };
}`;

test('a thread that fails between tasks is logged, and the next task gets a new one', async () => {
  const log = { error: vi.fn() };
  const folder = await mkdtemp(join(tmpdir(), 'divit-pool-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const filename = join(folder, 'worker.mjs');
  await writeFile(filename, FAILS_AFTER_ITS_TASK);
  const pool = openTaskPool({ filename }, { threads: 1, memoryMb: 64, timeoutMs: 20_000 }, log);
  onTestFinished(() => pool.close());

  expect(await pool.run('echo', 'first')).toBe('first');
  await expect.poll(() => log.error.mock.calls.length).toBe(1);
  expect(await pool.run('echo', 'second')).toBe('second');
});
