import { importPKCS8, SignJWT } from 'jose';

import type { TokenRevoker } from '../dependencies';
import { APPLE_ISSUER } from './JwtIdentityVerifier';

const REQUEST_TIMEOUT_MS = 15_000;

interface AppleClient {
  clientId: string;
  teamId: string;
  keyId: string;
  /** The contents of the key's .p8 file. */
  privateKey: string;
}

async function createClientSecret(client: AppleClient): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: client.keyId })
    .setIssuer(client.teamId)
    .setSubject(client.clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(client.privateKey, 'ES256'));
}

/** The server stores no Apple token, so it exchanges a new code for one and then revokes that. */
export class AppleTokenRevoker implements TokenRevoker {
  constructor(
    private readonly baseUrl: string,
    private readonly getClient: () => AppleClient,
  ) {}

  async revokeAuthorization(authorizationCode: string): Promise<void> {
    const tokenResponse = await this.postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    await this.postForm('/auth/revoke', {
      token: JSON.parse(tokenResponse).refresh_token,
      token_type_hint: 'refresh_token',
    });
  }

  private async postForm(path: string, fields: Record<string, string>): Promise<string> {
    const client = this.getClient();
    const response = await fetch(this.baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: client.clientId,
        client_secret: await createClientSecret(client),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`POST ${path} to Apple failed with status ${response.status}: ${body}`);
    }
    return body;
  }
}
