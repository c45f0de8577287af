import type { PushMessage } from '@/domain/cloud/documents';
import type { Journal } from '@/domain/journal';

import type { StoreContext } from './StoreContext';

/** Shows each push message while the user is signed in and opted in. Returns a stop function. */
export function startPhotoNotifications({ services, storage }: StoreContext): () => void {
  const { cloud, localNotifications } = services;
  let unsubscribeFromPush: (() => void) | undefined;

  function showMessage({ id, title, body, gameId }: PushMessage): void {
    localNotifications.showNotification({ id, title, body, gameId }).catch(console.warn);
  }

  function updateSubscription({ profile }: Journal): void {
    if (profile.signedInUserId !== null && profile.notifyOnSharedPhotos) {
      unsubscribeFromPush ??= cloud?.getConnection().push.onMessage(showMessage);
    } else {
      unsubscribeFromPush?.();
      unsubscribeFromPush = undefined;
    }
  }

  updateSubscription(storage.repository.getJournal());
  const unsubscribeFromJournal = storage.repository.subscribe(updateSubscription);
  return () => {
    unsubscribeFromJournal();
    unsubscribeFromPush?.();
  };
}
