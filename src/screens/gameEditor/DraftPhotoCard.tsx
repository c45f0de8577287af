import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PhotoCard } from '@/components/PhotoCard';
import { PhotoImage } from '@/components/PhotoImage';
import type { DraftPhoto } from '@/domain/gameForm';
import type { Photo } from '@/domain/records';
import { useStores } from '@/hooks/useStores';
import { colors, MIN_TOUCH_SIZE, pressedStyle, radius, spacing } from '@/theme';

interface DraftPhotoCardProps {
  photo: DraftPhoto;
  /** The stored record of `photo`, whose files may have to be downloaded. */
  savedPhoto: Photo | undefined;
  index: number;
  /** Undefined if the user may not remove the photo. */
  onRemove: (() => void) | undefined;
}

export function DraftPhotoCard({
  photo,
  savedPhoto,
  index,
  onRemove,
}: DraftPhotoCardProps): ReactElement {
  const { draftActions } = useStores();
  const label = `${photo.isTicket ? 'Ticket' : 'Photo'} ${index + 1}`;

  return (
    <View style={styles.container}>
      <PhotoCard tilt={index % 2 === 0 ? 'left' : 'right'} style={styles.card}>
        {savedPhoto ? (
          <PhotoImage photo={savedPhoto} size="thumbnail" accessibilityLabel={label} />
        ) : (
          <Image
            accessible
            role="img"
            accessibilityLabel={label}
            source={{ uri: draftActions.getThumbnailUri(photo) }}
            recyclingKey={photo.id}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
      </PhotoCard>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
          style={({ pressed }) => [styles.removeButton, pressed && pressedStyle]}>
          <View style={styles.removeIcon}>
            <X size={14} strokeWidth={3} color={colors.onPrimary} />
          </View>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md, paddingRight: spacing.md },
  card: { width: 116 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: 5, borderRadius: radius.full, backgroundColor: colors.text },
});
