import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/theme';

import type { SignInButtonProps } from '../IdentityProvider';

/** The system's `ASAuthorizationAppleIDButton`, which has its own role and label. */
export function AppleSignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={radius.md}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
});
