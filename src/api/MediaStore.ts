/**
 * The images of one collection; see `getMediaId`. A method rejects with a `RefusedError` if the
 * user's role does not allow it, and with a `ConnectionError` if it can succeed later.
 */
export interface MediaStore {
  /** Stores the file at `filePath`. An image that exists is left as it is. */
  put(mediaId: string, filePath: string): Promise<void>;
  getUrl(mediaId: string): string;
  /** Writes the image to `filePath`. Resolves to false if there is no such image. */
  download(mediaId: string, filePath: string): Promise<boolean>;
  /** Removes an image that no photo record names. */
  remove(mediaId: string): Promise<void>;
}
