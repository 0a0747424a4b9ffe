import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

// Reads the source maps of an export in mobile-app/dist, and fails if anything unshippable is inside.

const SHIPPABLE = /^\/(mobile-app|domain|node_modules)\//;

for (const platform of ['ios', 'android']) {
  const folder = new URL(`../../mobile-app/dist/_expo/static/js/${platform}/`, import.meta.url);
  const files = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(new URL(name, folder), 'utf8')).sources)
    // The others are Metro's own preludes.
    .filter((source) => source.startsWith('/'));

  assert.ok(
    files.includes('/mobile-app/src/App.tsx'),
    `The ${platform} source map does not list the app`,
  );
  assert.deepEqual(
    files.filter((file) => !SHIPPABLE.test(file) || /\.test\.tsx?$/.test(file)),
    [],
  );
  console.log(`${platform}: ${files.length} source files, none from dev/, test/ or bench/.`);
}
