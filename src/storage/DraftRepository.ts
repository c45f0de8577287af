import type { DraftPhoto, GameDraft } from '@/domain/gameForm';
import type { KeyValueStorage } from '@/platform/KeyValueStorage';

import { SerialQueue } from './SerialQueue';
import { DRAFTS_KEY } from './storageKeys';

/**
 * Stores the unsaved values of each open Game Editor, so that they outlive the process. A
 * notification can open a game, and so a second editor, above the first.
 */
export class DraftRepository {
  private readonly storage: KeyValueStorage;
  private readonly queue = new SerialQueue();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** The most recently written draft is last. */
  readDrafts(): Promise<GameDraft[]> {
    return this.queue.runTask(() => this.parseStoredDrafts());
  }

  async readDraftPhotos(): Promise<DraftPhoto[]> {
    return (await this.readDrafts()).flatMap(draft => draft.values.photos);
  }

  writeDraft(draft: GameDraft): Promise<void> {
    return this.updateDrafts(drafts => [...drafts.filter(({ id }) => id !== draft.id), draft]);
  }

  removeDraft(draftId: string): Promise<void> {
    return this.updateDrafts(drafts => drafts.filter(({ id }) => id !== draftId));
  }

  removeAllDrafts(): Promise<void> {
    return this.updateDrafts(() => []);
  }

  private async parseStoredDrafts(): Promise<GameDraft[]> {
    const { [DRAFTS_KEY]: json } = await this.storage.getMany([DRAFTS_KEY]);
    return json ? JSON.parse(json) : [];
  }

  private updateDrafts(getNextDrafts: (drafts: GameDraft[]) => GameDraft[]): Promise<void> {
    return this.queue.runTask(async () => {
      const drafts = getNextDrafts(await this.parseStoredDrafts());
      await this.storage.setMany({ [DRAFTS_KEY]: JSON.stringify(drafts) });
    });
  }
}
