import type { GameDraft } from '@/domain/gameForm';
import { getRecord } from '@/domain/journal';
import { findPhoto } from '@/domain/photos';
import type { Photo, Profile } from '@/domain/records';
import { deleteGame } from '@/storage/deleteGame';
import { purgeGame } from '@/storage/purgeRecords';
import { restoreGame } from '@/storage/restoreGame';
import { saveAttendance } from '@/storage/saveAttendance';
import { saveGame } from '@/storage/saveGame';

import type { StoreContext } from './StoreContext';

/** Each action resolves once its change is stored and in the journal store. */
export interface JournalActions {
  /** Resolves to the id of the saved game, which can differ from `draft.gameId`. */
  saveGame: (draft: GameDraft) => Promise<string>;
  deleteGame: (gameId: string) => Promise<void>;
  /** Resolves to the id of the restored game, which can differ from `gameId`. */
  restoreGame: (gameId: string) => Promise<string>;
  purgeGame: (gameId: string) => Promise<void>;
  setAttendance: (gameId: string, isAttended: boolean) => Promise<void>;
  setPhotoFavorite: (photo: Photo, isFavorite: boolean) => Promise<void>;
  updateProfile: (changes: Partial<Profile>) => Promise<void>;
}

export function createJournalActions({ storage }: StoreContext): JournalActions {
  const { repository } = storage;
  return {
    saveGame: draft => saveGame(storage, draft),
    deleteGame: gameId =>
      repository.runTransaction(transaction =>
        deleteGame(transaction, getRecord(transaction.journal.games, gameId)),
      ),
    restoreGame: gameId => restoreGame(storage, gameId),
    purgeGame: gameId => purgeGame(storage, gameId),
    setAttendance: (gameId, isAttended) =>
      repository.runTransaction(transaction => saveAttendance(transaction, gameId, isAttended)),
    setPhotoFavorite: ({ id, gameId }, isFavorite) =>
      repository.runTransaction(transaction => {
        const photo = findPhoto(transaction.journal, gameId, id);
        if (photo) {
          transaction.updateRecord('photo', photo, { isFavorite });
        }
      }),
    updateProfile: changes =>
      repository.runTransaction(transaction => transaction.updateProfile(changes)),
  };
}
