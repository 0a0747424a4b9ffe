import { execFileSync } from 'node:child_process';

/** Builds backend/dist, which the tests of real processes run. */
export default function buildServer() {
  execFileSync('npm', ['run', 'build'], { cwd: new URL('../..', import.meta.url), stdio: 'pipe' });
}
