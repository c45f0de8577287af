import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PhotoVariant } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { PhotoFile } from '@/stores/photoStore';

import { useStores } from './useStores';

/** Returns the state of one file of `photo`, downloading or creating the file if it is absent. */
export function usePhotoFile(photo: Photo, variant: PhotoVariant): PhotoFile {
  const { revision, getCachedFile, loadFile } = useStore(useStores().photoStore);
  const [result, setResult] = useState<{ key: string; file: PhotoFile } | null>(null);
  const key = `${photo.id} ${variant}`;
  const cachedFile = getCachedFile(photo, variant);

  useEffect(() => {
    let isCurrent = true;
    if (!cachedFile) {
      loadFile(photo, variant).then(file => isCurrent && setResult({ key, file }));
    }
    return () => {
      isCurrent = false;
    };
  }, [cachedFile, key, loadFile, photo, revision, variant]);

  return cachedFile ?? (result?.key === key ? result.file : { status: 'loading' });
}
