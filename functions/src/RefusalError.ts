import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { RefusalReason } from '@/domain/cloud/callables';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  signedOut: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  notAllowed: 'permission-denied',
  identityRefused: 'unauthenticated',
  credentialRequired: 'failed-precondition',
  invitationMalformed: 'invalid-argument',
  invitationExpired: 'failed-precondition',
  invitationUsed: 'failed-precondition',
  invitationRevoked: 'failed-precondition',
  alreadyParticipant: 'already-exists',
  participantNotFound: 'not-found',
  participantLimit: 'resource-exhausted',
};

export class RefusalError extends HttpsError {
  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODES[reason], message, { reason });
  }
}
