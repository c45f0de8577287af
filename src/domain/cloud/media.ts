import type { PhotoVariant } from '../photos';

export const MAX_MEDIA_MEGABYTE_COUNT = 8;
export const MAX_MEDIA_BYTE_COUNT = MAX_MEDIA_MEGABYTE_COUNT * 1024 * 1024;
export const MEDIA_CONTENT_TYPE = 'image/jpeg';

export const THUMBNAIL_SUFFIX = '-thumbnail';

/** The HTTP status codes of the media function. */
export const MEDIA_STATUS = {
  /** Also the answer to a PUT of an image that exists, which is left as it is. */
  ok: 200,
  invalidRequest: 400,
  signedOut: 401,
  notAllowed: 403,
  notFound: 404,
  methodNotAllowed: 405,
  /** A DELETE of an image whose photo record has not been purged. */
  inUse: 409,
  tooLarge: 413,
} as const;

export function getMediaId(photoId: string, variant: PhotoVariant): string {
  return variant === 'thumbnail' ? photoId + THUMBNAIL_SUFFIX : photoId;
}

export function getPhotoId(mediaId: string): string {
  return mediaId.endsWith(THUMBNAIL_SUFFIX) ? mediaId.slice(0, -THUMBNAIL_SUFFIX.length) : mediaId;
}

/** Returns the URL for GET, PUT and DELETE. */
export function getMediaUrl(functionsUrl: string, collectionId: string, mediaId: string): string {
  return `${functionsUrl}/media/${collectionId}/${mediaId}`;
}

export function getMediaHeaders(idToken: string): Record<string, string> {
  return { Authorization: `Bearer ${idToken}`, 'Content-Type': MEDIA_CONTENT_TYPE };
}
