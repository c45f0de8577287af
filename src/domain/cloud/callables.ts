import type { IdentityCredential } from '../identity';
import type { IsoDateTime } from '../records';
import type { DocumentByKind, ServerDocument } from './documents';
import type { InvitationPreview, InvitedRole } from './invitations';
import type { CollectionRecordKind } from './paths';

export const MAX_RECORDS_PER_REQUEST = 100;

export type RecordUpdate = {
  [Kind in CollectionRecordKind]: {
    kind: Kind;
    document: DocumentByKind[Kind];
    restoredAt: number | null;
  };
}[CollectionRecordKind];

export interface RecordPurge {
  kind: CollectionRecordKind;
  id: string;
  expectedDeletedAt: IsoDateTime;
}

export interface RecordResult {
  /** Whether the caller may not make this change. The request's other records are unaffected. */
  isRefused: boolean;
  /** What the server holds after the call; null if it has no such document. */
  document: ServerDocument<CollectionRecordKind> | null;
}

interface ParticipantReference {
  collectionId: string;
  /** The participant's user id, or the id of an open invitation. */
  documentId: string;
}

interface Callables {
  createSignInToken: {
    request: IdentityCredential;
    response: { customToken: string; userId: string };
  };
  /** `results` is in the order of `records`. */
  updateRecords: {
    request: { collectionId: string; records: RecordUpdate[] };
    response: { results: RecordResult[] };
  };
  /** A result holds a tombstone, unless `expectedDeletedAt` was no longer current. */
  purgeRecords: {
    request: { collectionId: string; records: RecordPurge[] };
    response: { results: RecordResult[] };
  };
  /** Games that are not yet deleted become recoverable on the device `deviceId`. */
  deleteCollection: { request: { collectionId: string; deviceId: string }; response: null };
  /** An Apple account needs a new `credential` that has an `authorizationCode`. */
  deleteAccount: { request: { credential: IdentityCredential | null }; response: null };
  /** `displayLabel` is the name that participants see for the caller, who is the owner. */
  createInvitation: {
    request: { collectionId: string; role: InvitedRole; displayLabel: string };
    response: { invitationId: string; token: string; expiresAt: IsoDateTime };
  };
  getInvitation: { request: { token: string }; response: InvitationPreview };
  acceptInvitation: {
    request: { token: string; displayLabel: string };
    response: { collectionId: string };
  };
  setParticipantRole: { request: ParticipantReference & { role: InvitedRole }; response: null };
  /** Removes a participant, revokes an invitation or, given the caller's own id, leaves. */
  removeParticipant: { request: ParticipantReference; response: null };
}

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];

/** Why a callable refused a request. The client receives it as the error's `details.reason`. */
export type RefusalReason =
  | 'signedOut'
  | 'invalidRequest'
  | 'notAllowed'
  | 'identityRefused'
  | 'credentialRequired'
  | 'invitationMalformed'
  | 'invitationExpired'
  | 'invitationUsed'
  | 'invitationRevoked'
  | 'alreadyParticipant'
  | 'participantNotFound'
  | 'participantLimit';

/** Returns null for any error that is not a callable's refusal, such as a network failure. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  return (error as { details?: { reason?: RefusalReason } } | null)?.details?.reason ?? null;
}
