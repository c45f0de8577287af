import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createPhoneConnectivity } from '@/platform/phone/createPhoneConnectivity';

// Only the native module is mocked. As on iOS, it leaves reachability to the library's JavaScript.
beforeEach(() => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

async function subscribeUntilOnline() {
  const listener = jest.fn();
  createPhoneConnectivity().subscribeToConnectivity(listener);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  return listener;
}

it('reports a connection without making a request', async () => {
  global.fetch = jest.fn();
  await subscribeUntilOnline();
  expect(global.fetch).not.toHaveBeenCalled();
});

it('reports a lost connection', async () => {
  const listener = await subscribeUntilOnline();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});
