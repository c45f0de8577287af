import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import type { StatsScope } from '@/domain/stats/calculateStats';
import { useJournal } from '@/hooks/useJournal';

interface EmptyStatsProps {
  scope: StatsScope;
  onClearScope: () => void;
}

const ATTENDANCE_HINT =
  'A game counts from its date. For one that someone else logged, switch on “I was there”.';

export function EmptyStats({ scope, onClearScope }: EmptyStatsProps): ReactElement {
  const navigation = useNavigation();
  const { activeGames } = useJournal('activeGames');

  if (scope.season || scope.collectionId) {
    return (
      <EmptyState
        illustration="search"
        title="Nothing to count here"
        message={ATTENDANCE_HINT}
        action={{ label: 'Show all games', onPress: onClearScope }}
      />
    );
  }

  return (
    <EmptyState
      illustration="chart"
      title="Nothing to count yet"
      message={
        activeGames.length > 0
          ? ATTENDANCE_HINT
          : 'Your teams’ records, your venues and your seasons add up here.'
      }
      action={{ label: 'Log a game you went to', onPress: () => navigation.navigate('GameEditor') }}
    />
  );
}
