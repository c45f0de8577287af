import type { ServerResponse } from 'node:http';

import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';

import { isTombstone } from '@/domain/cloud/documents';
import {
  getPhotoId,
  MAX_MEDIA_BYTE_COUNT,
  MAX_MEDIA_MEGABYTE_COUNT,
  MEDIA_CONTENT_TYPE,
  MEDIA_STATUS,
} from '@/domain/cloud/media';
import { idSchema } from '@/domain/fieldSchemas';

import { canChangeDeletion, findAccess, WRITER_ROLES, type Access } from '../access';
import type { BlobKey, BlobStore, Dependencies } from '../dependencies';
import { readRecordDocument } from '../documents';

interface MediaResponse {
  status: number;
  /** An image, or the cause of an error. */
  body?: Buffer | string;
}

async function verifyCaller(auth: Auth, request: Request): Promise<string | null> {
  const idToken = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  const decodedToken = await auth.verifyIdToken(idToken).catch(() => null);
  return decodedToken?.uid ?? null;
}

function parseBlobKey(path: string): BlobKey | null {
  const ids = path.split('/').slice(1);
  const isValid = ids.length === 2 && ids.every(id => !idSchema.validate(id).error);
  return isValid ? { collectionId: ids[0], mediaId: ids[1] } : null;
}

async function readImage(blobStore: BlobStore, key: BlobKey): Promise<MediaResponse> {
  const bytes = await blobStore.readBlob(key);
  return bytes
    ? { status: MEDIA_STATUS.ok, body: bytes }
    : { status: MEDIA_STATUS.notFound, body: `No image has id ${key.mediaId}.` };
}

/**
 * An editor supplies another user's image only for their own game, whose restore uploads all its
 * images. Otherwise they could put any picture under the name of a user whose image is missing.
 */
async function canStoreImage(firestore: Firestore, access: Access, key: BlobKey): Promise<boolean> {
  const { collectionId, mediaId } = key;
  const photo = await readRecordDocument(firestore, collectionId, 'photo', getPhotoId(mediaId));
  if (!photo || canChangeDeletion(access, photo)) {
    return true;
  }
  if (isTombstone(photo)) {
    return false;
  }
  const game = await readRecordDocument(firestore, collectionId, 'game', photo.gameId);
  return game?.createdBy === access.userId;
}

async function storeImage(
  { firestore, blobStore }: Dependencies,
  access: Access,
  key: BlobKey,
  bytes: Buffer | undefined,
): Promise<MediaResponse> {
  if (access.collection.deletedAt !== null) {
    return { status: MEDIA_STATUS.notAllowed, body: `Collection ${key.collectionId} is deleted.` };
  }
  if (!bytes?.length) {
    return {
      status: MEDIA_STATUS.invalidRequest,
      body: `The request needs a body with Content-Type ${MEDIA_CONTENT_TYPE}.`,
    };
  }
  if (bytes.length > MAX_MEDIA_BYTE_COUNT) {
    return {
      status: MEDIA_STATUS.tooLarge,
      body: `The image has ${bytes.length} bytes; the limit is ${MAX_MEDIA_MEGABYTE_COUNT} MB.`,
    };
  }
  if (!(await canStoreImage(firestore, access, key))) {
    return { status: MEDIA_STATUS.notAllowed, body: `Image ${key.mediaId} is another user's.` };
  }
  await blobStore.createBlob(key, bytes);
  return { status: MEDIA_STATUS.ok };
}

/** An image that a photo record names cannot be removed, or a second PUT could replace it. */
async function removeImage(
  { firestore, blobStore }: Dependencies,
  access: Access,
  key: BlobKey,
): Promise<MediaResponse> {
  const { collectionId, mediaId } = key;
  const photo = await readRecordDocument(firestore, collectionId, 'photo', getPhotoId(mediaId));
  if (photo && !canChangeDeletion(access, photo)) {
    return { status: MEDIA_STATUS.notAllowed, body: `Another user added photo ${photo.id}.` };
  }
  if (photo && !isTombstone(photo)) {
    return { status: MEDIA_STATUS.inUse, body: `Photo ${photo.id} has not been purged.` };
  }
  await blobStore.removeBlob(key);
  return { status: MEDIA_STATUS.ok };
}

async function handleRequest(dependencies: Dependencies, request: Request): Promise<MediaResponse> {
  const { auth, firestore, blobStore } = dependencies;
  const userId = await verifyCaller(auth, request);
  if (userId === null) {
    return { status: MEDIA_STATUS.signedOut, body: 'Authorization must hold a valid ID token.' };
  }
  const key = parseBlobKey(request.path);
  if (!key) {
    return {
      status: MEDIA_STATUS.invalidRequest,
      body: 'The path must be /{collectionId}/{mediaId}.',
    };
  }
  const access = await findAccess({ ...dependencies, userId }, firestore, key.collectionId);
  if (!access || (request.method !== 'GET' && !WRITER_ROLES.includes(access.role))) {
    return {
      status: MEDIA_STATUS.notAllowed,
      body: `The caller may not ${request.method} images of collection ${key.collectionId}.`,
    };
  }
  switch (request.method) {
    case 'GET':
      return readImage(blobStore, key);
    case 'PUT':
      return storeImage(dependencies, access, key, request.rawBody);
    case 'DELETE':
      return removeImage(dependencies, access, key);
    default:
      return { status: MEDIA_STATUS.methodNotAllowed, body: 'Use GET, PUT or DELETE.' };
  }
}

export async function serveMedia(
  dependencies: Dependencies,
  request: Request,
  response: ServerResponse,
): Promise<void> {
  const { status, body = '' } = await handleRequest(dependencies, request);
  response.writeHead(status, {
    'Content-Type': typeof body === 'string' ? 'text/plain; charset=utf-8' : MEDIA_CONTENT_TYPE,
    'Content-Length': Buffer.byteLength(body),
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  response.end(body);
}
