import { hash } from 'node:crypto';

import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';

import type { IdentityCredential } from '@/domain/identity';

import type { IdentityVerifier } from '../dependencies';

type Provider = IdentityCredential['provider'];

interface ProviderSettings {
  getKey: JWTVerifyGetKey;
  getAudience(): string;
}

export const APPLE_ISSUER = 'https://appleid.apple.com';

const ISSUERS: Record<Provider, string[]> = {
  apple: [APPLE_ISSUER],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

/** The errors that the token causes. Any other means that the key set was not available. */
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

function hasMatchingNonce(payload: JWTPayload, nonce: string | undefined): boolean {
  return nonce !== undefined && payload.nonce === hash('sha256', nonce);
}

/** Checks the signature, issuer, audience and expiry of an identity token, and Apple's nonce. */
export class JwtIdentityVerifier implements IdentityVerifier {
  constructor(private readonly settingsByProvider: Record<Provider, ProviderSettings>) {}

  async verifyCredential(credential: IdentityCredential): Promise<string | null> {
    const { provider, identityToken, nonce } = credential;
    const { getKey, getAudience } = this.settingsByProvider[provider];
    try {
      const { payload } = await jwtVerify<{ sub: string }>(identityToken, getKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        // An array, because jose skips the check for an empty string.
        audience: [getAudience()],
        requiredClaims: ['sub', 'exp'],
      });
      return provider === 'google' || hasMatchingNonce(payload, nonce) ? payload.sub : null;
    } catch (error) {
      if (TOKEN_ERRORS.some(errorClass => error instanceof errorClass)) {
        return null;
      }
      throw error;
    }
  }
}
