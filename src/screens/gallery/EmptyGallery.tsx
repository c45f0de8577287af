import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import type { GalleryFilter } from '@/domain/gallery';
import { useJournal } from '@/hooks/useJournal';

interface EmptyGalleryProps {
  filter: GalleryFilter;
  onClearFilter: () => void;
}

export function EmptyGallery({ filter, onClearFilter }: EmptyGalleryProps): ReactElement {
  const { activeGames } = useJournal('activeGames');
  const navigation = useNavigation();

  if (filter.isFavoriteOnly || filter.collectionId) {
    return (
      <EmptyState
        illustration="photos"
        title={filter.isFavoriteOnly ? 'No favourites here' : 'No photos here'}
        message={
          filter.isFavoriteOnly
            ? 'Photos marked with a heart are gathered here.'
            : 'No game in this collection has a photo yet.'
        }
        action={{ label: 'Show all photos', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      illustration="photos"
      title="No photos yet"
      message="Add photos to a game and they are gathered here, season by season."
      action={
        activeGames.length === 0
          ? { label: 'Log your first game', onPress: () => navigation.navigate('GameEditor') }
          : {
              label: 'Choose a game',
              onPress: () => navigation.navigate('Tabs', { screen: 'History' }),
            }
      }
    />
  );
}
