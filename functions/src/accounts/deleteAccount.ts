import type { DocumentReference } from 'firebase-admin/firestore';

import type { CallableRequest } from '@/domain/cloud/callables';
import { COLLECTIONS_PATH, getUserPath } from '@/domain/cloud/paths';
import type { IdentityCredential } from '@/domain/identity';

import type { CallerContext } from '../dependencies';
import { writeCollectionTombstone } from '../records/deleteCollection';
import { RefusalError } from '../RefusalError';
import { INVITATION_TOKENS_PATH } from '../sharing/invitationTokens';
import { removeParticipant } from '../sharing/participants';
import { identifyUser, isAppleUser } from './userIds';

async function revokeProviderAccess(
  { identityVerifier, tokenRevoker, userId }: CallerContext,
  credential: IdentityCredential | null,
): Promise<void> {
  if (credential && (await identifyUser(identityVerifier, credential)) !== userId) {
    throw new RefusalError('identityRefused', 'credential belongs to another account.');
  }
  if (!isAppleUser(userId)) {
    return;
  }
  if (!credential?.authorizationCode) {
    throw new RefusalError(
      'credentialRequired',
      'Deleting an Apple account requires credential.authorizationCode.',
    );
  }
  await tokenRevoker.revokeAuthorization(credential.authorizationCode);
}

/** The collection's document goes last, so that nobody can claim its id while any data remains. */
async function eraseCollection(
  context: CallerContext,
  collectionReference: DocumentReference,
): Promise<void> {
  const { firestore, blobStore } = context;
  await writeCollectionTombstone(context, collectionReference.id);
  await blobStore.removeCollectionBlobs(collectionReference.id);
  const tokens = await firestore
    .collection(INVITATION_TOKENS_PATH)
    .where('collectionId', '==', collectionReference.id)
    .get();
  await Promise.all(tokens.docs.map(token => token.ref.delete()));
  for (const subcollection of await collectionReference.listCollections()) {
    await firestore.recursiveDelete(subcollection);
  }
  await collectionReference.delete();
}

async function eraseOwnCollections(context: CallerContext): Promise<void> {
  const collections = await context.firestore
    .collection(COLLECTIONS_PATH)
    .where('ownerUserId', '==', context.userId)
    .get();
  for (const collection of collections.docs) {
    await eraseCollection(context, collection.ref);
  }
}

/** Also erases the user's display label from the collections that they left earlier. */
async function eraseParticipants(context: CallerContext): Promise<void> {
  const { firestore, userId } = context;
  const participants = await firestore
    .collectionGroup('participants')
    .where('userId', '==', userId)
    .get();
  for (const { ref } of participants.docs) {
    const [, collectionId] = ref.path.split('/');
    await removeParticipant(context, { collectionId, documentId: userId });
    await ref.delete();
  }
}

/** Each step is idempotent and the Auth user goes last, so a failed call can be repeated. */
export async function deleteAccount(
  context: CallerContext,
  { credential }: CallableRequest<'deleteAccount'>,
): Promise<null> {
  const { auth, firestore, userId } = context;
  await revokeProviderAccess(context, credential);
  await eraseOwnCollections(context);
  await eraseParticipants(context);
  await firestore.recursiveDelete(firestore.doc(getUserPath(userId)));
  // Unlike `deleteUser`, this succeeds for a user who is already deleted.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors.length > 0) {
    throw errors[0].error;
  }
  return null;
}
