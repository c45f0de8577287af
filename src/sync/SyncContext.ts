import type { CloudConnection } from '@/api/CloudServices';
import type { Photo } from '@/domain/records';
import type { Clock } from '@/platform/Clock';
import type { JournalStorage } from '@/storage/JournalStorage';
import type { JournalTransaction } from '@/storage/JournalTransaction';
import { removePhotoFiles } from '@/storage/removePhotoFiles';

export interface LocalContext {
  storage: JournalStorage;
  /** Aborted when sync stops. A reply that arrives afterwards changes nothing on the device. */
  signal?: AbortSignal;
}

/** What the modules of one `SyncSession` share. */
export interface SyncContext extends Required<LocalContext> {
  userId: string;
  clock: Clock;
  connection: CloudConnection;
}

type TransactionBody<Result> = (transaction: JournalTransaction) => Result | Promise<Result>;

/** Call it before each write, to the device or the server: the next session may already be running. */
export function assertNotStopped({ signal }: LocalContext): void {
  if (signal?.aborted) {
    throw new Error('The sync session was stopped by its signal');
  }
}

export function runLocalTransaction<Result>(
  context: LocalContext,
  body: TransactionBody<Result>,
): Promise<Result> {
  return context.storage.repository.runTransaction(async transaction => {
    const result = await body(transaction);
    assertNotStopped(context);
    return result;
  });
}

/** Stores the changes of `body`, then removes the files of the photos that it returns. */
export async function runRemovalTransaction(
  context: LocalContext,
  body: TransactionBody<readonly Photo[]>,
): Promise<void> {
  await removePhotoFiles(context.storage, await runLocalTransaction(context, body));
}
