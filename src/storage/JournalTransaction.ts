import { inheritGameDeletion } from '@/domain/deletion';
import { editRecord } from '@/domain/editRecord';
import type { Journal } from '@/domain/journal';
import { getStoredPhotos } from '@/domain/photos';
import type { Profile, SyncedKind, SyncedRecordByKind } from '@/domain/records';
import { getSyncQueueEntryId, type SyncQueueEntry } from '@/domain/syncRecords';

import {
  getRecordsById,
  type IndexedKind,
  type RecordChange,
  type StoredKind,
  type StoredRecordByKind,
} from './storedRecords';

export type QueueOptions = Partial<
  Pick<SyncQueueEntry, 'isLocalOnly' | 'restoredAt' | 'isPurgeRequested'>
>;

/** Collects the changes of one `JournalRepository.runTransaction` call, in the order in which they are made. */
export class JournalTransaction {
  /** The journal before this transaction. */
  readonly journal: Journal;
  /** When this transaction started, in milliseconds since the Unix epoch. */
  readonly time: number;
  profile: Profile;
  private readonly changes = new Map<string, RecordChange>();

  constructor(journal: Journal, time: number) {
    this.journal = journal;
    this.time = time;
    this.profile = journal.profile;
  }

  /** Returns the record as this transaction has left it. */
  findRecord<Kind extends IndexedKind>(
    kind: Kind,
    id: string,
  ): StoredRecordByKind[Kind] | undefined {
    const change = this.changes.get(`${kind}:${id}`) as RecordChange<Kind> | undefined;
    if (!change) {
      return getRecordsById(this.journal, kind).get(id);
    }
    return change.isRemoved ? undefined : change.record;
  }

  findQueueEntry(kind: SyncedKind, recordId: string): SyncQueueEntry | undefined {
    return this.findRecord('syncQueueEntry', getSyncQueueEntryId(kind, recordId));
  }

  /** Stores `record` without queuing an upload. */
  putRecord<Kind extends StoredKind>(kind: Kind, record: StoredRecordByKind[Kind]): void {
    this.changes.set(`${kind}:${record.id}`, { kind, record, isRemoved: false } as RecordChange);
  }

  /** Removes `record` and its sync queue entry from this device only. */
  removeRecord<Kind extends StoredKind>(kind: Kind, record: StoredRecordByKind[Kind]): void {
    this.changes.set(`${kind}:${record.id}`, { kind, record, isRemoved: true } as RecordChange);
    const entry = this.findQueueEntry(kind as SyncedKind, record.id);
    if (entry) {
      this.removeRecord('syncQueueEntry', entry);
    }
  }

  /** Queues an upload of `record`, if the journal is bound to an account. */
  enqueueRecord<Kind extends SyncedKind>(
    kind: Kind,
    record: StoredRecordByKind[Kind],
    options: QueueOptions = {},
  ): void {
    if (this.profile.accountUserId === null) {
      return;
    }
    const id = getSyncQueueEntryId(kind, record.id);
    const previousEntry = this.findRecord('syncQueueEntry', id);
    this.putRecord('syncQueueEntry', {
      id,
      kind,
      recordId: record.id,
      gameId: 'localUri' in record ? record.gameId : null,
      isLocalOnly: false,
      restoredAt: null,
      isPurgeRequested: false,
      ...previousEntry,
      ...options,
      version: (previousEntry?.version ?? 0) + 1,
      errorMessage: null,
    });
  }

  /** Stores `record` and queues its upload. The entry comes first, so no stored change lacks one. */
  saveRecord<Kind extends SyncedKind>(
    kind: Kind,
    record: StoredRecordByKind[Kind],
    options?: QueueOptions,
  ): void {
    this.enqueueRecord(kind, record, options);
    this.putRecord(kind, record);
  }

  /** Saves a record that was created on this device. */
  insertRecord<Kind extends SyncedKind>(kind: Kind, record: StoredRecordByKind[Kind]): void {
    this.saveRecord(kind, record, { isLocalOnly: true });
  }

  /** Stamps and saves the field groups in which `changes` differ from `record`, if there are any. */
  updateRecord<Kind extends SyncedKind>(
    kind: Kind,
    record: StoredRecordByKind[Kind],
    changes: Partial<SyncedRecordByKind[Kind]>,
    options?: QueueOptions,
  ): StoredRecordByKind[Kind] {
    const editedRecord = editRecord(kind, record, changes, this.time);
    if (editedRecord !== record) {
      this.saveRecord(kind, editedRecord, options);
    }
    return editedRecord;
  }

  updateProfile(changes: Partial<Profile>): void {
    this.profile = { ...this.profile, ...changes };
  }

  /** Applies each game's deletion state to its photos, then returns all changes. */
  completeChanges(): RecordChange[] {
    for (const change of [...this.changes.values()]) {
      if (change.kind === 'game' && !change.isRemoved) {
        getStoredPhotos(this.journal, change.record.id)
          .filter(photo => !this.changes.has(`photo:${photo.id}`))
          .forEach(photo => this.applyGameDeletion(photo));
      } else if (change.kind === 'photo' && !change.isRemoved) {
        this.applyGameDeletion(change.record);
      }
    }
    return [...this.changes.values()];
  }

  private applyGameDeletion(photo: StoredRecordByKind['photo']): void {
    const game = this.findRecord('game', photo.gameId);
    const updatedPhoto = game ? inheritGameDeletion(photo, game) : photo;
    if (updatedPhoto !== photo) {
      this.putRecord('photo', updatedPhoto);
    }
  }
}
