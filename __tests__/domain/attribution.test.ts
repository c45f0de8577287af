import { formatAttribution } from '@/domain/attribution';

import {
  buildCollection,
  buildGame,
  buildParticipant,
  buildTestJournal,
} from '../support/recordFactories';

it.each([
  ['me', false, null],
  ['me', true, 'Added by you'],
  ['Sam', true, 'Added by Sam'],
  ['formerParticipant', false, 'Added by someone else'],
])('formats createdBy %p with isShared %p as %p', (createdBy, isShared, expectedText) => {
  const journal = buildTestJournal({
    profile: { accountUserId: 'me' },
    collection: [buildCollection({ isShared })],
    participant: [buildParticipant('default', 'Sam', 'editor')],
  });

  expect(formatAttribution(journal, 'default', buildGame({ createdBy }))).toBe(expectedText);
});
