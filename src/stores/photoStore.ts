import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoVariant } from '@/domain/photos';
import type { Photo } from '@/domain/records';

import type { StoreContext } from './StoreContext';

/** A `missing` file exists nowhere; an `unreachable` one may be on the server. */
export type PhotoFile =
  { status: 'available'; uri: string } | { status: 'loading' | 'missing' | 'unreachable' };

export interface PhotoState {
  /** Incremented whenever earlier results of `loadFile` may have changed. */
  revision: number;
  /** Returns the result of an earlier successful `loadFile`, so a recycled list row does not flash. */
  getCachedFile: (photo: Photo, variant: PhotoVariant) => PhotoFile | undefined;
  loadFile: (photo: Photo, variant: PhotoVariant) => Promise<PhotoFile>;
}

export function createPhotoStore({ storage }: StoreContext): StoreApi<PhotoState> {
  const { photoFiles, photoLoader } = storage;
  const availableFiles = new Map<string, PhotoFile>();
  const store = createStore<PhotoState>(() => ({
    revision: 0,
    getCachedFile: (photo, variant) => availableFiles.get(photoFiles.getPath(photo, variant)),
    async loadFile(photo, variant) {
      try {
        if (!(await photoLoader.loadFile(photo, variant))) {
          return { status: 'missing' };
        }
      } catch {
        return { status: 'unreachable' };
      }
      const file: PhotoFile = { status: 'available', uri: photoFiles.getUri(photo, variant) };
      availableFiles.set(photoFiles.getPath(photo, variant), file);
      return file;
    },
  }));
  photoLoader.subscribe(() => {
    availableFiles.clear();
    store.setState(state => ({ revision: state.revision + 1 }));
  });
  return store;
}
