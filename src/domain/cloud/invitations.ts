import { MS_PER_DAY } from '../dates';
import type { IsoDateTime, Role } from '../records';

export const INVITATION_VALIDITY_DAY_COUNT = 7;
/** Counts the owner, the other active participants and the unexpired invitations. */
export const MAX_PARTICIPANT_COUNT = 50;
export const INVITATION_APP_LINK_PREFIX = 'bleacherbook://invite/';
/** 128 bits in hexadecimal, which no messaging app takes for punctuation or formatting. */
export const INVITATION_TOKEN_PATTERN = /^[0-9a-f]{32}$/;

const INVITATION_LINK_PATTERN =
  /(?:bleacherbook:\/\/invite\/|\/invite\/?(?:\?[^\s#]*)?#)([a-z\d]*)/i;

export type InvitedRole = Exclude<Role, 'owner'>;

/** What the invited person sees before they accept. */
export interface InvitationPreview {
  collectionName: string;
  ownerLabel: string;
  role: InvitedRole;
  expiresAt: IsoDateTime;
}

/** Returns when an invitation expires, in milliseconds since the Unix epoch. */
export function getInvitationExpiry(invitedAt: IsoDateTime): number {
  return Date.parse(invitedAt) + INVITATION_VALIDITY_DAY_COUNT * MS_PER_DAY;
}

/** The token is in the fragment, which a browser does not send to the server. */
export function createInvitationLink(functionsUrl: string, token: string): string {
  return `${functionsUrl}/invite#${token}`;
}

/**
 * Returns the token of a web link or an app link anywhere in `text`, such as a pasted message, or
 * of `text` itself if it is a bare token. Returns null if there is no complete token.
 */
export function parseInvitationToken(text: string): string | null {
  const token = (INVITATION_LINK_PATTERN.exec(text)?.[1] ?? text.trim()).toLowerCase();
  return INVITATION_TOKEN_PATTERN.test(token) ? token : null;
}
