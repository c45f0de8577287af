import { getRefusalReason, type RefusalReason } from '@/domain/cloud/callables';
import { INVITATION_VALIDITY_DAY_COUNT, MAX_PARTICIPANT_COUNT } from '@/domain/cloud/invitations';
import { UserFacingError } from '@/domain/errors';

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  signedOut: 'Your sign-in has run out. Sign out, then sign in again.',
  invalidRequest: 'The server didn’t accept this. Update Bleacherbook, then try again.',
  notAllowed: 'You don’t have permission to do that in this collection.',
  identityRefused: 'We couldn’t confirm that this is your account. Try again.',
  credentialRequired: 'Confirm your account to continue.',
  invitationMalformed: 'This isn’t a complete invitation link. Ask for it to be sent again.',
  invitationExpired: `This invitation expired after ${INVITATION_VALIDITY_DAY_COUNT} days. Ask for a new one.`,
  invitationUsed: 'This invitation has already been used. Ask for one of your own.',
  invitationRevoked: 'The collection’s owner withdrew this invitation.',
  alreadyParticipant: 'You’re already in this collection.',
  participantNotFound: 'That person is no longer in this collection.',
  participantLimit: `A collection holds up to ${MAX_PARTICIPANT_COUNT} people, open invitations included.`,
};

/** The server did not answer, or failed. The same request can succeed later. */
export class ConnectionError extends UserFacingError {
  override name = 'ConnectionError';

  constructor(cause?: unknown) {
    super('Bleacherbook couldn’t reach the server. Check your connection, then try again.', {
      cause,
    });
  }
}

/** The server refused the request, and would refuse it again. */
export class RefusedError extends UserFacingError {
  override name = 'RefusedError';
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, cause?: unknown) {
    super(REFUSAL_MESSAGES[reason], { cause });
    this.reason = reason;
  }
}

/** A document on the server fails validation, so this release must not overwrite it. */
export class InvalidDocumentError extends UserFacingError {
  override name = 'InvalidDocumentError';

  constructor() {
    super('This was changed by a newer version of Bleacherbook. Update the app, then try again.');
  }
}

export function isRefusal(error: unknown, reason: RefusalReason): boolean {
  return error instanceof RefusedError && error.reason === reason;
}

const REFUSAL_REASON_BY_CODE: Record<string, RefusalReason | undefined> = {
  'permission-denied': 'notAllowed',
  'invalid-argument': 'invalidRequest',
  'auth/invalid-custom-token': 'identityRefused',
  'auth/custom-token-mismatch': 'identityRefused',
  'auth/user-disabled': 'identityRefused',
};

/** Throws `error`, which a request rejected with, as an error that the user can read. */
export function throwCloudError(error: unknown): never {
  if (error instanceof UserFacingError) {
    throw error;
  }
  const { code = '' } = error as { code?: string };
  const reason = getRefusalReason(error) ?? REFUSAL_REASON_BY_CODE[code];
  throw reason ? new RefusedError(reason, error) : new ConnectionError(error);
}
