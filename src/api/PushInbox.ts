import { onAuthStateChanged } from 'firebase/auth';
import type { Timestamp } from 'firebase/firestore';

import type { PushMessage } from '@/domain/cloud/documents';
import { parseDocument } from '@/domain/cloud/documentSchemas';
import { getUserSubpath } from '@/domain/cloud/paths';
import type { KeyValueStorage } from '@/platform/KeyValueStorage';
import { SerialQueue } from '@/storage/SerialQueue';

import type { FirebaseClient } from './FirebaseClient';
import type { RemoteChanges } from './RemoteRecords';
import { CURSOR_OVERLAP_MS, subscribeToChanges } from './subscribeToChanges';

/** Outside the journal's keys, so that Replace does not deliver old messages again. */
const INBOX_KEY = 'pushInbox';

/** Each time is the server's, in milliseconds since the Unix epoch. */
interface InboxState {
  cursor: number;
  /** The delivered messages that a query from `cursor` can return again. */
  deliveries: { id: string; syncedAt: number }[];
}

type MessageListener = (message: PushMessage) => void;

/**
 * Delivers each of the signed-in user's `pushMessages` at most once on this device. The documents
 * are read-only and shared by the user's devices, so each device stores which it has delivered.
 */
export class PushInbox {
  private readonly storage: KeyValueStorage;
  private readonly client: FirebaseClient;
  private readonly queue = new SerialQueue();

  constructor(storage: KeyValueStorage, client: FirebaseClient) {
    this.storage = storage;
    this.client = client;
  }

  /** Delivers the messages addressed to the token of `getToken`. Returns an unsubscribe function. */
  subscribeToMessages(getToken: () => Promise<string>, listener: MessageListener): () => void {
    const { auth, firestore } = this.client;
    let isSubscribed = true;
    let unsubscribeFromChanges: (() => void) | undefined;

    const enqueueTask = (task: () => Promise<void>): void => {
      this.queue.runTask(async () => isSubscribed && task()).catch(console.warn);
    };
    const onValue = (changes: RemoteChanges): void =>
      enqueueTask(async () => this.deliverMessages(changes, await getToken(), listener));

    const unsubscribeFromUser = onAuthStateChanged(auth, user =>
      enqueueTask(async () => {
        const { cursor } = await this.readState();
        unsubscribeFromChanges?.();
        if (user && isSubscribed) {
          const query = {
            path: getUserSubpath(user.uid, 'pushMessage'),
            cursor,
            serverTime: cursor,
          };
          const observer = { onValue, onError: console.warn };
          unsubscribeFromChanges = subscribeToChanges(firestore, query, observer);
        }
      }),
    );
    return () => {
      isSubscribed = false;
      unsubscribeFromUser();
      unsubscribeFromChanges?.();
    };
  }

  private async readState(): Promise<InboxState> {
    const { [INBOX_KEY]: stateJson } = await this.storage.getMany([INBOX_KEY]);
    return stateJson ? JSON.parse(stateJson) : { cursor: 0, deliveries: [] };
  }

  private async deliverMessages(
    changes: RemoteChanges,
    token: string,
    listener: MessageListener,
  ): Promise<void> {
    const { cursor: storedCursor, deliveries } = await this.readState();
    const messages: PushMessage[] = [];
    for (const { id, data } of changes.documents) {
      const document = parseDocument('pushMessage', data);
      if (document?.pushTokens.includes(token) && !deliveries.some(known => known.id === id)) {
        const { collectionId, gameId, title, body } = document;
        messages.push({ id, collectionId, gameId, title, body });
        deliveries.push({ id, syncedAt: (data.syncedAt as Timestamp).toMillis() });
      }
    }
    const cursor = Math.max(storedCursor, changes.cursor ?? 0);
    const state: InboxState = {
      cursor,
      deliveries: deliveries.filter(({ syncedAt }) => syncedAt >= cursor - CURSOR_OVERLAP_MS),
    };
    await this.storage.setMany({ [INBOX_KEY]: JSON.stringify(state) });
    messages.forEach(message => listener(message));
  }
}
