import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { useStores } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

import { listViewerPhotos } from './listViewerPhotos';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactElement | null {
  const { source, photoId } = route.params;
  const { journalStore } = useStores();
  // The list is read once, so neither unmarking a favourite nor a synced change moves the open photo.
  const [{ photos, initialIndex }] = useState(() => {
    const sourcePhotos = listViewerPhotos(journalStore.getState().journal, source);
    return {
      photos: sourcePhotos,
      initialIndex: sourcePhotos.findIndex(({ id }) => id === photoId),
    };
  });
  const isPhotoMissing = initialIndex === -1;

  useEffect(() => {
    if (isPhotoMissing) {
      navigation.goBack();
    }
  }, [isPhotoMissing, navigation]);

  // iOS presents a screen that is pushed over a modal as another modal, with no back button.
  const openGame = (gameId: string): void => navigation.replace('Recap', { gameId });

  return isPhotoMissing ? null : (
    <>
      <StatusBar barStyle="light-content" />
      <PhotoViewer
        photos={photos}
        initialIndex={initialIndex}
        onClose={() => navigation.goBack()}
        onOpenGame={source.kind === 'gallery' ? openGame : undefined}
      />
    </>
  );
}
