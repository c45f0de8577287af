import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { CatalogKind } from '@/domain/records';
import { spacing } from '@/theme';

import { CatalogTab } from './CatalogTab';

const KIND_OPTIONS: { value: CatalogKind; label: string }[] = [
  { value: 'team', label: 'Teams' },
  { value: 'league', label: 'Leagues' },
  { value: 'venue', label: 'Venues' },
];

export function FavoritesScreen(): ReactElement {
  const [kind, setKind] = useState<CatalogKind>('team');

  return (
    <Screen>
      <View style={styles.tabs}>
        <SegmentedControl label="Show" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </View>
      <CatalogTab key={kind} kind={kind} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
