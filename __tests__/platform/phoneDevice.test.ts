import { AppState } from 'react-native';

import { phoneDevice } from '@/platform/phone/phoneDevice';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));

it('reports only the change to the foreground', () => {
  const listener = jest.fn();
  phoneDevice.subscribeToForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(1);
});
