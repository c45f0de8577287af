import type { IdentityCredential } from '@/domain/identity';

/** An account that the user can sign in with. */
export interface IdentityProvider {
  /** Completes the button text "Sign in with …". */
  readonly label: string;
  /** Shows the provider's sign-in prompt. Resolves to null if the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>;
}
