const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
  maxWorkers: 2,
};
