/**
 * Two projects: `node` for code without React Native, and `native` for screens (`.test.jsx`) and
 * SDK adapters (`test/services/`).
 */

// Without this, Expo replaces `fetch` and Auth fails with auth/network-request-failed.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Asia/Seoul';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js', '!<rootDir>/test/services/**'],
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.jsx', '<rootDir>/test/services/**/*.test.js'],
      resolver: '<rootDir>/test/setup/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.js'],
      moduleNameMapper,
    },
  ],
};
