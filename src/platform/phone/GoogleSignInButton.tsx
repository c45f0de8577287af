import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SignInButtonProps } from '../IdentityProvider';

/** The `SignInButton` of Google Play services, which has its own role and label. */
export function GoogleSignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 52 },
});
