import { hash } from 'node:crypto';

import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { BlobKey, BlobStore } from '../dependencies';
import { settleCreation } from '../documents';

/** Below Firestore's limit of 1 MiB for a document. */
const CHUNK_BYTE_COUNT = 1_000_000;

function getChunkReference(blob: DocumentReference, chunkId: string): DocumentReference {
  return blob.collection('chunks').doc(chunkId);
}

/** Returns an empty array if the blob does not exist. */
async function readChunkReferences(blob: DocumentReference): Promise<DocumentReference[]> {
  const chunkIds: string[] = (await blob.get()).get('chunkIds') ?? [];
  return chunkIds.map(chunkId => getChunkReference(blob, chunkId));
}

/**
 * Stores a blob as chunks and a document that lists them, which is written last. Chunk ids derive
 * from the content, so the retry of an interrupted upload reuses them and another image cannot.
 */
export class FirestoreBlobStore implements BlobStore {
  constructor(private readonly firestore: Firestore) {}

  async createBlob(key: BlobKey, bytes: Buffer): Promise<void> {
    const blob = this.getBlobReference(key);
    if ((await blob.get()).exists) {
      return;
    }
    const contentHash = hash('sha256', bytes);
    const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
    const chunkIds = Array.from(
      { length: chunkCount },
      (_item, index) => `${contentHash}-${index}`,
    );
    await Promise.all(
      chunkIds.map((chunkId, index) =>
        getChunkReference(blob, chunkId).set({
          bytes: bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
        }),
      ),
    );
    await settleCreation(blob.create({ chunkIds }));
  }

  async readBlob(key: BlobKey): Promise<Buffer | null> {
    const references = await readChunkReferences(this.getBlobReference(key));
    const chunks = await Promise.all(references.map(reference => reference.get()));
    return chunks.length > 0 && chunks.every(chunk => chunk.exists)
      ? Buffer.concat(chunks.map(chunk => chunk.get('bytes')))
      : null;
  }

  async removeBlob(key: BlobKey): Promise<void> {
    const blob = this.getBlobReference(key);
    const batch = this.firestore.batch().delete(blob);
    for (const reference of await readChunkReferences(blob)) {
      batch.delete(reference);
    }
    await batch.commit();
  }

  removeCollectionBlobs(collectionId: string): Promise<void> {
    return this.firestore.recursiveDelete(this.getBlobsReference(collectionId));
  }

  private getBlobsReference(collectionId: string): CollectionReference {
    return this.firestore.collection(`media/${collectionId}/blobs`);
  }

  private getBlobReference({ collectionId, mediaId }: BlobKey): DocumentReference {
    return this.getBlobsReference(collectionId).doc(mediaId);
  }
}
