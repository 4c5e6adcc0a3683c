/**
 * Two projects: `node` for code without React Native, and `native` for screens (`.test.jsx`) and
 * SDK adapters (`test/services/`).
 */

// Without this, Expo replaces `fetch` and Auth fails with auth/network-request-failed.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Asia/Seoul';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const retrySetup = '<rootDir>/test/setup/retryEmulatorTests.js';

/** Prefixes of the packages that ship untranspiled code or font files. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'pretendard',
];

module.exports = {
  testTimeout: 120_000,
  // This also keeps tests in a worker process on a machine with two cores.
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/**/*.test.js', '!**/test/services/**'],
      setupFilesAfterEnv: [retrySetup],
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.jsx', '<rootDir>/test/services/**/*.test.js'],
      transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
      resolver: '<rootDir>/test/setup/resolver.js',
      setupFilesAfterEnv: [retrySetup, '<rootDir>/test/setup/nativeModules.js'],
      moduleNameMapper,
    },
  ],
};
