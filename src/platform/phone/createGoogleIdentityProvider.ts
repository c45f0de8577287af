import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityProvider } from '../IdentityProvider';
import { GoogleSignInButton } from './GoogleSignInButton';

/** `webClientId` becomes the audience of the identity token, which the server verifies. */
export function createGoogleIdentityProvider(webClientId: string): IdentityProvider {
  return {
    label: 'Google',
    SignInButton: GoogleSignInButton,
    async requestCredential() {
      GoogleSignin.configure({ webClientId });
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise the library reuses the last account without showing the account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      if (!response.data.idToken) {
        throw new Error(
          `The Google sign-in response has no idToken for webClientId ${webClientId}`,
        );
      }
      return { provider: 'google', identityToken: response.data.idToken };
    },
  };
}
