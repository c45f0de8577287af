import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';

import type { PushMessage } from '@/domain/cloud/documents';
import type { IdentityCredential } from '@/domain/identity';

export interface IdentityVerifier {
  /**
   * Resolves to the provider's permanent id for the person, or to null if `credential` is not valid.
   * Rejects if the provider's keys cannot be fetched.
   */
  verifyCredential(credential: IdentityCredential): Promise<string | null>;
}

export interface TokenRevoker {
  /** Ends the app's access to the Apple account that issued `authorizationCode`. */
  revokeAuthorization(authorizationCode: string): Promise<void>;
}

export interface BlobKey {
  collectionId: string;
  mediaId: string;
}

/** Keeps image bytes. A reader sees a whole blob or none. Every method is idempotent. */
export interface BlobStore {
  /** Does nothing if `key` already has a blob. */
  createBlob(key: BlobKey, bytes: Buffer): Promise<void>;
  readBlob(key: BlobKey): Promise<Buffer | null>;
  removeBlob(key: BlobKey): Promise<void>;
  removeCollectionBlobs(collectionId: string): Promise<void>;
}

export interface PushRecipient {
  userId: string;
  /** One for each of the user's devices that has opted in. */
  pushTokens: string[];
}

export interface PushSender {
  sendMessage(recipient: PushRecipient, message: PushMessage): Promise<void>;
}

export interface Dependencies {
  auth: Auth;
  firestore: Firestore;
  identityVerifier: IdentityVerifier;
  tokenRevoker: TokenRevoker;
  /** The secrets that `tokenRevoker` reads. Only `deleteAccount` is given access to them. */
  tokenRevokerSecrets: NonNullable<CallableOptions['secrets']>;
  blobStore: BlobStore;
  pushSender: PushSender;
}

/** The dependencies of a request, with the id of the signed-in user who made it. */
export interface CallerContext extends Dependencies {
  userId: string;
}
