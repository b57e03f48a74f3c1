const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
};
