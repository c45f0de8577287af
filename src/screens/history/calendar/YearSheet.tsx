import { useMemo, type ReactElement } from 'react';

import { OptionSheet, type Option } from '@/components/OptionSheet';
import { getYearGames } from '@/domain/calendar/monthGames';
import { getYear, listYears } from '@/domain/calendar/months';
import type { Game } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/useToday';

interface YearSheetProps {
  games: readonly Game[];
  selectedYear: number;
  onSelect: (year: number) => void;
  onClose: () => void;
}

function createYearOption(games: readonly Game[], year: number): Option<number> {
  const gameCount = getYearGames(games, year).length;
  const description = gameCount > 0 ? formatCount(gameCount, 'game') : undefined;
  return { value: year, label: String(year), description };
}

export function YearSheet({ games, selectedYear, ...callbacks }: YearSheetProps): ReactElement {
  const nextYear = getYear(useToday()) + 1;
  const options = useMemo(
    () => listYears(nextYear).map(year => createYearOption(games, year)),
    [games, nextYear],
  );

  return (
    <OptionSheet
      title="Year"
      searchLabel="Type a year"
      searchInputMode="numeric"
      options={options}
      selectedValue={selectedYear}
      {...callbacks}
    />
  );
}
