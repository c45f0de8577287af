const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

/** Keeps Node's `fetch`, which Expo would replace with one whose native module is a mock. */
module.exports = class NodeFetchEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
  }
};
