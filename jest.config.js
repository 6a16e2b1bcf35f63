const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
