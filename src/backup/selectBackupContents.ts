import type { Journal } from '@/domain/journal';
import { getStoredPhotos } from '@/domain/photos';
import type { CatalogRecord, Game, Photo } from '@/domain/records';
import { getRole, isCreatedByUser } from '@/domain/roles';

import type { BackupRecords } from './BackupManifest';

export interface BackupContents {
  records: Omit<BackupRecords, 'photos'> & { photos: Photo[] };
  deletedGameCount: number;
  /** The games and photos that are left out because they belong to other people. */
  foreignGameCount: number;
  foreignPhotoCount: number;
}

/**
 * Selects the user's own collections and the games that they created elsewhere. Someone else's game
 * in someone else's collection is included only if the user attended it or added photos to it, and
 * then with the user's photos alone.
 */
export function selectBackupContents(journal: Journal): BackupContents {
  const { profile } = journal;
  const isOwnCollection = (collectionId: string): boolean =>
    getRole(journal, collectionId) === 'owner';
  const games: Game[] = [];
  const photos: Photo[] = [];
  const referencedIds = new Set<string | null>();
  let foreignPhotoCount = 0;

  for (const game of journal.activeGames) {
    const isOwnGame = isCreatedByUser(profile, game) || isOwnCollection(game.collectionId);
    const gamePhotos = getStoredPhotos(journal, game.id).filter(photo => photo.deletedAt === null);
    const ownPhotos = gamePhotos.filter(photo => isOwnGame || isCreatedByUser(profile, photo));
    foreignPhotoCount += gamePhotos.length - ownPhotos.length;
    if (isOwnGame || ownPhotos.length > 0 || journal.attendance.get(game.id)?.isAttended) {
      games.push(game);
      photos.push(...ownPhotos);
      referencedIds.add(game.collectionId).add(game.homeTeamId).add(game.awayTeamId);
      referencedIds.add(game.leagueId).add(game.venueId);
    }
  }

  const selectCatalog = <R extends CatalogRecord>(records: ReadonlyMap<string, R>): R[] =>
    [...records.values()].filter(record => !record.isEmbedded || referencedIds.has(record.id));

  return {
    records: {
      collections: [...journal.collections.values()].filter(
        ({ id, deletedAt }) => referencedIds.has(id) || (deletedAt === null && isOwnCollection(id)),
      ),
      teams: selectCatalog(journal.teams),
      leagues: selectCatalog(journal.leagues),
      venues: selectCatalog(journal.venues),
      games,
      photos,
      attendance: games.flatMap(game => journal.attendance.get(game.id) ?? []),
    },
    deletedGameCount: journal.games.size - journal.activeGames.length,
    foreignGameCount: journal.activeGames.length - games.length,
    foreignPhotoCount,
  };
}
