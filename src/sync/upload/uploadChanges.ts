import { ConnectionError, isRefusal } from '@/api/cloudErrors';
import { describeError } from '@/domain/errors';

import { runLocalTransaction, type SyncContext } from '../SyncContext';
import { markFailed } from './failedEntries';
import { sendUploads, type UploadResult } from './sendUploads';
import { settleAccepted } from './settleAccepted';
import { settleRefusal } from './settleRefusal';
import type { Upload } from './uploadQueue';
import { revertUpload } from './revertUpload';

export function isTransientError(error: unknown): boolean {
  return error instanceof ConnectionError || isRefusal(error, 'signedOut');
}

/** Records an error that sending `upload` again would repeat. */
export function settleError(context: SyncContext, upload: Upload, error: unknown): Promise<void> {
  return isRefusal(error, 'notAllowed')
    ? settleRefusal(context, upload)
    : runLocalTransaction(context, transaction =>
        markFailed(transaction, upload, describeError(error)),
      );
}

async function settleResults(context: SyncContext, results: UploadResult[]): Promise<void> {
  await settleAccepted(
    context,
    results.filter(result => result.status === 'accepted'),
  );
  for (const { status, upload } of results) {
    if (status === 'refused') {
      await settleRefusal(context, upload);
    } else if (status === 'orphaned') {
      await revertUpload(context, upload, 'gameDeleted');
    }
  }
}

/**
 * Sends `uploads`, which share a kind and a parent, and stores each outcome. Rejects if they should
 * be sent again later.
 */
export async function uploadChanges(context: SyncContext, uploads: Upload[]): Promise<void> {
  let results: UploadResult[];
  try {
    results = await sendUploads(context, uploads);
  } catch (error) {
    if (isTransientError(error)) {
      throw error;
    }
    if (uploads.length === 1) {
      return settleError(context, uploads[0], error);
    }
    // A transaction fails as a whole, so the records at fault are found by sending each alone.
    for (const upload of uploads) {
      await uploadChanges(context, [upload]);
    }
    return;
  }
  await settleResults(context, results);
}
