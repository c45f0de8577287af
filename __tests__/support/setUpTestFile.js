const { removeTemporaryDirectories } = require('../../dev/fakes/temporaryDirectories');

// With a cold cache, the first render also transforms the modules that React Native loads lazily.
jest.setTimeout(120_000);

/** These library components set their own state from a timer, which a test cannot await. */
const SELF_UPDATING_COMPONENTS = ['BottomTabView', 'VirtualizedList'];

const logError = console.error;
console.error = (message, ...values) => {
  if (!(SELF_UPDATING_COMPONENTS.includes(values[0]) && message.includes('not wrapped in act'))) {
    logError(message, ...values);
  }
};

afterAll(removeTemporaryDirectories);
