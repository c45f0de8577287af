import { listRecoverableGames } from '@/domain/deletion';
import { createRandomId } from '@/domain/ids';
import { getGamePhotos } from '@/domain/photos';
import { canDeleteRecord, canEditGames } from '@/domain/roles';

import { buildEditDraft } from '../testStorage';

function pickItem(items, choice) {
  return items[choice % items.length];
}

function pickEditableGame({ journal }, choice) {
  return pickItem(
    journal.activeGames.filter(game => canEditGames(journal, game.collectionId)),
    choice,
  );
}

function pickDeletableGame({ journal }, choice) {
  return pickItem(
    journal.activeGames.filter(game => canDeleteRecord(journal, game.collectionId, game)),
    choice,
  );
}

function pickRecoverableGame({ journal, services }, choice) {
  return pickItem(listRecoverableGames(journal, services.clock.getTime()), choice);
}

async function addPhoto({ device, game, history }) {
  history.photos.push({ marker: game.seatLabel, image: await device.addPhoto(game.id) });
}

async function editGame({ device, game, history, friend }, group, changes) {
  // Only the friend can lose the right to edit.
  if ((await device.editGame(game.id, changes)) === game.id && device !== friend) {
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
 * What a user can do on a device, with its relative frequency. An operation with `pickGame` is skipped
 * if that finds no game. A game's `seatLabel` is a unique marker that its copies keep.
 */
export const OPERATIONS = {
  logGame: {
    weight: 4,
    async run({ device, choice, history, collectionId }) {
      const isShared = choice % 3 > 0 && canEditGames(device.journal, collectionId);
      const seatLabel = `Game ${history.markers.length}`;
      const gameId = await device.logGame({
        seatLabel,
        collectionId: isShared ? collectionId : null,
      });
      history.markers.push(seatLabel);
      if (choice % 2 > 0) {
        await addPhoto({ device, history, game: device.getGame(gameId) });
      }
    },
  },
  editNotes: {
    weight: 2,
    pickGame: pickEditableGame,
    run: step => editGame(step, 'notes', { notes: createRandomId() }),
  },
  editScore: {
    weight: 2,
    pickGame: pickEditableGame,
    run: step => editGame(step, 'teamsAndScores', { homeScore: String(step.choice) }),
  },
  addPhoto: { weight: 4, pickGame: pickEditableGame, run: addPhoto },
  markFavoritePhoto: {
    weight: 1,
    pickGame: pickEditableGame,
    async run({ device, game, choice }) {
      const photo = pickItem(getGamePhotos(device.journal, game.id), choice);
      if (photo) {
        await device.actions.setPhotoFavorite(photo, !photo.isFavorite);
      }
    },
  },
  removePhoto: {
    weight: 1,
    pickGame: pickEditableGame,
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
    pickGame: pickDeletableGame,
    async run({ device, game, history }) {
      await device.actions.deleteGame(game.id);
      history.deletedMarkers.push(game.seatLabel);
    },
  },
  restoreGame: {
    weight: 4,
    pickGame: pickRecoverableGame,
    async run({ device, game, history }) {
      await device.actions.restoreGame(game.id);
      history.restoredIds.add(game.id);
      history.restoredMarkers.push(game.seatLabel);
    },
  },
  purgeGame: {
    weight: 3,
    pickGame: (device, choice) =>
      pickRecoverableGame(device, choice) ?? pickDeletableGame(device, choice),
    async run(step) {
      const { device, game, history, friend } = step;
      if (game.deletedAt === null) {
        await OPERATIONS.deleteGame.run(step);
      }
      await device.actions.purgeGame(game.id);
      history.purges.push({ gameId: game.id, isByFriend: device === friend });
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
    async run({ choice, history, owner, friend, collectionId, setRole, removeParticipant }) {
      const previousRole = history.friendRoles.at(-1);
      const role = pickItem(
        ['editor', 'viewer', null].filter(value => value !== previousRole),
        choice,
      );
      history.friendRoles.push(role);
      if (previousRole === null) {
        await owner.inviteUser(collectionId, friend, role);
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
