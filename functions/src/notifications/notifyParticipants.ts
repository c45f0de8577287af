import type { Firestore } from 'firebase-admin/firestore';

import type { ParticipantDocument, PhotoDocument, PushMessage } from '@/domain/cloud/documents';
import {
  getCollectionPath,
  getCollectionSubpath,
  getUserPath,
  getUserSubpath,
} from '@/domain/cloud/paths';
import { deriveId } from '@/domain/ids';

import type { Dependencies } from '../dependencies';
import {
  createExpiryTimestamp,
  findDocument,
  getDocument,
  readRecordDocument,
  settleCreation,
} from '../documents';

type NotificationDependencies = Pick<Dependencies, 'firestore' | 'pushSender'>;

/** A device dates a photo and the server dates an invitation. */
const CLOCK_SKEW_TOLERANCE_MS = 60 * 60 * 1000;

/** A journal can still be uploading years of photos when someone joins. Those are not additions. */
function isRecipient(participant: ParticipantDocument, photo: PhotoDocument): boolean {
  return (
    participant.status === 'active' &&
    participant.userId !== photo.createdBy &&
    Date.parse(photo.createdAt) >= Date.parse(participant.invitedAt) - CLOCK_SKEW_TOLERANCE_MS
  );
}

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
  // A photo that was deleted with its game before it uploaded has no deletion of its own.
  const game = await readRecordDocument(firestore, collectionId, 'game', photo.gameId);
  if (game?.deletedAt !== null) {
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
    .filter(participant => isRecipient(participant, photo))
    .flatMap(({ userId }) => userId ?? []);
  await Promise.all(recipientIds.map(userId => sendMessageOnce(dependencies, userId, message)));
}
