import type { ReactElement } from 'react';

import { CountHeading } from '@/components/CountHeading';
import { EmptyState } from '@/components/EmptyState';
import { getMonthGames } from '@/domain/calendar/monthGames';
import { getIsoMonth } from '@/domain/calendar/months';
import type { Game } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useDateFormat } from '@/hooks/useDateFormat';

import { GameList } from './GameList';
import { MatchCount } from './MatchCount';

interface SearchResultsProps {
  games: readonly Game[];
  scrollResetKey: string;
  /** Set while a search or a filter is in use. */
  onClear?: () => void;
}

export function SearchResults({
  games,
  scrollResetKey,
  onClear,
}: SearchResultsProps): ReactElement {
  const { formatDate } = useDateFormat();

  function renderMonthHeading(game: Game, index: number): ReactElement | null {
    const month = getIsoMonth(game.date);
    return games[index - 1]?.date.startsWith(month) ? null : (
      <CountHeading
        title={formatDate(game.date, 'monthAndYear')}
        countLabel={formatCount(getMonthGames(games, month).length, 'game')}
      />
    );
  }

  return (
    <GameList
      games={games}
      scrollResetKey={scrollResetKey}
      renderHeading={renderMonthHeading}
      header={
        games.length > 0 ? (
          <MatchCount gameCount={games.length} onClear={onClear} />
        ) : (
          <EmptyState
            illustration="search"
            title="No games found"
            message="Try another word, or fewer filters."
            action={onClear && { label: 'Clear all', onPress: onClear }}
          />
        )
      }
    />
  );
}
