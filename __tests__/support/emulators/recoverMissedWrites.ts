import { COLLECTIONS_PATH, getCollectionSubpath, getUserSubpath } from '@/domain/cloud/paths';

import { readEmulatorAddress } from '../../../dev/emulators/environment';
import { EMULATOR_PROJECT_ID } from '../../../dev/emulators/settings';

const REFRESH_DELAY_MS = 2000;

/** Deleting an absent document changes nothing, and makes the emulator rerun the queries on `path`. */
function refreshQueries(path) {
  const { host, ports } = readEmulatorAddress();
  const databaseUrl = `http://${host}:${ports.firestore}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)`;
  return fetch(`${databaseUrl}/documents/${path}/absent`, {
    method: 'DELETE',
    // The emulator applies no rules to this token.
    headers: { Authorization: 'Bearer owner' },
  });
}

function addRefresh(subscribe, getPath) {
  return (query, { onValue, onError }) => {
    let timerId;
    const unsubscribe = subscribe(query, {
      onValue(value) {
        timerId ??= setTimeout(() => refreshQueries(getPath(query)), REFRESH_DELAY_MS);
        onValue(value);
      },
      onError,
    });
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  };
}

/**
 * The emulator can omit a write that commits while a listener starts, until the next write to that
 * path. This refreshes each listener of `records` once; Firestore delivers only what was omitted.
 */
export function recoverMissedWrites(records) {
  records.subscribeToChanges = addRefresh(records.subscribeToChanges, query => query.path);
  records.subscribeToCollections = addRefresh(
    records.subscribeToCollections,
    () => COLLECTIONS_PATH,
  );
  records.subscribeToParticipants = addRefresh(records.subscribeToParticipants, collectionId =>
    getCollectionSubpath(collectionId, 'participant'),
  );
}

/** The same for `push`, whose listener does not report its start and is therefore refreshed repeatedly. */
export function recoverMissedMessages(push, { auth }) {
  const onMessage = push.onMessage.bind(push);
  push.onMessage = listener => {
    const unsubscribe = onMessage(listener);
    const timerId = setInterval(
      () => auth.currentUser && refreshQueries(getUserSubpath(auth.currentUser.uid, 'pushMessage')),
      REFRESH_DELAY_MS,
    );
    return () => {
      clearInterval(timerId);
      unsubscribe();
    };
  };
}
