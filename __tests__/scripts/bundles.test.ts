import { checkNoDevSources, listBundledPackages } from '../../scripts/release/bundles';

const bundle = {
  path: 'ios.js',
  sourcePaths: [
    'src/domain/dates.ts',
    'dev/testIdentities.ts',
    'node_modules/expo/dev/index.js',
    'node_modules/firebase/node_modules/@firebase/auth/index.js',
  ],
};

it("reports only this project's development code", () => {
  expect(checkNoDevSources(bundle)).toEqual(['dev/testIdentities.ts is development code']);
});

it('lists the innermost package of each library file', () => {
  expect([...listBundledPackages(bundle)]).toEqual(['expo', '@firebase/auth']);
});
