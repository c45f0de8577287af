const { removeTemporaryDirectories } = require('../../dev/fakes/temporaryDirectories');

// With a cold cache, the first render also transforms the modules that React Native loads lazily.
jest.setTimeout(120_000);

afterAll(removeTemporaryDirectories);
