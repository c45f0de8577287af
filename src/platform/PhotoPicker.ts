export type PhotoSource = 'library' | 'camera';

export interface PickedImage {
  /** A temporary file in any image format. */
  uri: string;
  /** ISO 8601 date-time, or null if the platform does not report it. */
  takenAt: string | null;
}

export type PhotoPickResult =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Requests the permission that `source` needs, then opens it. */
  pickPhotos(source: PhotoSource, options: { allowMultiple: boolean }): Promise<PhotoPickResult>;
}
