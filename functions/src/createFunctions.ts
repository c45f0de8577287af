import { onDocumentCreated } from 'firebase-functions/firestore';
import {
  onCall,
  onRequest,
  type CallableOptions,
  type HttpsFunction,
} from 'firebase-functions/https';

import type { CallableName, CallableRequest, CallableResponse } from '@/domain/cloud/callables';
import type { PhotoDocument } from '@/domain/cloud/documents';

import { createSignInToken } from './accounts/createSignInToken';
import { deleteAccount } from './accounts/deleteAccount';
import type { CallerContext, Dependencies } from './dependencies';
import { serveMedia } from './media/serveMedia';
import { notifyParticipants } from './notifications/notifyParticipants';
import { deleteCollection } from './records/deleteCollection';
import { purgeRecords } from './records/purgeRecords';
import { updateRecords } from './records/updateRecords';
import { RefusalError } from './RefusalError';
import { parseRequest } from './requestSchemas';
import { acceptInvitation, getInvitation } from './sharing/acceptInvitation';
import { createInvitation } from './sharing/createInvitation';
import { removeParticipant, setParticipantRole } from './sharing/participants';
import { serveInvitationPage } from './sharing/serveInvitationPage';

type FunctionName = CallableName | 'notifyPhotoAdded' | 'media' | 'invite';

/** For the callables whose work grows with the size of a collection. */
const LONG_TIMEOUT_OPTIONS = { timeoutSeconds: 540 };

/** Returns the Cloud Functions by the names under which they are deployed. */
export function createFunctions(dependencies: Dependencies): Record<FunctionName, unknown> {
  function defineSignedInCallable<Name extends CallableName>(
    name: Name,
    handleRequest: (
      context: CallerContext,
      request: CallableRequest<Name>,
    ) => Promise<CallableResponse<Name>>,
    options: CallableOptions = {},
  ): HttpsFunction {
    return onCall(options, ({ auth, data }) => {
      if (!auth) {
        throw new RefusalError('signedOut', `${name} requires a signed-in caller.`);
      }
      return handleRequest({ ...dependencies, userId: auth.uid }, parseRequest(name, data));
    });
  }

  return {
    createSignInToken: onCall(({ data }) =>
      createSignInToken(dependencies, parseRequest('createSignInToken', data)),
    ),
    updateRecords: defineSignedInCallable('updateRecords', updateRecords),
    purgeRecords: defineSignedInCallable('purgeRecords', purgeRecords, LONG_TIMEOUT_OPTIONS),
    deleteCollection: defineSignedInCallable(
      'deleteCollection',
      deleteCollection,
      LONG_TIMEOUT_OPTIONS,
    ),
    deleteAccount: defineSignedInCallable('deleteAccount', deleteAccount, {
      ...LONG_TIMEOUT_OPTIONS,
      secrets: dependencies.tokenRevokerSecrets,
    }),
    createInvitation: defineSignedInCallable('createInvitation', createInvitation),
    getInvitation: defineSignedInCallable('getInvitation', getInvitation),
    acceptInvitation: defineSignedInCallable('acceptInvitation', acceptInvitation),
    setParticipantRole: defineSignedInCallable('setParticipantRole', setParticipantRole),
    removeParticipant: defineSignedInCallable('removeParticipant', removeParticipant),
    // A restore over a deleted photo or its tombstone is an update, so it does not fire this.
    notifyPhotoAdded: onDocumentCreated(
      { document: 'collections/{collectionId}/photos/{photoId}', retry: true },
      async ({ data, params }) => {
        const photo = data?.data() as PhotoDocument | undefined;
        if (photo) {
          await notifyParticipants(dependencies, params.collectionId, photo);
        }
      },
    ),
    // Each request holds up to three copies of an image in memory.
    media: onRequest({ memory: '1GiB', concurrency: 20 }, (request, response) =>
      serveMedia(dependencies, request, response),
    ),
    invite: onRequest(serveInvitationPage),
  };
}
