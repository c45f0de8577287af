import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { BlobKey, BlobStore } from '../dependencies';
import { settleCreation } from '../documents';

/** Below Firestore's limit of 1 MiB for a document. */
const CHUNK_BYTE_COUNT = 1_000_000;

/** Stores a blob as numbered chunks. One commit, at most 10 MiB, writes or removes all of them. */
export class FirestoreBlobStore implements BlobStore {
  constructor(private readonly firestore: Firestore) {}

  async createBlob(key: BlobKey, bytes: Buffer): Promise<void> {
    const batch = this.firestore.batch();
    for (let index = 0; index * CHUNK_BYTE_COUNT < bytes.length; index++) {
      batch.create(this.getChunks(key).doc(String(index)), {
        bytes: bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
      });
    }
    await settleCreation(batch.commit());
  }

  async readBlob(key: BlobKey): Promise<Buffer | null> {
    const { docs } = await this.getChunks(key).get();
    const chunks = [...docs].sort((left, right) => Number(left.id) - Number(right.id));
    return chunks.length === 0 ? null : Buffer.concat(chunks.map(chunk => chunk.get('bytes')));
  }

  async removeBlob(key: BlobKey): Promise<void> {
    const chunks = await this.getChunks(key).select().get();
    const batch = this.firestore.batch();
    chunks.forEach(chunk => batch.delete(chunk.ref));
    await batch.commit();
  }

  removeCollectionBlobs(collectionId: string): Promise<void> {
    return this.firestore.recursiveDelete(this.getBlobs(collectionId));
  }

  private getBlobs(collectionId: string): CollectionReference {
    return this.firestore.collection(`media/${collectionId}/blobs`);
  }

  private getChunks({ collectionId, mediaId }: BlobKey): CollectionReference {
    return this.getBlobs(collectionId).doc(mediaId).collection('chunks');
  }
}
