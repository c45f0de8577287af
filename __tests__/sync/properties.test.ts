import fc from 'fast-check';

import {
  expectConverged,
  runSequence,
  sequenceArbitrary,
} from '../support/syncSequences/runSequence';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 4);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = SEQUENCE_COUNT * 120_000;

/** The tests generate the same sequences, so each is run once. */
const outcomes = new Map();

function checkProperty(assertOutcome) {
  const property = fc.asyncProperty(sequenceArbitrary, async steps => {
    const key = JSON.stringify(steps);
    if (!outcomes.has(key)) {
      outcomes.set(key, runSequence(steps));
    }
    assertOutcome(await outcomes.get(key));
  });
  // Network timing is not seeded, so a failure cannot be shrunk reliably.
  return fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, endOnFailure: true });
}

/** Returns whether no Replace discarded changes to the game, and each deletion of it was undone. */
function isKept({ deletedMarkers, restoredMarkers, discardedMarkers }, marker) {
  const countMarker = markers => markers.filter(value => value === marker).length;
  return (
    !discardedMarkers.has(marker) && countMarker(deletedMarkers) === countMarker(restoredMarkers)
  );
}

it(
  'converges on every device, with empty queues',
  () => checkProperty(expectConverged),
  TIMEOUT_MS,
);

it(
  'loses no game, photo or edit that nobody deleted',
  () =>
    checkProperty(({ history, visibleGames }) => {
      const lostMarkers = history.markers.filter(
        marker => !visibleGames.some(game => game.seatLabel === marker),
      );
      const lostPhotos = history.photos.filter(
        ({ image }) =>
          !history.removedImages.has(image) &&
          !visibleGames.some(game => game.images.includes(image)),
      );
      const lostEdits = history.edits.filter(({ gameId, group, timestamp }) =>
        visibleGames.some(game => game.id === gameId && game.fieldUpdatedAt[group] < timestamp),
      );
      const lostImages = visibleGames
        .filter(game => game.images.includes(null))
        .map(game => game.seatLabel);

      expect(lostMarkers.filter(marker => isKept(history, marker))).toEqual([]);
      expect([...lostPhotos, ...lostEdits].filter(({ marker }) => isKept(history, marker))).toEqual(
        [],
      );
      expect(lostImages.filter(marker => isKept(history, marker))).toEqual([]);
    }),
  TIMEOUT_MS,
);

it(
  'brings back no purged game that nobody restored',
  () =>
    checkProperty(({ history, visibleGames }) => {
      // The server refuses the deletion of a participant who has lost the right to edit.
      const hasRoleChange = history.participantRoles.length > 1;
      const purgedIds = history.purges
        .filter(
          ({ gameId, isByParticipant }) =>
            !history.restoredIds.has(gameId) && !(isByParticipant && hasRoleChange),
        )
        .map(purge => purge.gameId);

      expect(
        visibleGames.filter(
          game => purgedIds.includes(game.id) && !history.discardedMarkers.has(game.seatLabel),
        ),
      ).toEqual([]);
    }),
  TIMEOUT_MS,
);
