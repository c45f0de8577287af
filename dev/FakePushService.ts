import type { PushInbox } from '@/api/PushInbox';
import type { PushService } from '@/api/PushService';
import type { PushMessage } from '@/domain/cloud/documents';
import type { LocalNotifications } from '@/platform/LocalNotifications';

import { Emitter } from './fakes/Emitter';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Has a fixed token. Emits test messages and, given `inbox`, those that the emulator sends. */
export class FakePushService implements PushService {
  private readonly testMessages = new Emitter<PushMessage>();

  constructor(
    private readonly localNotifications: LocalNotifications,
    private readonly inbox?: PushInbox,
  ) {}

  emitMessage(message: PushMessage): void {
    this.testMessages.emit(message);
  }

  requestPermission(): Promise<boolean> {
    return this.localNotifications.requestPermission();
  }

  async getToken(): Promise<string> {
    return FAKE_PUSH_TOKEN;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    const unsubscribeFromTestMessages = this.testMessages.subscribe(listener);
    const unsubscribeFromInbox = this.inbox?.subscribeToMessages(() => this.getToken(), listener);
    return () => {
      unsubscribeFromTestMessages();
      unsubscribeFromInbox?.();
    };
  }
}
