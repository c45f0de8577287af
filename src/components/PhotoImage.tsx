import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, type ImageStyle, type StyleProp } from 'react-native';

import type { PhotoVariant } from '@/domain/photos';
import type { Photo } from '@/domain/records';
import { useDisplayedPhotoFile } from '@/hooks/useDisplayedPhotoFile';
import type { PhotoFile } from '@/stores/photoStore';

import { PhotoPlaceholder } from './PhotoPlaceholder';
import { Skeleton } from './Skeleton';

interface PhotoImageProps {
  photo: Photo;
  size: PhotoVariant;
  contentFit?: ImageContentFit;
  /** Decodes every pixel of the file, instead of only as many as the view shows. */
  isZoomable?: boolean;
  /** Omit it inside a control that has its own label. */
  accessibilityLabel?: string;
  /** Replaces the loading state and the missing-file placeholder. */
  fallback?: ReactElement;
  /** Defaults to filling the parent. */
  style?: StyleProp<ImageStyle>;
}

export function PhotoImage({
  photo,
  size,
  contentFit = 'cover',
  isZoomable = false,
  accessibilityLabel,
  fallback,
  style = styles.fill,
}: PhotoImageProps): ReactElement {
  const file = useDisplayedPhotoFile(photo, size);
  const [unreadableFile, setUnreadableFile] = useState<PhotoFile | null>(null);

  if (file.status === 'loading') {
    return fallback ?? <Skeleton style={[styles.skeleton, style]} />;
  }
  if (file.status !== 'available' || file === unreadableFile) {
    const label = file.status === 'unreachable' ? 'Not downloaded' : 'Photo missing';
    return fallback ?? <PhotoPlaceholder label={label} style={style} />;
  }
  return (
    <Image
      role="img"
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      accessibilityIgnoresInvertColors
      source={{ uri: file.uri }}
      recyclingKey={photo.id}
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      // A disk cache would keep a copy of the photo after it is purged.
      cachePolicy="memory"
      onError={() => setUnreadableFile(file)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  skeleton: { borderRadius: 0 },
});
