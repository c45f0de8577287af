import type { GameDraft } from '@/domain/gameForm';
import type { KeyValueStorage } from '@/platform/KeyValueStorage';

import { SerialQueue } from './SerialQueue';
import { DRAFT_KEY } from './storageKeys';

/** Stores the Game Editor's unsaved values, so that they outlive the process. */
export class DraftRepository {
  private readonly storage: KeyValueStorage;
  private readonly queue = new SerialQueue();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async readDraft(): Promise<GameDraft | null> {
    const { [DRAFT_KEY]: json } = await this.queue.runTask(() => this.storage.getMany([DRAFT_KEY]));
    return json ? JSON.parse(json) : null;
  }

  writeDraft(draft: GameDraft): Promise<void> {
    const json = JSON.stringify(draft);
    return this.queue.runTask(() => this.storage.setMany({ [DRAFT_KEY]: json }));
  }

  removeDraft(): Promise<void> {
    return this.queue.runTask(() => this.storage.removeMany([DRAFT_KEY]));
  }
}
