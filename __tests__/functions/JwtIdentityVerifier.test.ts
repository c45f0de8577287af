import { hash } from 'node:crypto';

import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import { JwtIdentityVerifier } from '../../functions/src/accounts/JwtIdentityVerifier';
import { startHttpServer } from '../support/startHttpServer';

const NOW_SECONDS = Math.floor(Date.now() / 1000);
const COMMON_CLAIMS = { sub: 'subject', exp: NOW_SECONDS + 3600 };
const CLAIMS = {
  apple: {
    ...COMMON_CLAIMS,
    iss: 'https://appleid.apple.com',
    aud: 'bundle-id',
    nonce: hash('sha256', 'nonce'),
  },
  google: { ...COMMON_CLAIMS, iss: 'https://accounts.google.com', aud: 'web-client-id' },
};

let keyPairs, keyServer;

beforeAll(async () => {
  keyPairs = { apple: await generateKeyPair('RS256'), google: await generateKeyPair('RS256') };
  keyServer = await startHttpServer(async (request, response) => {
    const keyPair = keyPairs[request.url.slice(1)];
    response.statusCode = keyPair ? 200 : 503;
    response.end(
      keyPair &&
        JSON.stringify({ keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: 'key' }] }),
    );
  });
});

afterAll(() => keyServer.stop());

function verifyCredential(
  credential,
  { keysPath = credential.provider, audience = CLAIMS[credential.provider].aud } = {},
) {
  const settings = {
    getKey: createRemoteJWKSet(new URL(keysPath, keyServer.url)),
    getAudience: () => audience,
  };
  return new JwtIdentityVerifier({ [credential.provider]: settings }).verifyCredential(credential);
}

async function createCredential(provider, { claims = {}, signer = provider, kid = 'key' } = {}) {
  const identityToken = await new SignJWT({ ...CLAIMS[provider], ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(keyPairs[signer].privateKey);
  return { provider, identityToken, nonce: provider === 'apple' ? 'nonce' : undefined };
}

describe.each([
  ['apple', 'google'],
  ['google', 'apple'],
])('a token from %s', (provider, otherProvider) => {
  it('gives its subject', async () => {
    expect(await verifyCredential(await createCredential(provider))).toBe('subject');
  });

  it.each([
    ['the signature of another key', { signer: otherProvider }],
    ['an unknown key id', { kid: 'unknown' }],
    ['another issuer', { claims: { iss: CLAIMS[otherProvider].iss } }],
    ['another audience', { claims: { aud: 'another-app' } }],
    ['an expiry in the past', { claims: { exp: NOW_SECONDS - 1 } }],
    ['no expiry', { claims: { exp: undefined } }],
    ['no subject', { claims: { sub: undefined } }],
  ])('is refused with %s', async (_description, options) => {
    expect(await verifyCredential(await createCredential(provider, options))).toBeNull();
  });

  it.each([
    ['unsigned', new UnsecuredJWT(CLAIMS[provider]).encode()],
    ['a test identity', 'test-identity:owner'],
  ])('is refused if it is %s', async (_description, identityToken) => {
    expect(await verifyCredential({ provider, identityToken, nonce: 'nonce' })).toBeNull();
  });

  it('is refused if the audience setting is empty', async () => {
    expect(await verifyCredential(await createCredential(provider), { audience: '' })).toBeNull();
  });

  it('is neither accepted nor refused while the keys are unavailable', async () => {
    const verification = verifyCredential(await createCredential(provider), {
      keysPath: 'unavailable',
    });

    await expect(verification).rejects.toThrow('JSON Web Key Set');
  });
});

it.each([
  ['another nonce', 'another-nonce'],
  ['the hash from the token as its nonce', CLAIMS.apple.nonce],
  ['no nonce', undefined],
])('refuses an Apple credential with %s', async (_description, nonce) => {
  expect(await verifyCredential({ ...(await createCredential('apple')), nonce })).toBeNull();
});

it("accepts Google's issuer without its scheme", async () => {
  const credential = await createCredential('google', { claims: { iss: 'accounts.google.com' } });

  expect(await verifyCredential(credential)).toBe('subject');
});
