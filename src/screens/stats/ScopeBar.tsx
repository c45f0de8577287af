import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { LazyFilterChip } from '@/components/LazyFilterChip';
import { listCollections } from '@/domain/collections';
import type { StatsScope } from '@/domain/stats/calculateStats';
import { useJournal } from '@/hooks/useJournal';
import { spacing } from '@/theme';

import { useSeasonOptions } from './useSeasonOptions';

interface ScopeBarProps {
  scope: StatsScope;
  onChange: (scope: StatsScope) => void;
}

export function ScopeBar({ scope, onChange }: ScopeBarProps): ReactElement {
  const collections = listCollections(useJournal('collections'));
  const listSeasonOptions = useSeasonOptions(scope.collectionId);

  return (
    <View style={styles.bar}>
      <ChipRow>
        <LazyFilterChip
          label="Season"
          allLabel="All time"
          selectedLabel={scope.season ?? 'All time'}
          listOptions={listSeasonOptions}
          value={scope.season ?? null}
          onChange={season => onChange({ ...scope, season: season ?? undefined })}
        />
        <FilterChip
          label="Collection"
          allLabel="All collections"
          options={collections.map(({ id, name }) => ({ value: id, label: name }))}
          value={scope.collectionId ?? null}
          onChange={collectionId => onChange({ ...scope, collectionId: collectionId ?? undefined })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.sm },
});
