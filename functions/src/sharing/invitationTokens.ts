import { hash, randomBytes } from 'node:crypto';

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export const INVITATION_TOKENS_PATH = 'invitationTokens';

const TOKEN_BYTE_COUNT = 16;

/** The role and the date are in `participants/{invitationId}`, whose removal revokes the token. */
export interface InvitationTokenDocument {
  collectionId: string;
  invitationId: string;
  acceptedByUserId: string | null;
}

export function createInvitationToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/** The document's id is the hash of `token`; the token itself is never stored. */
export function getTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection(INVITATION_TOKENS_PATH).doc(hash('sha256', token));
}
