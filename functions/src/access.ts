import type { Firestore } from 'firebase-admin/firestore';

import type { CollectionDocument } from '@/domain/cloud/documents';
import { getCollectionPath, getCollectionSubpath } from '@/domain/cloud/paths';
import type { Role } from '@/domain/records';

import type { CallerContext } from './dependencies';
import { findDocument } from './documents';
import { RefusalError } from './RefusalError';

/** A transaction, or Firestore itself for a read outside one. */
type DocumentReader = Pick<Firestore, 'getAll'>;

export interface Access {
  collection: CollectionDocument;
  userId: string;
  role: Role;
}

export const WRITER_ROLES: Role[] = ['owner', 'editor'];

/** Returns null if the collection does not exist or the caller has no role in it. */
export async function findAccess(
  { firestore, userId }: CallerContext,
  reader: DocumentReader,
  collectionId: string,
): Promise<Access | null> {
  const [collectionSnapshot, participantSnapshot] = await reader.getAll(
    firestore.doc(getCollectionPath(collectionId)),
    firestore.collection(getCollectionSubpath(collectionId, 'participant')).doc(userId),
  );
  const collection = findDocument<'collection'>(collectionSnapshot);
  const participant = findDocument<'participant'>(participantSnapshot);
  if (collection?.ownerUserId === userId) {
    return { collection, userId, role: 'owner' };
  }
  return participant && collection?.participantUserIds.includes(userId)
    ? { collection, userId, role: participant.role }
    : null;
}

/** Throws unless the caller has one of `allowedRoles` in the collection. */
export async function requireAccess(
  context: CallerContext,
  reader: DocumentReader,
  collectionId: string,
  allowedRoles: Role[],
): Promise<Access> {
  const access = await findAccess(context, reader, collectionId);
  if (!access || !allowedRoles.includes(access.role)) {
    throw new RefusalError(
      'notAllowed',
      `The caller must have role ${allowedRoles.join(' or ')} in collection ${collectionId}.`,
    );
  }
  return access;
}

/** The owner may delete, restore and purge any game or photo; an editor, only their own. */
export function canChangeDeletion(access: Access, document: { createdBy: string | null }): boolean {
  return access.role === 'owner' || document.createdBy === access.userId;
}
