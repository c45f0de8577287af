import Heart from 'lucide-react-native/icons/heart';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { CollectionFilterChip } from '@/components/CollectionFilterChip';
import { Screen } from '@/components/Screen';
import { listCollections } from '@/domain/collections';
import { useJournal } from '@/hooks/useJournal';
import { spacing } from '@/theme';

import { EmptyGallery } from './EmptyGallery';
import { PhotoGrid } from './PhotoGrid';

export function GalleryScreen(): ReactElement {
  const collections = listCollections(useJournal('collections', 'participants', 'profile'));
  const [chosenCollectionId, setChosenCollectionId] = useState<string>();
  const [isFavoriteOnly, setIsFavoriteOnly] = useState(false);
  // The chosen collection can be deleted while this tab stays mounted.
  const collectionId = collections.find(({ id }) => id === chosenCollectionId)?.id;
  const filter = useMemo(() => ({ collectionId, isFavoriteOnly }), [collectionId, isFavoriteOnly]);

  function clearFilter(): void {
    setChosenCollectionId(undefined);
    setIsFavoriteOnly(false);
  }

  return (
    <Screen title="Gallery">
      <View style={styles.filters}>
        <ChipRow>
          <Chip
            label="Favourites"
            accessibilityLabel="Favourites only"
            icon={Heart}
            isSelected={isFavoriteOnly}
            onPress={() => setIsFavoriteOnly(!isFavoriteOnly)}
          />
          <CollectionFilterChip value={collectionId} onChange={setChosenCollectionId} />
        </ChipRow>
      </View>
      <PhotoGrid
        filter={filter}
        emptyState={<EmptyGallery filter={filter} onClearFilter={clearFilter} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.sm },
});
