import type { DraftPhoto } from '@/domain/gameForm';
import { createRandomId } from '@/domain/ids';
import { getLocalUri } from '@/domain/photos';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { PhotoFileStore } from '@/storage/PhotoFileStore';
import { createTemporaryDirectory } from '@/storage/temporaryFiles';

import { TICKET_PICTURE_PATH } from './scenes';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads and encodes each picture once; further photos of it are file copies. */
export class SamplePhotoImporter {
  private readonly originals = new Map<string, Promise<DraftPhoto>>();

  constructor(
    private readonly services: Pick<PlatformServices, 'fileSystem' | 'fileTransfer'>,
    private readonly photoFiles: PhotoFileStore,
    private readonly metroOrigin: string,
  ) {}

  async importPicture(picturePath: string): Promise<DraftPhoto> {
    const original = this.originals.get(picturePath);
    if (original) {
      return this.copyPhoto(await original);
    }
    const photo = this.downloadPicture(picturePath);
    this.originals.set(picturePath, photo);
    return photo;
  }

  private async copyPhoto(original: DraftPhoto): Promise<DraftPhoto> {
    const id = createRandomId();
    const copy = { ...original, id, localUri: getLocalUri(id) };
    await this.photoFiles.copyFiles(original, copy);
    return copy;
  }

  private async downloadPicture(picturePath: string): Promise<DraftPhoto> {
    const { fileSystem, fileTransfer } = this.services;
    const url = `${this.metroOrigin}/${picturePath}`;
    const path = `${await createTemporaryDirectory(fileSystem)}/picture.jpg`;
    const status = await fileTransfer.downloadFile({
      url,
      path,
      headers: {},
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    if (status !== 200) {
      throw new Error(`GET ${url} returned status ${status}; start Metro with npm run dev`);
    }
    const photo = await this.photoFiles.importImage({
      uri: fileSystem.getFileUri(path),
      takenAt: null,
    });
    return { ...photo, isTicket: picturePath === TICKET_PICTURE_PATH };
  }
}
