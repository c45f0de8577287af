import { text } from 'node:stream/consumers';

import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

import { AppleTokenRevoker } from '../../functions/src/accounts/AppleTokenRevoker';
import { startHttpServer } from '../support/startHttpServer';

let requests, server, publicKey, revoker;

beforeEach(async () => {
  requests = [];
  server = await startHttpServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await text(request)));
    requests.push({ method: request.method, path: request.url, ...fields });
    if (fields.code === 'used-code') {
      response.writeHead(400).end('{"error":"invalid_grant"}');
    } else {
      response.end(request.url === '/auth/token' ? '{"refresh_token":"refresh-token"}' : '');
    }
  });
  const keyPair = await generateKeyPair('ES256');
  const privateKey = await exportPKCS8(keyPair.privateKey);
  publicKey = keyPair.publicKey;
  revoker = new AppleTokenRevoker(server.url, () => ({
    clientId: 'bundle-id',
    teamId: 'team-id',
    keyId: 'key-id',
    privateKey,
  }));
});

afterEach(() => server.stop());

it('exchanges the code for a refresh token and revokes that', async () => {
  await revoker.revokeAuthorization('code');

  const common = { method: 'POST', client_id: 'bundle-id' };
  expect(requests).toMatchObject([
    { ...common, path: '/auth/token', grant_type: 'authorization_code', code: 'code' },
    { ...common, path: '/auth/revoke', token_type_hint: 'refresh_token', token: 'refresh-token' },
  ]);
});

it("signs the client secret with the team's key", async () => {
  await revoker.revokeAuthorization('code');

  expect(await jwtVerify(requests[1].client_secret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id' },
    payload: {
      iss: 'team-id',
      sub: 'bundle-id',
      aud: 'https://appleid.apple.com',
      exp: expect.any(Number),
    },
  });
});

it("rejects with Apple's error for a refused code", async () => {
  await expect(revoker.revokeAuthorization('used-code')).rejects.toThrow(
    /status 400.*invalid_grant/,
  );
  expect(requests).toHaveLength(1);
});
