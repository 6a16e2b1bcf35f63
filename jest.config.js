const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest ignores this entry's "react-native" field, and its "main" build lacks the worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
