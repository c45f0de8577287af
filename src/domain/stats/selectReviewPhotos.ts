import type { Journal } from '../journal';
import { getGamePhotos, getStoredPhotos } from '../photos';
import type { Game, Photo } from '../records';

const MAX_PHOTO_COUNT = 3;

type PhotoSource = Pick<Journal, 'photosByGameId'>;

/** A ticket photo shows the seat and often a barcode. */
function isShareable(photo: Photo): boolean {
  return !photo.isTicket && photo.deletedAt === null;
}

/** Takes one matching photo from each game before it takes a second from any. */
function selectPhotos(
  journal: PhotoSource,
  games: readonly Game[],
  isMatch: (photo: Photo) => boolean,
): Photo[] {
  const firstPhotos: Photo[] = [];
  const remainingPhotos: Photo[] = [];
  for (const game of games) {
    if (firstPhotos.length === MAX_PHOTO_COUNT) {
      break;
    }
    if (getStoredPhotos(journal, game.id).some(isMatch)) {
      const photos = getGamePhotos(journal, game.id).filter(isMatch);
      firstPhotos.push(photos[0]);
      remainingPhotos.push(...photos.slice(1, MAX_PHOTO_COUNT));
    }
  }
  return [...firstPhotos, ...remainingPhotos].slice(0, MAX_PHOTO_COUNT);
}

/** Returns favourite photos of `games` or, if they have none, other photos. */
export function selectReviewPhotos(journal: PhotoSource, games: readonly Game[]): Photo[] {
  const favorites = selectPhotos(journal, games, photo => photo.isFavorite && isShareable(photo));
  return favorites.length > 0 ? favorites : selectPhotos(journal, games, isShareable);
}
