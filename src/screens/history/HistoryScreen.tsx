import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getIsoMonth } from '@/domain/calendar/months';
import { filterGames } from '@/domain/filterGames';
import { createGameSearch } from '@/domain/search/createGameSearch';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { GameCalendar } from './calendar/GameCalendar';
import { FilterBar } from './FilterBar';
import { SearchResults } from './SearchResults';
import { useHistoryState, type HistoryView } from './useHistoryState';

const VIEW_OPTIONS: { value: HistoryView; label: string }[] = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
];
const MAX_QUERY_LENGTH = 200;

export function HistoryScreen(screenProps: TabScreenProps<'History'>): ReactElement {
  const journal = useJournal('activeGames', 'attendance', 'leagues', 'profile', 'teams');
  const today = useToday();
  const { view, filter, query, setView, setFilter, setQuery } = useHistoryState(screenProps);
  const [month, setMonth] = useState(getIsoMonth(today));
  const deferredQuery = useDeferredValue(query);
  const searchGames = useMemo(
    () => createGameSearch(journal.teams, filterGames(journal, filter, today)),
    [filter, journal, today],
  );
  const games = searchGames(deferredQuery);
  const hasCriteria = query.trim() !== '' || Object.values(filter).some(Boolean);
  const viewControl = (
    <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
  );

  function clearCriteria(): void {
    setFilter({});
    setQuery('');
  }

  if (journal.activeGames.length === 0 && view === 'list') {
    const openEditor = (): void =>
      screenProps.navigation.navigate('GameEditor', { collectionId: filter.collectionId });
    return (
      <ScrollScreen title="History" headerAction={viewControl}>
        <EmptyState
          illustration="ticket"
          title="No games yet"
          message="Every game you log is listed here, ready to search by team or by what you wrote."
          action={{ label: 'Log your first game', onPress: openEditor }}
        />
      </ScrollScreen>
    );
  }

  const onClear = hasCriteria ? clearCriteria : undefined;
  return (
    <Screen title="History" headerAction={viewControl}>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            label="Search teams and notes"
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            maxLength={MAX_QUERY_LENGTH}
          />
        </View>
        <FilterBar filter={filter} onChange={setFilter} />
      </View>
      {view === 'list' ? (
        <SearchResults
          games={games}
          scrollResetKey={JSON.stringify([filter, deferredQuery])}
          onClear={onClear}
        />
      ) : (
        <GameCalendar
          games={games}
          collectionId={filter.collectionId}
          month={month}
          onChangeMonth={setMonth}
          onClear={onClear}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
  search: { paddingHorizontal: spacing.lg },
});
