import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: ['src/main.ts', 'src/cli.ts', 'src/workers/*.worker.ts'],
  target: 'node20.19',
  fixedExtension: false,
  sourcemap: true,
  // domain has no build of its own, so it comes along with the libraries that only it uses.
  deps: {
    alwaysBundle: [/^@divit\/domain/],
    onlyBundle: ['date-fns', 'i18next'],
  },
});
