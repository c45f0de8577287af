const baseConfig = require('./jest.base.config');

/** Jest runs these once, and only if a selected test belongs to one of the projects below. */
const emulatorLifecycle = {
  globalSetup: '<rootDir>/__tests__/support/emulators/globalSetup.js',
  globalTeardown: '<rootDir>/__tests__/support/emulators/globalTeardown.js',
};

const setupFilesAfterEnv = [
  ...baseConfig.setupFilesAfterEnv,
  '<rootDir>/__tests__/support/emulators/disableKeepAlive.js',
];

/** The Jest projects whose tests use the Firebase emulators. */
module.exports = [
  {
    ...emulatorLifecycle,
    displayName: 'emulator',
    testMatch: ['<rootDir>/__tests__/{rules,functions,sync,api}/**/*.test.ts'],
    moduleNameMapper: baseConfig.moduleNameMapper,
    modulePathIgnorePatterns: baseConfig.modulePathIgnorePatterns,
    setupFilesAfterEnv,
  },
  {
    ...baseConfig,
    ...emulatorLifecycle,
    displayName: 'app+emulator',
    testMatch: [
      '<rootDir>/__tests__/acceptance/{twoDeviceSync,viewerAccess,editNotification}.test.tsx',
      '<rootDir>/__tests__/**/*.emulator.test.tsx',
    ],
    resolver: '<rootDir>/__tests__/support/emulators/resolver.js',
    setupFilesAfterEnv,
    testEnvironment: '<rootDir>/__tests__/support/emulators/NodeFetchEnvironment.js',
  },
];
