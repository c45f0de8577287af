import { findPhoto } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';

/** Returns the journal's current record of a photo, or null if it has since been deleted. */
export function useLivePhoto({ id, gameId }: Photo): Photo | null {
  const photo = findPhoto(useJournal('photosByGameId'), gameId, id);
  return photo?.deletedAt === null ? photo : null;
}
