import type { IdentityCredential } from '@/domain/identity';
import { deriveId } from '@/domain/ids';

import type { IdentityVerifier } from '../dependencies';
import { RefusalError } from '../RefusalError';

/**
 * Returns the id of the user whom `credential` identifies. It is the provider's name and a hash of
 * the token's subject, so the server stores nothing else about the person.
 */
export async function identifyUser(
  identityVerifier: IdentityVerifier,
  credential: IdentityCredential,
): Promise<string> {
  const subject = await identityVerifier.verifyCredential(credential);
  if (subject === null) {
    throw new RefusalError(
      'identityRefused',
      `identityToken is not a valid ${credential.provider} token for this app.`,
    );
  }
  return `${credential.provider}-${deriveId('user', subject)}`;
}

export function isAppleUser(userId: string): boolean {
  return userId.startsWith('apple-');
}
