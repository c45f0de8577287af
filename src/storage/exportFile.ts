import type { Dialogs } from '@/platform/Dialogs';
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

/** Android can report a completed share as cancelled, so the user says whether it was sent. */
async function confirmFileWasSent(dialogs: Dialogs): Promise<boolean> {
  const choice = await dialogs.showDialog({
    title: 'Did you send the file?',
    actions: [{ value: 'sent', label: 'I sent it' }],
    cancelLabel: 'Not yet',
  });
  return choice === 'sent';
}

/**
 * Writes a temporary file and hands it to the user. `isExported` is false if they cancel. A file that
 * reached the share sheet stays until the next launch, since the receiving app can read it later.
 */
export async function exportFile<Result>(
  services: Pick<PlatformServices, 'dialogs' | 'documentPicker' | 'fileSystem' | 'shareSheet'>,
  { destination, fileName, mimeType, writeFile }: ExportRequest<Result>,
): Promise<{ isExported: boolean; result: Result }> {
  const { dialogs, documentPicker, fileSystem, shareSheet } = services;
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/${fileName}`;
  let isInUse = false;
  try {
    const result = await writeFile(path, directory);
    if (destination === 'save') {
      return { isExported: await documentPicker.saveDocument(path, mimeType), result };
    }
    const isShared = await shareSheet.shareFile(path, mimeType);
    isInUse = true;
    return { isExported: isShared || (await confirmFileWasSent(dialogs)), result };
  } finally {
    if (!isInUse) {
      await fileSystem.removePath(directory).catch(console.warn);
    }
  }
}
