import type { ReactElement } from 'react';

import { ScoreCard } from '@/components/ScoreCard';
import { getExcerpt } from '@/csv/cellText';
import type { CsvGame } from '@/csv/CsvGame';
import { formatShootout } from '@/domain/gameText';
import { useDateFormat } from '@/hooks/useDateFormat';

export function PreviewCard({ game }: { game: CsvGame }): ReactElement {
  const { formatDate } = useDateFormat();
  const details = [
    { label: 'Date', value: formatDate(game.date, 'weekday') },
    { label: 'Venue', value: game.venueName ?? '' },
    { label: 'Seat', value: game.seatLabel },
    { label: 'I was there', value: game.isAttended === false ? 'No' : '' },
    { label: 'Notes', value: getExcerpt(game.notes) },
  ];

  return (
    <ScoreCard
      heading={game.leagueName ?? undefined}
      homeName={game.homeTeamName}
      awayName={game.awayTeamName}
      homeScore={game.homeScore}
      awayScore={game.awayScore}
      scoreNote={formatShootout(game)}
      details={details.filter(detail => detail.value !== '')}
    />
  );
}
