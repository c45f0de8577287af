const resolveForReactNative = require('react-native-worklets/jest/resolver');

const FIREBASE_PACKAGE_PATTERN = /^@?firebase\//;

/**
 * Selects the builds of `firebase` that a phone runs. Its Node build listens over gRPC, where the
 * Firestore emulator sometimes corrupts a message and the SDK then backs off for about a minute:
 * https://github.com/firebase/firebase-tools/issues/8654
 */
module.exports = function resolveModule(request, options) {
  const conditions = FIREBASE_PACKAGE_PATTERN.test(request)
    ? ['react-native', 'browser', 'require', 'default']
    : options.conditions;
  return resolveForReactNative(request, { ...options, conditions });
};
