import { groupByKey, splitIntoChunks } from '@/domain/arrays';
import { MAX_RECORDS_PER_REQUEST } from '@/domain/cloud/callables';

import { RetryScheduler } from '../RetryScheduler';
import { runLocalTransaction, type SyncContext } from '../SyncContext';
import { uploadChanges } from './uploadChanges';
import { beginUploads, findReadyRecord, type QueuedRecord } from './uploadQueue';

/** A transaction makes one request per document, so a full batch can time out on a slow connection. */
const RETRY_BATCH_SIZE = 10;

/** Records with the same key are sent together, and back off together. */
function getBatchKey({ entry, parentId }: QueuedRecord): string {
  return `${entry.kind}:${parentId}`;
}

/** Sends the queued records, one batch at a time, while `canUpload` returns true. */
export class RecordUploader {
  readonly retries: RetryScheduler;
  private readonly context: SyncContext;
  private readonly canUpload: () => boolean;
  private activePass: Promise<void> | null = null;

  constructor(context: SyncContext, canUpload: () => boolean) {
    this.context = context;
    this.canUpload = canUpload;
    this.retries = new RetryScheduler(context.clock, () => this.startUploads());
  }

  startUploads(): void {
    if (this.activePass || !this.canUpload()) {
      return;
    }
    const journal = this.context.storage.repository.getJournal();
    const readyRecords = [...journal.syncQueue.keys()]
      .flatMap(entryId => findReadyRecord(journal, entryId, 'record') ?? [])
      .filter(queued => !this.retries.isWaiting(getBatchKey(queued)));
    if (readyRecords.length > 0) {
      this.activePass = this.uploadRecords(readyRecords).finally(() => {
        this.activePass = null;
        this.startUploads();
      });
    }
  }

  async waitUntilIdle(): Promise<void> {
    await this.activePass;
  }

  private async uploadRecords(readyRecords: QueuedRecord[]): Promise<void> {
    for (const [batchKey, records] of groupByKey(readyRecords, getBatchKey)) {
      const isRetry = this.retries.getRetryCount(batchKey) > 0;
      const batchSize = isRetry ? RETRY_BATCH_SIZE : MAX_RECORDS_PER_REQUEST;
      try {
        for (const batch of splitIntoChunks(records, batchSize)) {
          await this.uploadBatch(batch.map(queued => queued.entry.id));
        }
        this.retries.resetRetryCount(batchKey);
      } catch {
        if (this.context.signal.aborted) {
          return;
        }
        this.retries.scheduleRetry(batchKey);
      }
    }
  }

  private async uploadBatch(entryIds: string[]): Promise<void> {
    const uploads = await runLocalTransaction(this.context, transaction =>
      beginUploads(transaction, entryIds, 'record'),
    );
    // A game may have moved to another collection since the batch was planned.
    for (const batch of groupByKey(uploads, getBatchKey).values()) {
      await uploadChanges(this.context, batch);
    }
  }
}
