const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Release transforms inline these variables, but Metro's cache key does not include them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_(FIREBASE|GOOGLE)_/.test(name)),
);

module.exports = config;
