const baseConfig = require('./jest.base.config');

const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/emulators';

const sharedConfig = {
  // Jest runs these once, and only if a selected test belongs to one of the projects below.
  globalSetup: `${SUPPORT_DIRECTORY}/globalSetup.js`,
  globalTeardown: `${SUPPORT_DIRECTORY}/globalTeardown.js`,
  testEnvironment: `${SUPPORT_DIRECTORY}/EmulatorEnvironment.js`,
  resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
  moduleNameMapper: baseConfig.moduleNameMapper,
  modulePathIgnorePatterns: baseConfig.modulePathIgnorePatterns,
  transformIgnorePatterns: baseConfig.transformIgnorePatterns,
  setupFilesAfterEnv: [
    ...baseConfig.setupFilesAfterEnv,
    `${SUPPORT_DIRECTORY}/disableKeepAlive.js`,
  ],
};

const firestoreTransform = { '/@firebase/firestore/': `${SUPPORT_DIRECTORY}/transformEsModule.js` };

/** The Jest projects whose tests use the Firebase emulators. */
module.exports = [
  {
    ...sharedConfig,
    displayName: 'emulator',
    testMatch: ['<rootDir>/__tests__/{rules,functions,sync,api}/**/*.test.ts'],
    transform: { ...firestoreTransform, '\\.[jt]sx?$': 'babel-jest' },
  },
  {
    ...baseConfig,
    ...sharedConfig,
    displayName: 'app+emulator',
    testMatch: [
      '<rootDir>/__tests__/acceptance/{twoDeviceSync,viewerAccess,editNotification}.test.tsx',
      '<rootDir>/__tests__/**/*.emulator.test.tsx',
    ],
    transform: { ...firestoreTransform, ...baseConfig.transform },
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  },
];
