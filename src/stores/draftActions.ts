import type { DraftPhoto, GameDraft } from '@/domain/gameForm';
import { getStoredPhotos } from '@/domain/photos';
import type { PickedImage } from '@/platform/PhotoPicker';
import { importImages, type ImportOptions } from '@/storage/importImages';

import type { StoreContext } from './StoreContext';

export interface DraftActions {
  readDraft: () => Promise<GameDraft | null>;
  writeDraft: (draft: GameDraft) => Promise<void>;
  removeDraft: () => Promise<void>;
  importImages: (images: readonly PickedImage[], options: ImportOptions) => Promise<void>;
  getThumbnailUri: (photo: DraftPhoto) => string;
  /** Removes the files of those `photos` that have no record in the game. */
  removeUnsavedFiles: (gameId: string, photos: readonly DraftPhoto[]) => Promise<void>;
}

export function createDraftActions({ storage }: StoreContext): DraftActions {
  const { drafts, photoFiles, repository } = storage;
  return {
    readDraft: () => drafts.readDraft(),
    writeDraft: draft => drafts.writeDraft(draft),
    removeDraft: () => drafts.removeDraft(),
    importImages: (images, options) => importImages(photoFiles, images, options),
    getThumbnailUri: photo => photoFiles.getUri(photo, 'thumbnail'),
    removeUnsavedFiles(gameId, photos) {
      const savedPhotos = getStoredPhotos(repository.getJournal(), gameId);
      const savedIds = new Set(savedPhotos.map(photo => photo.id));
      return photoFiles.removeFiles(photos.filter(photo => !savedIds.has(photo.id)));
    },
  };
}
