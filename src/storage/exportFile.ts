import type { PlatformServices } from '@/platform/PlatformServices';

import { createTemporaryDirectory } from './temporaryFiles';

/** `save` opens the system's file picker; `send` opens the share sheet. */
export type ExportDestination = 'save' | 'send';

interface ExportRequest<Result> {
  destination: ExportDestination;
  fileName: string;
  mimeType: string;
  /** Writes the file at `path`. Intermediate files belong in `temporaryDirectory`. */
  writeFile: (path: string, temporaryDirectory: string) => Promise<Result>;
}

/**
 * Writes a temporary file and hands it to the user. `isExported` is false if they cancel. A file that
 * reached the share sheet stays until the next launch, since the receiving app can read it later.
 */
export async function exportFile<Result>(
  services: Pick<PlatformServices, 'documentPicker' | 'fileSystem' | 'shareSheet'>,
  { destination, fileName, mimeType, writeFile }: ExportRequest<Result>,
): Promise<{ isExported: boolean; result: Result }> {
  const { documentPicker, fileSystem, shareSheet } = services;
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/${fileName}`;
  let isInUse = false;
  try {
    const result = await writeFile(path, directory);
    if (destination === 'save') {
      return { isExported: await documentPicker.saveDocument(path, mimeType), result };
    }
    const isExported = await shareSheet.shareFile(path, mimeType);
    isInUse = true;
    return { isExported, result };
  } finally {
    if (!isInUse) {
      await fileSystem.removePath(directory).catch(console.warn);
    }
  }
}
