import type { PushMessage } from '@/domain/cloud/documents';

/** Delivers the server's photo notifications to the signed-in user on this device. */
export interface PushService {
  /** Resolves to whether notifications are allowed, prompting the user if possible. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the address with which the server reaches this device. */
  getToken(): Promise<string>;
  /** Returns an unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
