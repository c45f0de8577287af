import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Photo } from '@/domain/records';
import { spacing } from '@/theme';

import { CarouselPhoto } from './CarouselPhoto';

interface PhotoCarouselProps {
  photos: readonly Photo[];
  collectionId: string;
}

/** Narrows each page so that the edge of the next one shows. */
const NEXT_PAGE_INSET = spacing.xl;
const MAX_PAGE_WIDTH = 560;

export function PhotoCarousel({ photos, collectionId }: PhotoCarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const inset = 2 * spacing.sm + (photos.length > 1 ? NEXT_PAGE_INSET : 0);
  const pageWidth = Math.min(width - inset, MAX_PAGE_WIDTH);

  return (
    <FlatList
      horizontal
      data={photos}
      keyExtractor={photo => photo.id}
      renderItem={({ item, index }) => (
        <View style={[styles.page, { width: pageWidth }]}>
          <CarouselPhoto
            photo={item}
            collectionId={collectionId}
            index={index}
            photoCount={photos.length}
          />
        </View>
      )}
      getItemLayout={(_, index) => ({
        index,
        length: pageWidth,
        offset: spacing.sm + index * pageWidth,
      })}
      // Each page decodes a full image, so only the visible page and its neighbours are mounted.
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list clips its content, so it extends past the prints to include their tape and shadow.
  list: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.md,
    marginBottom: -spacing.xl,
  },
  content: { paddingHorizontal: spacing.sm },
  page: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
