import { buildCollection, buildParticipant } from './recordFactories';

/** The records of user `me`, who has `role` in the collection `family` that user `owner` shares. */
export function buildSharedRecords(role, otherRecords = {}) {
  return {
    profile: { accountUserId: 'me' },
    collection: [
      buildCollection({ ownerUserId: 'me' }),
      buildCollection({ id: 'family', name: 'Family', ownerUserId: 'owner', isShared: true }),
    ],
    participant: [buildParticipant('family', 'me', role)],
    ...otherRecords,
  };
}
