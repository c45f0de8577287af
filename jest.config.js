const { availableParallelism } = require('node:os');

const baseConfig = require('./jest.base.config');
const emulatorProjects = require('./jest.emulators.config');

const browserProject = {
  displayName: 'browser',
  testMatch: ['<rootDir>/__tests__/preview/*.test.ts', '<rootDir>/__tests__/**/*.browser.test.ts'],
  moduleNameMapper: baseConfig.moduleNameMapper,
  setupFilesAfterEnv: baseConfig.setupFilesAfterEnv,
};

const specializedProjects = [browserProject, ...emulatorProjects];

const appProject = {
  ...baseConfig,
  displayName: 'app',
  testMatch: [
    '<rootDir>/__tests__/**/*.test.{ts,tsx}',
    ...specializedProjects
      .flatMap(project => project.testMatch)
      .map(pattern => pattern.replace('<rootDir>', '!**')),
  ],
};

module.exports = {
  projects: [appProject, ...specializedProjects],
  // Jest's default is one worker on two cores. The cap limits the load on the shared emulators.
  maxWorkers: Math.min(availableParallelism(), 4),
};
