import type { PushMessage } from '@/domain/cloud/documents';
import { deriveId } from '@/domain/ids';
import type { PlatformServices } from '@/platform/PlatformServices';

import type { FirebaseClient } from './FirebaseClient';
import { PushInbox } from './PushInbox';
import type { PushService } from './PushService';

const TOKEN_KEY = 'pushToken';

type PushPlatform = Pick<PlatformServices, 'device' | 'keyValueStorage' | 'localNotifications'>;

/** Receives messages through Firestore, so they arrive only while the app is running. */
export class FirestorePushService implements PushService {
  private readonly platform: PushPlatform;
  private readonly inbox: PushInbox;

  constructor(platform: PushPlatform, client: FirebaseClient) {
    this.platform = platform;
    this.inbox = new PushInbox(platform.keyValueStorage, client);
  }

  requestPermission(): Promise<boolean> {
    return this.platform.localNotifications.requestPermission();
  }

  /** The token is stored, since the id from which it derives can change after an update. */
  async getToken(): Promise<string> {
    const { device, keyValueStorage } = this.platform;
    const { [TOKEN_KEY]: storedToken } = await keyValueStorage.getMany([TOKEN_KEY]);
    if (storedToken) {
      return storedToken;
    }
    const token = deriveId('pushToken', await device.getUniqueId());
    await keyValueStorage.setMany({ [TOKEN_KEY]: token });
    return token;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return this.inbox.subscribeToMessages(() => this.getToken(), listener);
  }
}
