import { useMemo, useState, type ReactElement } from 'react';

import { getMonthGames } from '@/domain/calendar/monthGames';
import { getIsoMonth } from '@/domain/calendar/months';
import type { Game } from '@/domain/records';
import { useToday } from '@/hooks/useToday';

import { GameList } from '../GameList';
import { MatchCount } from '../MatchCount';

export function GameCalendar({
  games,
  onClear,
}: {
  games: readonly Game[];
  collectionId?: string;
  onClear?: () => void;
}): ReactElement {
  const [month] = useState(getIsoMonth(useToday()));
  const monthGames = useMemo(() => getMonthGames(games, month), [games, month]);
  return (
    <GameList
      games={monthGames}
      scrollResetKey={month}
      header={<MatchCount gameCount={games.length} onClear={onClear} />}
    />
  );
}
