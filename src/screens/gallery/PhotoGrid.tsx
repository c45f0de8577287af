import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountHeading } from '@/components/CountHeading';
import { EmptyStateScrollView } from '@/components/EmptyStateScrollView';
import {
  listGallerySections,
  toGalleryRows,
  type GalleryFilter,
  type GalleryRow,
} from '@/domain/gallery';
import type { Photo } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useJournal } from '@/hooks/useJournal';
import { useTabListRef } from '@/hooks/useTabListRef';
import { spacing } from '@/theme';

import { GalleryPhoto } from './GalleryPhoto';

interface PhotoGridProps {
  filter: GalleryFilter;
  emptyState: ReactElement;
}

const GAP = 10;
/** Includes `GAP`, at the default text size. Larger captions get wider, and so fewer, columns. */
const MIN_COLUMN_WIDTH = 110;

export function PhotoGrid({ filter, emptyState }: PhotoGridProps): ReactElement {
  // Deferred, so that the viewer above the grid shows a new favourite before the rows are rebuilt.
  const journal = useDeferredValue(useJournal('activeGames', 'leagues', 'photosByGameId'));
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const listRef = useTabListRef<GalleryRow>(JSON.stringify(filter));
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rowWidth = width - insets.left - insets.right - 2 * spacing.lg + GAP;
  const columnCount = Math.max(
    2,
    Math.floor(rowWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
  const rows = useMemo(
    () => toGalleryRows(listGallerySections(journal, filter), columnCount),
    [columnCount, filter, journal],
  );

  function openViewer(photo: Photo): void {
    navigation.navigate('PhotoViewer', {
      source: { kind: 'gallery', ...filter },
      photoId: photo.id,
    });
  }

  function renderRow(row: GalleryRow, rowIndex: number): ReactElement {
    return row.kind === 'heading' ? (
      <CountHeading
        title={`${row.season} season`}
        countLabel={formatCount(row.photoCount, 'photo')}
      />
    ) : (
      <View style={styles.row}>
        {row.photos.map((photo, columnIndex) => (
          <GalleryPhoto
            // An index key lets FlashList recycle the views of a row.
            key={columnIndex}
            photo={photo}
            width={rowWidth / columnCount - GAP}
            tilt={(rowIndex + columnIndex) % 2 === 0 ? 'right' : 'left'}
            onPress={openViewer}
          />
        ))}
      </View>
    );
  }

  if (rows.length === 0) {
    return <EmptyStateScrollView>{emptyState}</EmptyStateScrollView>;
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => (row.kind === 'heading' ? row.season : row.photos[0].id)}
      getItemType={row => row.kind}
      renderItem={({ item, index }) => renderRow(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomClearance }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingVertical: GAP },
});
