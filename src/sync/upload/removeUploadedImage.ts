import { getMediaId } from '@/domain/cloud/media';
import { PHOTO_VARIANTS } from '@/storage/PhotoFileStore';

import type { SyncContext } from '../SyncContext';
import { findQueuedRecord, type Upload } from './uploadQueue';

/**
 * Frees the image of a photo that left the device before its record was sent, which no purge can find.
 * Ignores a failure, since the user may no longer be allowed to remove it.
 */
export async function removeUploadedImage(
  { connection, storage }: SyncContext,
  { entry, parentId }: Upload,
): Promise<void> {
  const isRemoved = !findQueuedRecord(storage.repository.getJournal(), entry);
  if (isRemoved && entry.kind === 'photo' && entry.isUnconfirmed) {
    const mediaStore = connection.createMediaStore(parentId);
    await Promise.allSettled(
      PHOTO_VARIANTS.map(variant => mediaStore.remove(getMediaId(entry.recordId, variant))),
    );
  }
}
