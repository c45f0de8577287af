import { readReleaseConfiguration } from '@/platform/phone/readReleaseConfiguration';

import { checkConfiguration } from '../../scripts/release/checkConfiguration';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'client',
};

beforeEach(() => {
  Object.keys(VARIABLES).forEach(name => delete process.env[name]);
});

it('accepts an empty configuration as an offline build', () => {
  expect(checkConfiguration(process.env)).toEqual([]);
  expect(readReleaseConfiguration()).toBeNull();
});

it('accepts a complete configuration', () => {
  Object.assign(process.env, VARIABLES);
  expect(checkConfiguration(process.env)).toEqual([]);
  expect(readReleaseConfiguration()).toEqual({
    firebaseOptions: { apiKey: 'key', projectId: 'project', appId: 'app' },
    googleWebClientId: 'client',
  });
});

it.each(Object.keys(VARIABLES))('refuses a configuration whose %s is empty', name => {
  Object.assign(process.env, VARIABLES, { [name]: '' });
  expect(checkConfiguration(process.env)).toEqual([expect.stringContaining(`${name} is not set`)]);
  expect(readReleaseConfiguration()).toBeNull();
});
