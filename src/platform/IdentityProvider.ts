import type { ComponentType } from 'react';

import type { IdentityCredential } from '@/domain/identity';

export interface SignInButtonProps {
  onPress: () => void;
}

/** An account that the user can sign in with. */
export interface IdentityProvider {
  /** Completes the button text "Sign in with …". */
  readonly label: string;
  /** Replaces the app's button where the provider's branding rules require its own. */
  readonly SignInButton?: ComponentType<SignInButtonProps>;
  /** Shows the provider's sign-in prompt. Resolves to null if the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>;
}
