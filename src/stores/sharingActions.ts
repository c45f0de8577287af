import type { CloudServices } from '@/api/CloudServices';
import type { FunctionCaller } from '@/api/createFunctionCaller';
import type { CallableRequest } from '@/domain/cloud/callables';
import {
  createInvitationLink,
  type InvitationPreview,
  type InvitedRole,
} from '@/domain/cloud/invitations';
import { UserFacingError } from '@/domain/errors';
import { getRecord } from '@/domain/journal';
import type { Collection } from '@/domain/records';
import { findShareableCollection } from '@/domain/sharing/findShareableCollection';
import { SHARING_OFFLINE_MESSAGE } from '@/domain/sharing/sharingText';
import { getSyncQueueEntryId, isUnsent } from '@/domain/syncRecords';

import type { CloudStores } from './cloudStores';
import type { StoreContext } from './StoreContext';
import { waitForUploads } from './waitForUploads';

const SIGNED_OUT_MESSAGE = 'You’re signed out. Sign in from Settings, then try again.';

type ParticipantReference = CallableRequest<'removeParticipant'>;

interface CreatedInvitation {
  /** Can differ from the requested collection; see `findShareableCollection`. */
  collection: Collection;
  invitationId: string;
  link: string;
}

/** The server makes each change to a role. It reaches the journal through sync, a moment later. */
export interface SharingActions {
  /** Waits for the collection to upload first. */
  createInvitation: (request: CallableRequest<'createInvitation'>) => Promise<CreatedInvitation>;
  getInvitation: (token: string) => Promise<InvitationPreview>;
  /** Resolves to the id of the collection. */
  acceptInvitation: (request: CallableRequest<'acceptInvitation'>) => Promise<string>;
  setParticipantRole: (participant: ParticipantReference, role: InvitedRole) => Promise<unknown>;
  /** Also revokes an invitation. */
  removeParticipant: (participant: ParticipantReference) => Promise<unknown>;
  leaveCollection: (collectionId: string) => Promise<void>;
  /** Resolves to false, and changes nothing, if the permission is denied. Works offline. */
  setPhotoNotifications: (isOn: boolean) => Promise<boolean>;
}

export function createSharingActions(
  context: StoreContext,
  { syncStore }: CloudStores,
): SharingActions {
  const { repository } = context.storage;

  function requireAccount(): CloudServices & { userId: string } {
    const { cloud } = context.services;
    const userId = repository.getJournal().profile.signedInUserId;
    if (cloud === null || userId === null) {
      throw new UserFacingError(SIGNED_OUT_MESSAGE);
    }
    return { ...cloud, userId };
  }

  function requireOnline(): void {
    if (!syncStore.getState().isOnline) {
      throw new UserFacingError(SHARING_OFFLINE_MESSAGE);
    }
  }

  const callFunction: FunctionCaller = async (name, request) => {
    requireOnline();
    return requireAccount().getConnection().callFunction(name, request);
  };

  async function waitForCollectionUpload(collectionId: string): Promise<Collection> {
    const original = getRecord(repository.getJournal().collections, collectionId);
    const entryId = getSyncQueueEntryId('collection', collectionId);
    await waitForUploads(context, ({ id }) => id === entryId);
    const journal = repository.getJournal();
    const entry = journal.syncQueue.get(entryId);
    if (entry?.errorMessage && isUnsent(entry)) {
      throw new UserFacingError(`This collection couldn’t sync. ${entry.errorMessage}`);
    }
    // The server refuses a collection that was deleted meanwhile.
    return findShareableCollection(journal, original) ?? original;
  }

  return {
    async createInvitation(request) {
      const { functionsUrl } = requireAccount();
      requireOnline();
      const collection = await waitForCollectionUpload(request.collectionId);
      const { invitationId, token } = await callFunction('createInvitation', {
        ...request,
        collectionId: collection.id,
      });
      return { collection, invitationId, link: createInvitationLink(functionsUrl, token) };
    },
    getInvitation: token => callFunction('getInvitation', { token }),
    acceptInvitation: async request =>
      (await callFunction('acceptInvitation', request)).collectionId,
    setParticipantRole: (participant, role) =>
      callFunction('setParticipantRole', { ...participant, role }),
    removeParticipant: participant => callFunction('removeParticipant', participant),
    async leaveCollection(collectionId) {
      const { userId } = requireAccount();
      requireOnline();
      // When access ends, sync keeps the games and photos that the server lacks, but not an edit.
      await waitForUploads(
        context,
        ({ kind, recordId }) =>
          kind === 'game' &&
          repository.getJournal().games.get(recordId)?.collectionId === collectionId,
      );
      await callFunction('removeParticipant', { collectionId, documentId: userId });
    },
    async setPhotoNotifications(isOn) {
      const { push } = requireAccount().getConnection();
      if (isOn && !(await push.requestPermission())) {
        return false;
      }
      const pushToken = isOn ? await push.getToken() : null;
      await repository.runTransaction(transaction =>
        transaction.updateProfile({ notifyOnSharedPhotos: isOn, pushToken }),
      );
      return true;
    },
  };
}
