import { findMissingApis } from '../../scripts/release/findMissingApis';

it.each([
  ['Buffer.from("")', 'Buffer'],
  ['[].toSorted()', 'toSorted'],
  ['[]?.toSorted()', 'toSorted'],
  ['new Intl.PluralRules()', 'Intl.PluralRules'],
  ['crypto.randomUUID()', 'crypto.randomUUID'],
  ['new AbortController().signal.throwIfAborted()', 'signal.throwIfAborted'],
  ['new Map().values().filter(Boolean)', 'Iterator.prototype.filter'],
])('finds the missing API in %s', (code, apiName) => {
  expect(findMissingApis(code)).toMatchObject([{ apiName, isFeatureTest: false }]);
});

it.each([
  'new TextDecoder("utf-8", { fatal: true })',
  '[].map(task => task.throwIfAborted())',
  'Object.values({}).filter(Boolean)',
  '[].map(document => document.location)',
])('finds nothing in %s', code => {
  expect(findMissingApis(code)).toEqual([]);
});

it('marks a typeof operand as a feature test', () => {
  expect(findMissingApis('typeof document')).toMatchObject([{ isFeatureTest: true }]);
});
