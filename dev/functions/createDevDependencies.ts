import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../../functions/src/dependencies';
import { FirestorePushSender } from '../../functions/src/notifications/FirestorePushSender';
import { TEST_TOKEN_PREFIX } from '../testIdentities';
import { DirectoryBlobStore } from './DirectoryBlobStore';

/** Accepts only test identities, so nothing reaches Apple or Google. */
export function createDevDependencies(app: App, mediaDirectory: string): Dependencies {
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    identityVerifier: {
      verifyCredential: async ({ identityToken }) =>
        identityToken.startsWith(TEST_TOKEN_PREFIX) ? identityToken : null,
    },
    tokenRevoker: { revokeAuthorization: async () => {} },
    tokenRevokerSecrets: [],
    blobStore: new DirectoryBlobStore(mediaDirectory),
    pushSender: new FirestorePushSender(firestore),
  };
}
