import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { GameFormValues } from '@/domain/gameForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { PhotoSource } from '@/platform/PhotoPicker';

import type { StoredDraft } from './useStoredDraft';

interface PhotoRequest {
  source: PhotoSource;
  isTicket: boolean;
}

export interface PhotoImport {
  /** True from the opening of the picker until its last image is stored. */
  isImporting: boolean;
  progress: { imageIndex: number; imageCount: number } | null;
  /** The last request, if its permission was denied. */
  deniedRequest: PhotoRequest | null;
  addPhotos: (request: PhotoRequest) => void;
  /** Keeps the photos that are already in the form. */
  stopImport: () => void;
  /** Resolves when the running import has ended, whether or not it succeeded. */
  waitForImport: () => Promise<unknown>;
}

export function usePhotoImport(
  { getValues, setValue }: UseFormReturn<GameFormValues>,
  { runWithStoredDraft }: StoredDraft,
): PhotoImport {
  const { photoPicker } = useServices();
  const { draftActions } = useStores();
  const { isRunning, runAction } = useAsyncAction();
  const [progress, setProgress] = useState<PhotoImport['progress']>(null);
  const [deniedRequest, setDeniedRequest] = useState<PhotoRequest | null>(null);
  const lastImportRef = useRef<{ controller: AbortController; completion: Promise<void> }>(null);

  useEffect(() => () => lastImportRef.current?.controller.abort(), []);

  async function pickAndImportPhotos(request: PhotoRequest, signal: AbortSignal): Promise<void> {
    const { source, isTicket } = request;
    // Android can end the app while the camera or the library is in front.
    const result = await runWithStoredDraft(() =>
      photoPicker.pickPhotos(source, { allowMultiple: !isTicket }),
    );
    setDeniedRequest(result.status === 'denied' ? request : null);
    if (result.status === 'picked') {
      await draftActions.importImages(result.images, {
        signal,
        onImageStart: imageIndex => setProgress({ imageIndex, imageCount: result.images.length }),
        onPhotoImported: photo =>
          setValue('photos', [...getValues('photos'), { ...photo, isTicket }]),
      });
    }
  }

  function startImport(request: PhotoRequest): Promise<void> {
    const controller = new AbortController();
    const completion = pickAndImportPhotos(request, controller.signal);
    lastImportRef.current = { controller, completion };
    return completion.finally(() => setProgress(null));
  }

  return {
    isImporting: isRunning,
    progress,
    deniedRequest,
    addPhotos: request => runAction('Couldn’t add every photo', () => startImport(request)),
    stopImport: () => lastImportRef.current?.controller.abort(),
    waitForImport: () => Promise.allSettled([lastImportRef.current?.completion]),
  };
}
