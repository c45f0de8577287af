import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { LeaguePicker } from '@/components/catalogPicker/LeaguePicker';
import { TeamPicker } from '@/components/catalogPicker/TeamPicker';
import { VenuePicker } from '@/components/catalogPicker/VenuePicker';
import { EmptyState } from '@/components/EmptyState';
import { EmptyStateScrollView } from '@/components/EmptyStateScrollView';
import { SearchField } from '@/components/SearchField';
import type { CatalogKind, CatalogRecord } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCatalog } from '@/hooks/useCatalog';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { CatalogList } from './CatalogList';

const CONTENT_BY_KIND = {
  team: {
    Picker: TeamPicker,
    addLabel: 'Follow a team',
    illustration: 'people',
    emptyMessage: 'Follow any team, from the local side to the pros, and Stats keeps their record.',
  },
  league: {
    Picker: LeaguePicker,
    addLabel: 'Follow a league',
    illustration: 'ticket',
    emptyMessage: 'The leagues you follow come first when you log a game.',
  },
  venue: {
    Picker: VenuePicker,
    addLabel: 'Save a venue',
    illustration: 'stadium',
    emptyMessage: 'Favourite venues come first when you log a game, and get a star on your map.',
  },
} as const;

export function CatalogTab({ kind }: { kind: CatalogKind }): ReactElement {
  const { records, gameCounts } = useCatalog(kind);
  const { catalogActions } = useStores();
  const navigation = useNavigation();
  const { runAction } = useAsyncAction();
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { Picker, addLabel, illustration, emptyMessage } = CONTENT_BY_KIND[kind];
  const addAction = { label: addLabel, icon: Plus, onPress: () => setIsPickerOpen(true) };

  function addFavorite(record: CatalogRecord): void {
    runAction('Couldn’t add the favourite', async () => {
      await catalogActions.setFavorite(kind, record, true);
      setIsPickerOpen(false);
      setQuery('');
    });
  }

  const listHeader = (
    <View style={styles.actions}>
      <Button variant="secondary" {...addAction} style={styles.action} />
      {kind === 'venue' && (
        <Button
          variant="secondary"
          icon={MapIcon}
          label="Venue map"
          onPress={() => navigation.navigate('VenueMap')}
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <>
      {records.size === 0 ? (
        <EmptyStateScrollView>
          <EmptyState
            illustration={illustration}
            title={`No ${kind}s yet`}
            message={emptyMessage}
            action={addAction}
          />
        </EmptyStateScrollView>
      ) : (
        <>
          <View style={styles.search}>
            <SearchField label={`Search ${kind}s`} value={query} onChangeText={setQuery} />
          </View>
          <CatalogList
            kind={kind}
            records={records}
            gameCounts={gameCounts}
            query={query}
            header={listHeader}
          />
        </>
      )}
      {isPickerOpen && (
        <Picker title={addLabel} onSelect={addFavorite} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
