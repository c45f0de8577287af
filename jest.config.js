const baseConfig = require('./jest.base.config');

module.exports = {
  projects: [
    {
      ...baseConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    },
  ],
};
