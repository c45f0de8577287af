import type { PlatformServices } from '@/platform/PlatformServices';

import { DraftRepository } from './DraftRepository';
import { JournalRepository } from './JournalRepository';
import { PhotoFileStore } from './PhotoFileStore';
import { PhotoLoader } from './PhotoLoader';

/** Everything that the device stores. */
export interface JournalStorage {
  repository: JournalRepository;
  drafts: DraftRepository;
  photoFiles: PhotoFileStore;
  photoLoader: PhotoLoader;
}

export function createJournalStorage(
  services: Pick<
    PlatformServices,
    'clock' | 'device' | 'fileSystem' | 'imageEncoder' | 'keyValueStorage'
  >,
): JournalStorage {
  const photoFiles = new PhotoFileStore(services);
  return {
    repository: new JournalRepository(services),
    drafts: new DraftRepository(services.keyValueStorage),
    photoFiles,
    photoLoader: new PhotoLoader(photoFiles),
  };
}
