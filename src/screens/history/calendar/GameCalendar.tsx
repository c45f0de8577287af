import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tape } from '@/components/Tape';
import { getCalendarMonth } from '@/domain/calendar/calendarMonth';
import { findAdjacentGame } from '@/domain/calendar/monthGames';
import type { IsoMonth } from '@/domain/calendar/months';
import { DAYS_PER_WEEK, getFirstWeekday } from '@/domain/calendar/weeks';
import type { Game, IsoDate } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';
import { colors, MIN_TOUCH_SIZE, radius, shadows, spacing } from '@/theme';

import { GameList } from '../GameList';
import { MatchCount } from '../MatchCount';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthNotes } from './MonthNotes';

interface GameCalendarProps {
  /** The games that match the search and filters, newest first. */
  games: readonly Game[];
  collectionId: string | undefined;
  month: IsoMonth;
  onChangeMonth: (month: IsoMonth) => void;
  /** Set while a search or a filter is in use. */
  onClear?: () => void;
}

export function GameCalendar({
  games,
  collectionId,
  month,
  onChangeMonth,
  onClear,
}: GameCalendarProps): ReactElement {
  const { teams } = useJournal('teams');
  const { locale } = useServices().device;
  const { width } = useWindowDimensions();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const calendarMonth = useMemo(
    () => getCalendarMonth(teams, games, month, getFirstWeekday(locale)),
    [games, locale, month, teams],
  );
  // On a narrow screen the margin shrinks, so that each day keeps the minimum touch size.
  const marginHorizontal = Math.min(spacing.lg, (width - DAYS_PER_WEEK * MIN_TOUCH_SIZE) / 2);

  const header = (
    <View>
      {onClear && <MatchCount gameCount={games.length} onClear={onClear} />}
      <View style={[styles.page, { marginHorizontal: Math.max(0, marginHorizontal) }]}>
        <MonthHeader games={games} month={month} onChange={onChangeMonth} />
        <MonthGrid weeks={calendarMonth.weeks} onSelectDate={setSelectedDate} />
        <Tape />
      </View>
      <MonthNotes
        calendarMonth={calendarMonth}
        adjacentGame={findAdjacentGame(games, month)}
        onChangeMonth={onChangeMonth}
      />
    </View>
  );

  return (
    <>
      <GameList games={calendarMonth.games} header={header} scrollResetKey={month} />
      {selectedDate && (
        <DaySheet
          date={selectedDate}
          games={calendarMonth.games.filter(game => game.date === selectedDate)}
          collectionId={collectionId}
          isFiltered={onClear !== undefined}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    marginTop: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.print,
    ...shadows.print,
  },
});
