import { listRecoverableGames } from '@/domain/deletion';
import { createRandomId } from '@/domain/ids';
import { getGamePhotos } from '@/domain/photos';
import { canDeleteRecord, canEditGames } from '@/domain/roles';

import { buildEditDraft } from '../testStorage';

function selectItem(items, randomIndex) {
  return items[randomIndex % items.length];
}

function selectEditableGame({ journal }, randomIndex) {
  return selectItem(
    journal.activeGames.filter(game => canEditGames(journal, game.collectionId)),
    randomIndex,
  );
}

function selectDeletableGame({ journal }, randomIndex) {
  return selectItem(
    journal.activeGames.filter(game => canDeleteRecord(journal, game.collectionId, game)),
    randomIndex,
  );
}

function selectRecoverableGame({ journal, services }, randomIndex) {
  return selectItem(listRecoverableGames(journal, services.clock.getTime()), randomIndex);
}

async function addPhoto({ device, game, history }) {
  history.photos.push({ marker: game.seatLabel, image: await device.addPhoto(game.id) });
}

async function editGame({ device, game, history, participant }, group, changes) {
  // Only the participant can lose the right to edit.
  if ((await device.editGame(game.id, changes)) === game.id && device !== participant) {
    const timestamp = device.getGame(game.id).fieldUpdatedAt[group];
    history.edits.push({ gameId: game.id, marker: game.seatLabel, group, timestamp });
  }
}

async function restoreBackup({ device, history, backups }, mode) {
  const backup = backups.get(device.accountName);
  if (!backup) {
    return;
  }
  if (mode === 'replace') {
    for (const { gameId, recordId } of device.journal.syncQueue.values()) {
      history.discardedMarkers.add(device.getGame(gameId ?? recordId)?.seatLabel);
    }
  }
  backup.gameIds.forEach(gameId => history.restoredIds.add(gameId));
  await device.restoreBackup(backup.path, mode);
}

/**
 * What a user can do on a device, with its relative frequency. An operation with `selectGame` is skipped
 * if that finds no game. A game's `seatLabel` is a unique marker that its copies keep.
 */
export const OPERATIONS = {
  logGame: {
    weight: 4,
    async run({ device, randomIndex, history, collectionId }) {
      const isShared = randomIndex % 3 > 0 && canEditGames(device.journal, collectionId);
      const seatLabel = `Game ${history.markers.length}`;
      const gameId = await device.logGame({
        seatLabel,
        collectionId: isShared ? collectionId : null,
      });
      history.markers.push(seatLabel);
      if (randomIndex % 2 > 0) {
        await addPhoto({ device, history, game: device.getGame(gameId) });
      }
    },
  },
  editNotes: {
    weight: 2,
    selectGame: selectEditableGame,
    run: step => editGame(step, 'notes', { notes: createRandomId() }),
  },
  editScore: {
    weight: 2,
    selectGame: selectEditableGame,
    run: step => editGame(step, 'teamsAndScores', { homeScore: String(step.randomIndex) }),
  },
  addPhoto: { weight: 4, selectGame: selectEditableGame, run: addPhoto },
  markFavoritePhoto: {
    weight: 1,
    selectGame: selectEditableGame,
    async run({ device, game, randomIndex }) {
      const photo = selectItem(getGamePhotos(device.journal, game.id), randomIndex);
      if (photo) {
        await device.actions.setPhotoFavorite(photo, !photo.isFavorite);
      }
    },
  },
  removePhoto: {
    weight: 1,
    selectGame: selectEditableGame,
    async run({ device, game, history }) {
      const [photo, ...photos] = getGamePhotos(device.journal, game.id);
      const draft = buildEditDraft(device.storage, game.id, { photos });
      if (photo && canDeleteRecord(device.journal, game.collectionId, photo)) {
        history.removedImages.add(await device.readImage(photo));
        await device.actions.saveGame(draft);
      }
    },
  },
  deleteGame: {
    weight: 4,
    selectGame: selectDeletableGame,
    async run({ device, game, history }) {
      await device.actions.deleteGame(game.id);
      history.deletedMarkers.push(game.seatLabel);
    },
  },
  restoreGame: {
    weight: 4,
    selectGame: selectRecoverableGame,
    async run({ device, game, history }) {
      await device.actions.restoreGame(game.id);
      history.restoredIds.add(game.id);
      history.restoredMarkers.push(game.seatLabel);
    },
  },
  purgeGame: {
    weight: 3,
    selectGame: (device, randomIndex) =>
      selectRecoverableGame(device, randomIndex) ?? selectDeletableGame(device, randomIndex),
    async run(step) {
      const { device, game, history, participant } = step;
      if (game.deletedAt === null) {
        await OPERATIONS.deleteGame.run(step);
      }
      await device.actions.purgeGame(game.id);
      history.purges.push({ gameId: game.id, isByParticipant: device === participant });
    },
  },
  exportBackup: {
    weight: 1,
    async run({ device, backups }) {
      const initialIds = [...device.journal.games.keys()];
      const path = await device.exportBackup();
      backups.set(device.accountName, {
        path,
        gameIds: [...initialIds, ...device.journal.games.keys()],
      });
    },
  },
  mergeBackup: { weight: 1, run: step => restoreBackup(step, 'merge') },
  replaceFromBackup: { weight: 1, run: step => restoreBackup(step, 'replace') },
  changeRole: {
    weight: 3,
    async run({
      randomIndex,
      history,
      owner,
      participant,
      collectionId,
      setRole,
      removeParticipant,
    }) {
      const previousRole = history.participantRoles.at(-1);
      const role = selectItem(
        ['editor', 'viewer', null].filter(value => value !== previousRole),
        randomIndex,
      );
      history.participantRoles.push(role);
      if (previousRole === null) {
        await owner.inviteUser(collectionId, participant, role);
      } else {
        await (role === null ? removeParticipant() : setRole(role));
      }
    },
  },
  goOffline: { weight: 4, run: ({ device }) => device.setOnline(false) },
  goOnline: { weight: 2, run: ({ device }) => device.setOnline(true) },
  waitUntilSynced: {
    weight: 5,
    run({ device }) {
      device.setOnline(true);
      return device.waitUntilSynced();
    },
  },
  enterForeground: { weight: 1, run: ({ device }) => device.services.device.enterForeground() },
  relaunch: { weight: 2, run: ({ device }) => device.launch() },
};
