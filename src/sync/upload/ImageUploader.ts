import { getMediaId } from '@/domain/cloud/media';
import type { Photo } from '@/domain/records';
import { PHOTO_VARIANTS } from '@/storage/PhotoFileStore';

import { RetryScheduler } from '../RetryScheduler';
import { assertNotStopped, runLocalTransaction, type SyncContext } from '../SyncContext';
import { setUploadState } from './failedEntries';
import { isTransientError, settleError } from './uploadChanges';
import { beginUploads, findReadyRecord, type Upload } from './uploadQueue';

const MAX_ATTEMPT_COUNT = 5;
const MAX_CONCURRENT_UPLOAD_COUNT = 3;

/** Sends whichever files of the photo are on the device; there may be none after a restore. */
async function putFiles(context: SyncContext, upload: Upload): Promise<void> {
  const { photoFiles, photoLoader } = context.storage;
  const photo = upload.record as Photo;
  const mediaStore = context.connection.createMediaStore(upload.parentId);
  if (await photoFiles.hasFile(photo, 'full')) {
    await photoLoader.loadFile(photo, 'thumbnail');
  }
  for (const variant of PHOTO_VARIANTS) {
    if (await photoFiles.hasFile(photo, variant)) {
      assertNotStopped(context);
      await mediaStore.put(getMediaId(photo.id, variant), photoFiles.getPath(photo, variant));
    }
  }
}

/** Sends the images of queued photos, apart from the records, so that a slow image delays no edit. */
export class ImageUploader {
  readonly retries: RetryScheduler;
  private readonly context: SyncContext;
  private readonly canUpload: () => boolean;
  private readonly activeUploads = new Map<string, Promise<void>>();

  constructor(context: SyncContext, canUpload: () => boolean) {
    this.context = context;
    this.canUpload = canUpload;
    this.retries = new RetryScheduler(context.clock, () => this.startUploads());
  }

  startUploads(): void {
    if (!this.canUpload()) {
      return;
    }
    const journal = this.context.storage.repository.getJournal();
    for (const entryId of journal.syncQueue.keys()) {
      if (this.activeUploads.size === MAX_CONCURRENT_UPLOAD_COUNT) {
        return;
      }
      const isIdle = !this.activeUploads.has(entryId) && !this.retries.isWaiting(entryId);
      if (isIdle && findReadyRecord(journal, entryId, 'image')) {
        this.activeUploads.set(entryId, this.runAttempt(entryId));
      }
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.activeUploads.values());
  }

  private async runAttempt(entryId: string): Promise<void> {
    try {
      const [upload] = await runLocalTransaction(this.context, transaction =>
        beginUploads(transaction, [entryId], 'image'),
      );
      if (upload) {
        await this.uploadImage(upload);
      }
      this.retries.resetRetryCount(entryId);
    } catch {
      if (!this.context.signal.aborted) {
        this.retries.scheduleRetry(entryId);
      }
    }
    this.activeUploads.delete(entryId);
    this.startUploads();
  }

  /** Rejects if another attempt is due. */
  private async uploadImage(upload: Upload): Promise<void> {
    try {
      await putFiles(this.context, upload);
    } catch (error) {
      const attemptCount = this.retries.getRetryCount(upload.entry.id) + 1;
      if (isTransientError(error) && attemptCount < MAX_ATTEMPT_COUNT) {
        throw error;
      }
      return settleError(this.context, upload, error);
    }
    await runLocalTransaction(this.context, transaction =>
      setUploadState(transaction, upload.entry, 'uploaded'),
    );
  }
}
