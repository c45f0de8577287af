import { groupByKey, splitIntoChunks } from './arrays';
import type { Journal } from './journal';
import { getGamePhotos } from './photos';
import type { Photo } from './records';
import { getGameSeason } from './seasons';
import { compareStrings } from './text';

export type GallerySource = Pick<Journal, 'activeGames' | 'leagues' | 'photosByGameId'>;

export interface GalleryFilter {
  collectionId?: string;
  isFavoriteOnly: boolean;
}

export interface GallerySection {
  season: string;
  photos: Photo[];
}

export type GalleryRow =
  { kind: 'heading'; season: string; photoCount: number } | { kind: 'photos'; photos: Photo[] };

/** Returns the seasons that have a matching photo, latest first. Tickets are left out. */
export function listGallerySections(
  journal: GallerySource,
  { collectionId, isFavoriteOnly }: GalleryFilter,
): GallerySection[] {
  const games = journal.activeGames.filter(
    game => collectionId === undefined || game.collectionId === collectionId,
  );
  const isShown = (photo: Photo): boolean =>
    !photo.isTicket && (photo.isFavorite || !isFavoriteOnly);
  return [...groupByKey(games, game => getGameSeason(journal.leagues, game))]
    .map(([season, seasonGames]) => ({
      season,
      photos: seasonGames.flatMap(game => getGamePhotos(journal, game.id).filter(isShown)),
    }))
    .filter(section => section.photos.length > 0)
    .sort((left, right) => compareStrings(right.season, left.season));
}

/** Returns a heading for each section, followed by its photos in rows of `columnCount`. */
export function toGalleryRows(sections: GallerySection[], columnCount: number): GalleryRow[] {
  return sections.flatMap<GalleryRow>(section => [
    { kind: 'heading', season: section.season, photoCount: section.photos.length },
    ...splitIntoChunks(section.photos, columnCount).map((photos): GalleryRow => ({
      kind: 'photos',
      photos,
    })),
  ]);
}
