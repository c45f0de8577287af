import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { DraftPhoto, GameFormValues } from '@/domain/gameForm';
import { getRecord } from '@/domain/journal';
import { findPhoto } from '@/domain/photos';
import { canDeleteRecord } from '@/domain/roles';
import { useJournal } from '@/hooks/useJournal';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme';

import { DraftPhotoCard } from './DraftPhotoCard';

interface DraftPhotoListProps {
  gameId: string;
  photos: DraftPhoto[];
}

export function DraftPhotoList({ gameId, photos }: DraftPhotoListProps): ReactElement {
  const journal = useJournal('games', 'photosByGameId', 'collections', 'participants', 'profile');
  const { draftActions } = useStores();
  const { getValues, setValue } = useFormContext<GameFormValues>();

  function removePhoto(photo: DraftPhoto): void {
    const otherPhotos = getValues('photos').filter(({ id }) => id !== photo.id);
    setValue('photos', otherPhotos);
    draftActions.removeUnsavedFiles(gameId, [photo]).catch(console.warn);
  }

  function renderPhoto(photo: DraftPhoto, index: number): ReactElement {
    const savedPhoto = findPhoto(journal, gameId, photo.id);
    const isRemovable =
      !savedPhoto ||
      canDeleteRecord(journal, getRecord(journal.games, gameId).collectionId, savedPhoto);
    return (
      <DraftPhotoCard
        photo={photo}
        savedPhoto={savedPhoto}
        index={index}
        onRemove={isRemovable ? () => removePhoto(photo) : undefined}
      />
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={({ item, index }) => renderPhoto(item, index)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
