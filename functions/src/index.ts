import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createRemoteJWKSet } from 'jose';

import { AppleTokenRevoker } from './accounts/AppleTokenRevoker';
import { APPLE_ISSUER, JwtIdentityVerifier } from './accounts/JwtIdentityVerifier';
import { createFunctions } from './createFunctions';
import { FirestoreBlobStore } from './media/FirestoreBlobStore';
import { FirestorePushSender } from './notifications/FirestorePushSender';

const appleBundleId = defineString('APPLE_BUNDLE_ID');
const appleTeamId = defineString('APPLE_TEAM_ID');
const appleKeyId = defineString('APPLE_KEY_ID');
const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');
const googleWebClientId = defineString('SIGN_IN_GOOGLE_WEB_CLIENT_ID');

const app = initializeApp();
const firestore = getFirestore(app);

// Deployment loads this module before the parameters have values, so they are read on each use.
module.exports = createFunctions({
  auth: getAuth(app),
  firestore,
  identityVerifier: new JwtIdentityVerifier({
    apple: {
      getKey: createRemoteJWKSet(new URL(`${APPLE_ISSUER}/auth/keys`)),
      getAudience: () => appleBundleId.value(),
    },
    google: {
      getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
      getAudience: () => googleWebClientId.value(),
    },
  }),
  tokenRevoker: new AppleTokenRevoker(APPLE_ISSUER, () => ({
    clientId: appleBundleId.value(),
    teamId: appleTeamId.value(),
    keyId: appleKeyId.value(),
    privateKey: applePrivateKey.value(),
  })),
  tokenRevokerSecrets: [applePrivateKey],
  blobStore: new FirestoreBlobStore(firestore),
  pushSender: new FirestorePushSender(firestore),
});
