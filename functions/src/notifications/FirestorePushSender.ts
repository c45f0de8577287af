import type { Firestore } from 'firebase-admin/firestore';

import { DOCUMENT_FORMAT_VERSION, type PushMessage } from '@/domain/cloud/documents';
import { getUserSubpath } from '@/domain/cloud/paths';

import type { PushRecipient, PushSender } from '../dependencies';
import { addSyncedAt, createExpiryTimestamp } from '../documents';

/** Writes each message to the user's `pushMessages`, to which their devices listen. */
export class FirestorePushSender implements PushSender {
  constructor(private readonly firestore: Firestore) {}

  async sendMessage({ userId, pushTokens }: PushRecipient, message: PushMessage): Promise<void> {
    const document = {
      ...message,
      pushTokens,
      formatVersion: DOCUMENT_FORMAT_VERSION,
      expireAt: createExpiryTimestamp(),
    };
    const messages = this.firestore.collection(getUserSubpath(userId, 'pushMessage'));
    await messages.doc(message.id).set(addSyncedAt(document));
  }
}
