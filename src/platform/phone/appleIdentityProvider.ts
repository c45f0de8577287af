import { appleAuth } from '@invertase/react-native-apple-authentication';

import type { IdentityProvider } from '../IdentityProvider';
import { AppleSignInButton } from './AppleSignInButton';
import { catchCancellation } from './catchCancellation';

export const appleIdentityProvider: IdentityProvider = {
  label: 'Apple',
  SignInButton: AppleSignInButton,
  async requestCredential() {
    // The library generates the nonce, sends Apple its SHA-256 hash and returns the raw value.
    // With no scopes, Apple discloses neither a name nor an email address.
    const request = appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [],
    });
    const response = await catchCancellation(request, appleAuth.Error.CANCELED);
    if (!response) {
      return null;
    }
    if (!response.identityToken) {
      throw new Error('The Apple sign-in response has no identityToken');
    }
    return {
      provider: 'apple',
      identityToken: response.identityToken,
      nonce: response.nonce,
      ...(response.authorizationCode && { authorizationCode: response.authorizationCode }),
    };
  },
};
