import BookImage from 'lucide-react-native/icons/book-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/PhotoImage';
import type { Photo } from '@/domain/records';
import { colors, shadows, spacing, tilts } from '@/theme';

export function CollectionCover({ photo }: { photo: Photo | null }): ReactElement {
  const fallback = (
    <View style={styles.fallback}>
      <BookImage size={26} color={colors.primary} />
    </View>
  );

  return (
    <View style={styles.frame}>
      {photo ? <PhotoImage photo={photo} size="thumbnail" fallback={fallback} /> : fallback}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    padding: spacing.xs,
    backgroundColor: colors.print,
    ...shadows.print,
    ...tilts.left,
  },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
});
