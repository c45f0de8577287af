import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { Linking } from 'react-native';

import { phoneDeepLinks } from '@/platform/phone/phoneDeepLinks';

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue('bleacherbook://invite/first');
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
});

it('delivers the launch URL and each later one', async () => {
  const listener = jest.fn();
  phoneDeepLinks.subscribeToUrls(listener);
  await waitForImmediate();
  Linking.addEventListener.mock.lastCall[1]({ url: 'bleacherbook://invite/second' });
  expect(listener.mock.calls.flat()).toEqual([
    'bleacherbook://invite/first',
    'bleacherbook://invite/second',
  ]);
});

it('does not deliver the launch URL after unsubscribing', async () => {
  const listener = jest.fn();
  phoneDeepLinks.subscribeToUrls(listener)();
  await waitForImmediate();
  expect(listener).not.toHaveBeenCalled();
});
