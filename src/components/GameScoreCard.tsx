import type { ReactElement } from 'react';

import { formatShootout, formatVenue } from '@/domain/gameText';
import type { Game } from '@/domain/records';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameSummary } from '@/hooks/useGameSummary';

import { ScoreCard } from './ScoreCard';

interface GameScoreCardProps {
  game: Game;
  includesSeat: boolean;
}

export function GameScoreCard({ game, includesSeat }: GameScoreCardProps): ReactElement {
  const { homeName, awayName, league, venue, result } = useGameSummary(game);
  const { formatDate } = useDateFormat();
  const details = [
    { label: 'Date', value: formatDate(game.date, 'weekday') },
    { label: 'Venue', value: venue ? formatVenue(venue) : '' },
    { label: 'Seat', value: includesSeat ? game.seatLabel : '' },
  ];

  return (
    <ScoreCard
      heading={league?.name}
      homeName={homeName}
      awayName={awayName}
      homeScore={game.homeScore}
      awayScore={game.awayScore}
      scoreNote={formatShootout(game)}
      result={result}
      details={details.filter(detail => detail.value !== '')}
    />
  );
}
