import { splitIntoChunks } from '@/domain/arrays';
import { deriveId } from '@/domain/ids';
import { createEmptyJournal, createProfile, type Journal } from '@/domain/journal';
import { PHOTO_DIRECTORIES } from '@/domain/photos';
import type { Profile } from '@/domain/records';
import { MAX_KEYS_PER_CALL } from '@/platform/KeyValueStorage';
import type { PlatformServices } from '@/platform/PlatformServices';

import { applyChanges } from './applyChanges';
import { buildJournal } from './buildJournal';
import { JournalTransaction } from './JournalTransaction';
import { readStoredJournal } from './readStoredJournal';
import { SerialQueue } from './SerialQueue';
import {
  GENERATION_KEY,
  getProfileKey,
  getRecordKey,
  isStaleKey,
  REMOVED_VALUE,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './storageKeys';

type RepositoryServices = Pick<
  PlatformServices,
  'clock' | 'device' | 'fileSystem' | 'keyValueStorage'
>;
type TransactionBody<Result> = (transaction: JournalTransaction) => Result | Promise<Result>;

/** One key of each call is reserved for the profile. */
const MAX_CHANGES_PER_CHUNK = MAX_KEYS_PER_CALL - 1;

/** Holds the journal in memory and stores each change, one key per record, before publishing it. */
export class JournalRepository {
  private readonly services: RepositoryServices;
  private readonly writeQueue = new SerialQueue();
  private readonly listeners = new Set<(journal: Journal) => void>();
  private journal: Journal | null = null;
  private generation = 0;

  constructor(services: RepositoryServices) {
    this.services = services;
  }

  getJournal(): Journal {
    if (this.journal === null) {
      throw new Error('getJournal was called before loadJournal resolved');
    }
    return this.journal;
  }

  /** Calls `listener` with each new snapshot. Returns an unsubscribe function. */
  subscribe(listener: (journal: Journal) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  loadJournal(): Promise<void> {
    const { keyValueStorage } = this.services;
    return this.writeQueue.runTask(async () => {
      const stored = await readStoredJournal(keyValueStorage);
      const profile = stored.profile ?? (await this.createFirstProfile());
      if (stored.profile === null) {
        await keyValueStorage.setMany({
          [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION),
          [getProfileKey(stored.generation)]: JSON.stringify(profile),
        });
      }
      this.generation = stored.generation;
      this.publishJournal(buildJournal(profile, stored.records));
    });
  }

  /**
   * Runs `body` after all earlier writes, then stores its changes. Up to `MAX_CHANGES_PER_CHUNK` are
   * atomic. More are stored in order, so `body` adds referenced records first and removes them last.
   */
  runTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
    return this.writeQueue.runTask(async () => {
      const transaction = new JournalTransaction(this.getJournal(), this.services.clock.getTime());
      const result = await body(transaction);
      await this.storeChanges(this.generation, transaction, journal =>
        this.publishJournal(journal),
      );
      return result;
    });
  }

  /**
   * Replaces the journal atomically. `body` fills an empty journal that has the current profile.
   * `onProgress` receives the stored fraction; if it throws, the old journal stays.
   */
  replaceJournal(
    body: TransactionBody<void>,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const nextGeneration = this.generation + 1;
      let nextJournal = createEmptyJournal(this.getJournal().profile);
      const transaction = new JournalTransaction(nextJournal, this.services.clock.getTime());
      // The new generation needs its own copy of the profile.
      transaction.updateProfile({});
      await body(transaction);
      await this.removeStaleKeys();
      await this.storeChanges(nextGeneration, transaction, (journal, fraction) => {
        nextJournal = journal;
        onProgress?.(fraction);
      });
      await this.services.keyValueStorage.setMany({ [GENERATION_KEY]: String(nextGeneration) });
      this.generation = nextGeneration;
      this.publishJournal(nextJournal);
    });
  }

  /** Frees the keys of a replaced journal, or of a Replace that did not finish. */
  removeStaleGenerations(): Promise<void> {
    return this.writeQueue.runTask(() => this.removeStaleKeys());
  }

  private async createFirstProfile(): Promise<Profile> {
    const { device, fileSystem } = this.services;
    const profile = createProfile(deriveId('device', await device.getUniqueId()));
    // Android replaces a corrupt database with an empty one and reports no error.
    const hasPhotoDirectory = await fileSystem.hasPath(
      `${fileSystem.documentsDirectory}/${PHOTO_DIRECTORIES.full}`,
    );
    return hasPhotoDirectory ? { ...profile, hasLostRecords: true } : profile;
  }

  private async removeStaleKeys(): Promise<void> {
    const { keyValueStorage } = this.services;
    const keys = await keyValueStorage.getAllKeys();
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      const staleKeys = chunk.filter(key => isStaleKey(key, this.generation));
      if (staleKeys.length > 0) {
        await keyValueStorage.removeMany(staleKeys);
      }
    }
  }

  /** A changed profile is stored with the last chunk, so it marks the transaction as complete. */
  private async storeChanges(
    generation: number,
    transaction: JournalTransaction,
    onChunkStored: (journal: Journal, fraction: number) => void,
  ): Promise<void> {
    const { keyValueStorage } = this.services;
    const hasProfileChange = transaction.profile !== transaction.journal.profile;
    const chunks = splitIntoChunks(transaction.completeChanges(), MAX_CHANGES_PER_CHUNK);
    if (chunks.length === 0 && hasProfileChange) {
      chunks.push([]);
    }
    let { journal } = transaction;
    for (const [chunkIndex, chunk] of chunks.entries()) {
      const entries: Record<string, string> = {};
      for (const { kind, record, isRemoved } of chunk) {
        const key = getRecordKey(generation, kind, record.id);
        entries[key] = isRemoved ? REMOVED_VALUE : JSON.stringify(record);
      }
      if (hasProfileChange && chunkIndex === chunks.length - 1) {
        entries[getProfileKey(generation)] = JSON.stringify(transaction.profile);
        journal = { ...journal, profile: transaction.profile };
      }
      await keyValueStorage.setMany(entries);
      journal = applyChanges(journal, chunk);
      onChunkStored(journal, (chunkIndex + 1) / chunks.length);

      const removedKeys = Object.keys(entries).filter(key => entries[key] === REMOVED_VALUE);
      if (removedKeys.length > 0) {
        // The change is already stored, and a key left with REMOVED_VALUE is skipped on load.
        await keyValueStorage.removeMany(removedKeys).catch(console.warn);
      }
    }
  }

  private publishJournal(journal: Journal): void {
    this.journal = journal;
    this.listeners.forEach(listener => listener(journal));
  }
}
