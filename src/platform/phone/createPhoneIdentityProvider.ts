import { Platform } from 'react-native';

import type { IdentityProvider } from '../IdentityProvider';

type AppleModule = typeof import('./appleIdentityProvider');
type GoogleModule = typeof import('./createGoogleIdentityProvider');

/**
 * Returns Apple on iOS and Google on Android. Each platform links only its own sign-in library
 * (`expo.autolinking` in package.json), so the other module must not be loaded.
 */
export function createPhoneIdentityProvider(googleWebClientId: string): IdentityProvider {
  return Platform.OS === 'ios'
    ? (require('./appleIdentityProvider') as AppleModule).appleIdentityProvider
    : (require('./createGoogleIdentityProvider') as GoogleModule).createGoogleIdentityProvider(
        googleWebClientId,
      );
}
