const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.tsx'],
  // React Native's mocks would keep every call, and React reads the mocked clock for each element.
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
  maxWorkers: 2,
};
