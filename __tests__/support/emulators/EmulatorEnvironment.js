const { TestEnvironment } = require('jest-environment-node');
const { JSDOM, VirtualConsole } = require('jsdom');

const KEEP_ALIVE_INTERVAL_MS = 60_000;

/** Provides the globals that Firebase's React Native build needs to reach the emulators. */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // With the emulator's origin, a request needs no CORS preflight.
    const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;
    this.window = new JSDOM('', { url, virtualConsole: new VirtualConsole() }).window;
    this.global.XMLHttpRequest = this.window.XMLHttpRequest;
    // Expo would replace Node's `fetch` with one whose native module is a mock.
    this.global.process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
    // Each stream that Firestore closes leaves a timer of 45 s, which would delay Jest's exit.
    this.global.setTimeout = (...parameters) => setTimeout(...parameters).unref();
    this.keepAliveTimer = setInterval(() => {}, KEEP_ALIVE_INTERVAL_MS);
  }

  teardown() {
    clearInterval(this.keepAliveTimer);
    // Aborts the requests that are still open.
    this.window.close();
    return super.teardown();
  }
};
