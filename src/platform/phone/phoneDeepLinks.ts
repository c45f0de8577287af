import { Linking } from 'react-native';

import type { DeepLinks } from '../DeepLinks';

export const phoneDeepLinks: DeepLinks = {
  subscribeToUrls(listener) {
    let isSubscribed = true;
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    Linking.getInitialURL().then(url => {
      if (url && isSubscribed) {
        listener(url);
      }
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
