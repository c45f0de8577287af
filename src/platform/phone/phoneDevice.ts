import { AppState, Linking } from 'react-native';
import { getUniqueId, getVersion } from 'react-native-device-info';

import type { Device } from '../Device';

export const phoneDevice: Device = {
  appVersion: getVersion(),
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  getUniqueId,
  openAppSettings: () => Linking.openSettings(),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
