import { DISK_FULL_MESSAGE, UserFacingError } from '@/domain/errors';
import type { DraftPhoto } from '@/domain/gameForm';
import { createRandomId } from '@/domain/ids';
import { getLocalUri, PHOTO_DIRECTORIES, type PhotoVariant } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import type { PickedImage } from '@/platform/PhotoPicker';
import type { PlatformServices } from '@/platform/PlatformServices';

type FileServices = Pick<PlatformServices, 'fileSystem' | 'imageEncoder'>;
type PhotoLocation = Pick<Photo, 'localUri'>;

export const PHOTO_VARIANTS: PhotoVariant[] = ['full', 'thumbnail'];
const MAX_LONG_EDGE: Record<PhotoVariant, number> = { full: 2048, thumbnail: 480 };
/** Room for one image, its temporary copies, and the records that name it. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

function getRelativePath(photo: PhotoLocation, variant: PhotoVariant): string {
  return photo.localUri.replace(PHOTO_DIRECTORIES.full, PHOTO_DIRECTORIES[variant]);
}

/** Owns the image and thumbnail files. A file appears under its final name only when complete. */
export class PhotoFileStore {
  private readonly services: FileServices;
  /** Files written since launch, whose records may not be stored yet. */
  private readonly writtenPaths = new Set<string>();

  constructor(services: FileServices) {
    this.services = services;
  }

  getPath(photo: PhotoLocation, variant: PhotoVariant): string {
    return `${this.services.fileSystem.documentsDirectory}/${getRelativePath(photo, variant)}`;
  }

  getUri(photo: PhotoLocation, variant: PhotoVariant): string {
    return this.services.fileSystem.getFileUri(this.getPath(photo, variant));
  }

  hasFile(photo: PhotoLocation, variant: PhotoVariant): Promise<boolean> {
    return this.services.fileSystem.hasPath(this.getPath(photo, variant));
  }

  /** Re-encodes `image` and stores it with its thumbnail under a new photo id. */
  async importImage(image: PickedImage): Promise<DraftPhoto> {
    const { fileSystem, imageEncoder } = this.services;
    if ((await fileSystem.getFreeSpace()) < MIN_FREE_BYTES) {
      throw new UserFacingError(DISK_FULL_MESSAGE);
    }
    const id = createRandomId();
    const { path, width, height } = await imageEncoder.encodeJpeg(image.uri, MAX_LONG_EDGE.full);
    const photo = {
      id,
      localUri: getLocalUri(id),
      width,
      height,
      takenAt: image.takenAt,
      isTicket: false,
    };
    await this.storeFile(path, photo, 'full');
    await this.createThumbnail(photo);
    return photo;
  }

  async createThumbnail(photo: PhotoLocation): Promise<void> {
    const sourceUri = this.getUri(photo, 'full');
    const { path } = await this.services.imageEncoder.encodeJpeg(
      sourceUri,
      MAX_LONG_EDGE.thumbnail,
    );
    await this.storeFile(path, photo, 'thumbnail');
  }

  /** Moves the complete file at `temporaryPath` into the store. */
  async storeFile(
    temporaryPath: string,
    photo: PhotoLocation,
    variant: PhotoVariant,
  ): Promise<void> {
    const { fileSystem } = this.services;
    const path = this.getPath(photo, variant);
    this.writtenPaths.add(path);
    await fileSystem.createDirectory(this.getDirectory(variant));
    await fileSystem.moveFile(temporaryPath, path);
  }

  /** Copies whichever files of `sourcePhoto` exist. */
  async copyFiles(sourcePhoto: PhotoLocation, targetPhoto: PhotoLocation): Promise<void> {
    const { fileSystem } = this.services;
    for (const variant of PHOTO_VARIANTS) {
      if (await this.hasFile(sourcePhoto, variant)) {
        const temporaryPath = `${fileSystem.cacheDirectory}/${createRandomId()}.jpg`;
        await fileSystem.copyFile(this.getPath(sourcePhoto, variant), temporaryPath);
        await this.storeFile(temporaryPath, targetPhoto, variant);
      }
    }
  }

  async removeFiles(photos: readonly PhotoLocation[]): Promise<void> {
    for (const photo of photos) {
      await Promise.all(
        PHOTO_VARIANTS.map(variant =>
          this.services.fileSystem.removePath(this.getPath(photo, variant)),
        ),
      );
    }
  }

  /** Removes the files from earlier launches that belong to none of `referencedPhotos`. */
  async removeUnreferencedFiles(referencedPhotos: readonly PhotoLocation[]): Promise<void> {
    const { fileSystem } = this.services;
    const referencedUris = new Set(referencedPhotos.map(photo => photo.localUri));
    for (const variant of PHOTO_VARIANTS) {
      const directory = this.getDirectory(variant);
      for (const fileName of await fileSystem.listDirectory(directory)) {
        const path = `${directory}/${fileName}`;
        if (
          !referencedUris.has(`${PHOTO_DIRECTORIES.full}/${fileName}`) &&
          !this.writtenPaths.has(path)
        ) {
          await fileSystem.removePath(path);
        }
      }
    }
  }

  private getDirectory(variant: PhotoVariant): string {
    return `${this.services.fileSystem.documentsDirectory}/${PHOTO_DIRECTORIES[variant]}`;
  }
}
