const resolveForReactNative = require('react-native-worklets/jest/resolver');

const FIREBASE_PACKAGE_PATTERN = /^@?firebase\//;

/** Selects the Node builds of `firebase`; its React Native builds need XMLHttpRequest. */
module.exports = function resolveModule(request, options) {
  const conditions = FIREBASE_PACKAGE_PATTERN.test(request)
    ? ['node', 'require', 'default']
    : options.conditions;
  return resolveForReactNative(request, { ...options, conditions });
};
