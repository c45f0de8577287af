import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../Connectivity';

export function createPhoneConnectivity(): Connectivity {
  // The reachability probe is an HTTP request to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as online, so that requests are attempted.
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
