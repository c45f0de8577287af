import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { canEditGame } from '@/domain/gameEditor/drafts';
import type { Photo } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';
import type { ColorName } from '@/theme';

import { IconButton } from './IconButton';

interface FavoritePhotoButtonProps {
  photo: Photo;
  label: string;
  color: ColorName;
}

/** Renders nothing if the user cannot edit the game of `photo`. */
export function FavoritePhotoButton({
  photo,
  ...buttonProps
}: FavoritePhotoButtonProps): ReactElement | null {
  const journal = useJournal('games', 'collections', 'participants', 'profile');
  const { setPhotoFavorite } = useJournalActions();
  const { runAction } = useAsyncAction();

  function toggleFavorite(): void {
    runAction('Couldn’t change the favourite', () => setPhotoFavorite(photo, !photo.isFavorite));
  }

  return canEditGame(journal, photo.gameId) ? (
    <IconButton
      {...buttonProps}
      icon={Heart}
      isSelected={photo.isFavorite}
      onPress={toggleFavorite}
    />
  ) : null;
}
