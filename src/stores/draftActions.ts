import type { DraftPhoto, GameDraft } from '@/domain/gameForm';
import { getStoredPhotos } from '@/domain/photos';
import type { PickedImage } from '@/platform/PhotoPicker';
import { importImages, type ImportOptions } from '@/storage/importImages';

import type { StoreContext } from './StoreContext';

export interface DraftActions {
  readDrafts: () => Promise<GameDraft[]>;
  writeDraft: (draft: GameDraft) => Promise<void>;
  removeDraft: (draftId: string) => Promise<void>;
  importImages: (images: readonly PickedImage[], options: ImportOptions) => Promise<void>;
  getThumbnailUri: (photo: DraftPhoto) => string;
  /** Removes the files of those `photos` that have no record in the game. */
  removeUnsavedFiles: (gameId: string, photos: readonly DraftPhoto[]) => Promise<void>;
}

export function createDraftActions({ storage }: StoreContext): DraftActions {
  const { drafts, photoFiles, repository } = storage;
  return {
    readDrafts: () => drafts.readDrafts(),
    writeDraft: draft => drafts.writeDraft(draft),
    removeDraft: draftId => drafts.removeDraft(draftId),
    importImages: (images, options) => importImages(photoFiles, images, options),
    getThumbnailUri: photo => photoFiles.getUri(photo, 'thumbnail'),
    removeUnsavedFiles(gameId, photos) {
      const savedPhotos = getStoredPhotos(repository.getJournal(), gameId);
      const savedIds = new Set(savedPhotos.map(photo => photo.id));
      return photoFiles.removeFiles(photos.filter(photo => !savedIds.has(photo.id)));
    },
  };
}
