import { formatScoreLine } from '@/domain/gameText';
import type { Photo } from '@/domain/records';

import { useDateFormat } from './useDateFormat';
import { useJournal } from './useJournal';

interface PhotoCaption {
  scoreLine: string;
  dateLabel: string;
  accessibilityLabel: string;
}

/** Describes `photo` by its game. The texts are empty once that game has left the journal. */
export function usePhotoCaption(photo: Photo): PhotoCaption {
  const { games, teams } = useJournal('games', 'teams');
  const { formatDate } = useDateFormat();
  const game = games.get(photo.gameId);
  if (!game) {
    return { scoreLine: '', dateLabel: '', accessibilityLabel: '' };
  }
  const scoreLine = formatScoreLine(teams, game);
  const dateLabel = formatDate(game.date);
  const description = `${photo.isTicket ? 'Ticket for' : 'Photo of'} ${scoreLine}, ${dateLabel}`;
  return {
    scoreLine,
    dateLabel,
    accessibilityLabel: photo.isFavorite ? `${description}, favourite` : description,
  };
}
