import type { Firestore } from 'firebase-admin/firestore';

import type { PhotoDocument, PushMessage } from '@/domain/cloud/documents';
import {
  getCollectionPath,
  getCollectionSubpath,
  getUserPath,
  getUserSubpath,
} from '@/domain/cloud/paths';
import { deriveId } from '@/domain/ids';

import type { Dependencies } from '../dependencies';
import { createExpiryTimestamp, findDocument, getDocument, settleCreation } from '../documents';

type NotificationDependencies = Pick<Dependencies, 'firestore' | 'pushSender'>;

async function readPushTokens(firestore: Firestore, userId: string): Promise<string[]> {
  const devices = await firestore.collection(getUserSubpath(userId, 'device')).get();
  return devices.docs
    .map(getDocument<'device'>)
    .filter(device => device.notifyOnSharedPhotos)
    .flatMap(device => device.pushToken ?? []);
}

/**
 * The trigger fires at least once for each photo of a batch. Only the run that creates the receipt
 * sends the message; if sending fails, it removes the receipt so that a later run can.
 */
async function sendMessageOnce(
  { firestore, pushSender }: NotificationDependencies,
  userId: string,
  message: PushMessage,
): Promise<void> {
  const pushTokens = await readPushTokens(firestore, userId);
  if (pushTokens.length === 0) {
    return;
  }
  const receipt = firestore.doc(`${getUserPath(userId)}/pushReceipts/${message.id}`);
  if (!(await settleCreation(receipt.create({ expireAt: createExpiryTimestamp() })))) {
    return;
  }
  try {
    await pushSender.sendMessage({ userId, pushTokens }, message);
  } catch (error) {
    await receipt.delete();
    throw error;
  }
}

/** Tells the collection's other members, if they have opted in, that `photo` was added. */
export async function notifyParticipants(
  dependencies: NotificationDependencies,
  collectionId: string,
  photo: PhotoDocument,
): Promise<void> {
  if (photo.uploadBatchId === null || photo.deletedAt !== null) {
    return;
  }
  const { firestore } = dependencies;
  const collection = findDocument<'collection'>(
    await firestore.doc(getCollectionPath(collectionId)).get(),
  );
  if (!collection?.isShared) {
    return;
  }
  const { docs } = await firestore
    .collection(getCollectionSubpath(collectionId, 'participant'))
    .get();
  const participants = docs.map(getDocument<'participant'>);
  const creator = participants.find(({ userId }) => userId === photo.createdBy);
  const message: PushMessage = {
    id: deriveId('pushMessage', collectionId, photo.uploadBatchId),
    collectionId,
    gameId: photo.gameId,
    title: collection.name,
    body: `${creator?.displayLabel ?? 'Someone'} added photos to ${collection.name}.`,
  };
  const recipientIds = participants
    .filter(({ status, userId }) => status === 'active' && userId !== photo.createdBy)
    .flatMap(({ userId }) => userId ?? []);
  await Promise.all(recipientIds.map(userId => sendMessageOnce(dependencies, userId, message)));
}
