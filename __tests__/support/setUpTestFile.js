// With a cold cache, a file's first render also transforms the modules that React Native loads lazily.
jest.setTimeout(120_000);
