import type { ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';

import { PhotoImage } from '@/components/PhotoImage';
import type { Photo } from '@/domain/records';
import { colors, pressedStyle, radius, spacing } from '@/theme';

interface PhotoChooserProps {
  photos: readonly Photo[];
  selectedPhotoId?: string;
  onSelect: (photoId: string) => void;
}

export function PhotoChooser({
  photos,
  selectedPhotoId,
  onSelect,
}: PhotoChooserProps): ReactElement {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      accessibilityLabel="Choose a photo"
      data={photos}
      keyExtractor={photo => photo.id}
      renderItem={({ item, index }) => (
        <Pressable
          role="radio"
          aria-label={`Photo ${index + 1} of ${photos.length}`}
          aria-checked={item.id === selectedPhotoId}
          onPress={() => onSelect(item.id)}
          style={({ pressed }) => [
            styles.option,
            item.id === selectedPhotoId && styles.selected,
            pressed && pressedStyle,
          ]}>
          <PhotoImage photo={item} size="thumbnail" style={styles.thumbnail} />
        </Pressable>
      )}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  option: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.md },
  selected: { borderColor: colors.primary },
  thumbnail: { width: 64, height: 64, borderRadius: radius.sm },
});
