import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,mobile-app,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/buildServer.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Each file runs a server of its own, and a fresh PostgreSQL allows 100 connections.
    maxWorkers: 3,
    // Loading the server's libraries anew for each file took longer than its tests.
    isolate: false,
  },
});
