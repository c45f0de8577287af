/** Proof of a platform account, which the server exchanges for a Firebase custom token. */
export interface IdentityCredential {
  provider: 'apple' | 'google';
  identityToken: string;
  /** Apple only: the raw nonce whose SHA-256 hash is in `identityToken`. */
  nonce?: string;
  /** Apple only: the single-use code with which account deletion revokes the app's access. */
  authorizationCode?: string;
}
