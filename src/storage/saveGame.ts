import {
  applyDraftToGame,
  applyDraftToPhotos,
  createGameRecord,
  toGameFields,
} from '@/domain/applyGameDraft';
import { editRecord } from '@/domain/editRecord';
import type { GameDraft } from '@/domain/gameForm';
import { createRandomId } from '@/domain/ids';
import { isLocalOnly } from '@/domain/isLocalOnly';
import { getStoredPhotos, hasOwnDeletion } from '@/domain/photos';
import type { Game, Photo } from '@/domain/records';
import { canEditGames } from '@/domain/roles';

import { assertNoNewPhotos, copyGame, downloadGameImages } from './copyGame';
import { deleteGame } from './deleteGame';
import { ensureDefaultCollection } from './ensureDefaultCollection';
import type { JournalStorage } from './JournalStorage';
import type { JournalTransaction } from './JournalTransaction';
import { saveCatalogChoices } from './saveCatalogChoices';

function hasCollectionChange(draft: GameDraft): boolean {
  return draft.values.collectionId !== draft.initialValues.collectionId;
}

/** Falls back to the default collection if the user can no longer add games to the chosen one. */
function resolveCollectionId(
  transaction: JournalTransaction,
  draft: GameDraft,
  storedGame: Game | undefined,
): string {
  const { collectionId } = storedGame && !hasCollectionChange(draft) ? storedGame : draft.values;
  return collectionId !== null && canEditGames(transaction.journal, collectionId)
    ? collectionId
    : ensureDefaultCollection(transaction).id;
}

/** Saves `game` and each of `photos` that differs from its stored version. */
function saveChangedRecords(transaction: JournalTransaction, game: Game, photos: Photo[]): void {
  const storedGame = transaction.journal.games.get(game.id);
  if (!storedGame) {
    transaction.insertRecord('game', game);
  } else if (game !== storedGame) {
    transaction.saveRecord('game', game);
  }
  const storedPhotos = new Map(
    getStoredPhotos(transaction.journal, game.id).map(photo => [photo.id, photo]),
  );
  for (const photo of photos) {
    if (!storedPhotos.has(photo.id)) {
      transaction.insertRecord('photo', photo);
    } else if (photo !== storedPhotos.get(photo.id)) {
      transaction.saveRecord('photo', photo);
    }
  }
}

/**
 * Stores `draft`, whose values have passed `gameFormSchema`, and resolves to the saved game's id.
 *
 * The id is new if a synced game changed collection, or if the original was deleted or became
 * read-only while the editor was open: the user's work is then saved as a copy.
 */
export async function saveGame(storage: JournalStorage, draft: GameDraft): Promise<string> {
  const initialJournal = storage.repository.getJournal();
  if (hasCollectionChange(draft)) {
    await downloadGameImages(storage, draft.gameId);
  }
  return storage.repository.runTransaction(async transaction => {
    const { journal, profile, time } = transaction;
    const { gameId } = draft;
    const storedGame = journal.games.get(gameId);
    const collectionId = resolveCollectionId(transaction, draft, storedGame);
    saveCatalogChoices(transaction, draft.values);

    const game = storedGame
      ? editRecord('game', applyDraftToGame(storedGame, draft, time), { collectionId }, time)
      : createGameRecord(
          {
            id: gameId,
            collectionId,
            createdBy: profile.accountUserId,
            ...toGameFields(draft.values),
          },
          time,
        );
    const photos = applyDraftToPhotos(getStoredPhotos(journal, gameId), draft, profile, time);

    const isEditable =
      storedGame?.deletedAt === null && canEditGames(journal, storedGame.collectionId);
    const canKeepId = storedGame
      ? isEditable &&
        (collectionId === storedGame.collectionId || isLocalOnly(journal, 'game', gameId))
      : draft.isNewGame;
    if (canKeepId) {
      saveChangedRecords(transaction, game, photos);
      return gameId;
    }

    if (isEditable) {
      assertNoNewPhotos(initialJournal, journal, gameId);
    }
    const copyId = createRandomId();
    const keptPhotos = photos.filter(photo => !hasOwnDeletion(photo));
    await copyGame(transaction, storage.photoFiles, {
      game,
      photos: keptPhotos,
      copyId,
      collectionId,
    });
    if (isEditable) {
      deleteGame(transaction, storedGame);
    }
    return copyId;
  });
}
