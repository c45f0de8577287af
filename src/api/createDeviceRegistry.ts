import {
  deleteDoc,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';

import { DOCUMENT_FORMAT_VERSION } from '@/domain/cloud/documents';
import { getUserSubpath } from '@/domain/cloud/paths';
import type { Profile } from '@/domain/records';

/** Tells the server which devices to notify. A call stays pending while the server is unreachable. */
export interface DeviceRegistry {
  /** Resolves to the server's time, in milliseconds since the Unix epoch. */
  registerDevice: (userId: string, profile: Profile) => Promise<number>;
  unregisterDevice: (userId: string, deviceId: string) => Promise<void>;
}

export function createDeviceRegistry(firestore: Firestore): DeviceRegistry {
  function getReference(userId: string, deviceId: string): DocumentReference {
    return doc(firestore, getUserSubpath(userId, 'device'), deviceId);
  }

  return {
    async registerDevice(userId, { deviceId, pushToken, notifyOnSharedPhotos }) {
      const reference = getReference(userId, deviceId);
      await setDoc(reference, {
        pushToken,
        notifyOnSharedPhotos,
        formatVersion: DOCUMENT_FORMAT_VERSION,
        syncedAt: serverTimestamp(),
      });
      return (await getDocFromServer(reference)).get('syncedAt').toMillis();
    },
    unregisterDevice: (userId, deviceId) => deleteDoc(getReference(userId, deviceId)),
  };
}
