import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { CollectionFilterChip } from '@/components/CollectionFilterChip';
import { FilterChip } from '@/components/FilterChip';
import type { StatsScope } from '@/domain/stats/calculateStats';
import { spacing } from '@/theme';

import { useSeasonOptions } from './useSeasonOptions';

interface ScopeBarProps {
  scope: StatsScope;
  onChange: (scope: StatsScope) => void;
}

export function ScopeBar({ scope, onChange }: ScopeBarProps): ReactElement {
  const listSeasonOptions = useSeasonOptions(scope.collectionId);

  return (
    <View style={styles.bar}>
      <ChipRow>
        <FilterChip
          label="Season"
          allLabel="All time"
          selectedLabel={scope.season ?? 'All time'}
          listOptions={listSeasonOptions}
          value={scope.season}
          onChange={season => onChange({ ...scope, season })}
        />
        <CollectionFilterChip
          value={scope.collectionId}
          onChange={collectionId => onChange({ ...scope, collectionId })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.sm },
});
