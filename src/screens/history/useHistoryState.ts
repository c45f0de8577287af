import { useLayoutEffect, useMemo, useState } from 'react';

import { removeStaleIds, type GameFilter } from '@/domain/filterGames';
import { useJournal } from '@/hooks/useJournal';
import type { TabScreenProps } from '@/navigation/routes';

export type HistoryView = 'list' | 'calendar';

interface HistoryState {
  view: HistoryView;
  filter: GameFilter;
  query: string;
  setView: (view: HistoryView) => void;
  setFilter: (filter: GameFilter) => void;
  setQuery: (query: string) => void;
}

/** Holds the user's choices. A `filter` route parameter replaces all of them. */
export function useHistoryState({ navigation, route }: TabScreenProps<'History'>): HistoryState {
  const journal = useJournal('collections', 'teams', 'leagues', 'venues');
  const requestedFilter = route.params?.filter;
  const [view, setView] = useState<HistoryView>('list');
  const [chosenFilter, setFilter] = useState(requestedFilter ?? {});
  const [query, setQuery] = useState('');
  const filter = useMemo(() => removeStaleIds(journal, chosenFilter), [chosenFilter, journal]);

  useLayoutEffect(() => {
    if (requestedFilter) {
      setView('list');
      setFilter(requestedFilter);
      setQuery('');
      // Clearing the parameter lets the same filter arrive again, and keeps a tab press from resending it.
      navigation.setParams({ filter: undefined });
    }
  }, [navigation, requestedFilter]);

  return { view, filter, query, setView, setFilter, setQuery };
}
