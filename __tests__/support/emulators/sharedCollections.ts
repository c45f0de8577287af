import { getCollectionPath } from '@/domain/cloud/paths';

import { buildCollectionDocument } from '../documentFactories';

/** Resolves to the id of a new private collection named "Away days". `owner` is a `TestClient`. */
export async function createCollection(owner) {
  const collection = buildCollectionDocument(owner.userId);
  await owner.writeDocument(getCollectionPath(collection.id), collection);
  return collection.id;
}

export function createInvitation(owner, collectionId, role = 'viewer') {
  return owner.callFunction('createInvitation', { collectionId, role, displayLabel: 'Olive' });
}

export function acceptInvitation(client, token, displayLabel = 'Sam') {
  return client.callFunction('acceptInvitation', { token, displayLabel });
}

export async function addParticipant(owner, collectionId, client, role) {
  const { token } = await createInvitation(owner, collectionId, role);
  await acceptInvitation(client, token);
}

export function removeParticipant(caller, collectionId, documentId) {
  return caller.callFunction('removeParticipant', { collectionId, documentId });
}

/** `clientsByRole` is such as `{ editor, viewer }`. Resolves to the collection's id. */
export async function createSharedCollection(owner, clientsByRole) {
  const collectionId = await createCollection(owner);
  for (const [role, client] of Object.entries(clientsByRole)) {
    await addParticipant(owner, collectionId, client, role);
  }
  return collectionId;
}
