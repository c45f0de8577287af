export interface EncodedImage {
  /** Absolute path of a temporary file, which the caller moves or removes. */
  path: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without metadata, scaled down to at most `maxLongEdge` pixels. */
  encodeJpeg(sourceUri: string, maxLongEdge: number): Promise<EncodedImage>;
}
