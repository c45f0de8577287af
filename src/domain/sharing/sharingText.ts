import { INVITATION_VALIDITY_DAY_COUNT, type InvitedRole } from '../cloud/invitations';
import type { Role } from '../records';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const ROLE_DESCRIPTIONS: Record<InvitedRole, string> = {
  viewer: 'Can look through the games and photos',
  editor: 'Can add and edit games and photos',
};

export const SHARING_OFFLINE_MESSAGE = 'Sharing needs a connection. Try again when you’re online.';

/** Returns the text that the owner sends through the platform's share sheet. */
export function formatInvitationMessage(
  ownerLabel: string,
  collectionName: string,
  link: string,
): string {
  return `${ownerLabel} invited you to “${collectionName}” on Bleacherbook. This link admits one person and lasts ${INVITATION_VALIDITY_DAY_COUNT} days:\n${link}`;
}
